import { useEffect, useEffectEvent, useState } from 'react';
import { View } from 'react-native';

import { IconButton, type IconButtonProps } from './icon-button';
import { Text } from './text';

const REPEAT_INTERVAL_MS = 80;

type StepperProps = {
  /** Completes the buttons' labels: "Increase <label>". */
  label: string;
  value: number;
  valueText: string;
  min: number;
  max: number;
  onChange: (value: number) => void;
};

export function Stepper({ label, value, valueText, min, max, onChange }: StepperProps) {
  return (
    <View className="flex-row items-center rounded-full bg-elevated">
      <RepeatButton
        icon="remove"
        label={`Decrease ${label}`}
        accessibilityValue={{ text: valueText }}
        isDisabled={value <= min}
        onPress={() => onChange(value - 1)}
      />
      <Text variant="label" className="-mx-2 min-w-8 text-center font-semibold">
        {valueText}
      </Text>
      <RepeatButton
        icon="add"
        label={`Increase ${label}`}
        accessibilityValue={{ text: valueText }}
        isDisabled={value >= max}
        onPress={() => onChange(value + 1)}
      />
    </View>
  );
}

/** Calls `onPress` repeatedly while it is held. */
function RepeatButton(props: IconButtonProps) {
  const [isHeld, setIsHeld] = useState(false);
  const repeatPress = useEffectEvent(props.onPress);
  if (isHeld && props.isDisabled) {
    setIsHeld(false);
  }

  useEffect(() => {
    if (!isHeld) {
      return;
    }
    const timer = setInterval(() => repeatPress(), REPEAT_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isHeld]);

  return (
    <IconButton
      size={18}
      onLongPress={() => setIsHeld(true)}
      onPressOut={() => setIsHeld(false)}
      {...props}
    />
  );
}
