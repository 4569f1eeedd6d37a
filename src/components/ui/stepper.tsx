import { View } from 'react-native';

import { IconButton } from './icon-button';
import { Text } from './text';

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
      <IconButton
        icon="remove"
        size={18}
        label={`Decrease ${label}`}
        valueText={valueText}
        isDisabled={value <= min}
        onPress={() => onChange(value - 1)}
      />
      <Text variant="label" className="-mx-2 min-w-8 text-center font-semibold">
        {valueText}
      </Text>
      <IconButton
        icon="add"
        size={18}
        label={`Increase ${label}`}
        valueText={valueText}
        isDisabled={value >= max}
        onPress={() => onChange(value + 1)}
      />
    </View>
  );
}
