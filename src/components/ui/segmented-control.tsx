import { View } from 'react-native';
import { twJoin } from 'tailwind-variants';

import { Text } from './text';
import { Touchable } from './touchable';

type SegmentedControlProps<Value> = {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
};

export function SegmentedControl<Value extends string>({
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  return (
    <View role="tablist" className="flex-row flex-wrap rounded-xl bg-elevated">
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-label={option.label}
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            className="shrink grow p-[3px]"
          >
            <View
              className={twJoin(
                'min-h-[38px] items-center justify-center rounded-[10px] px-1.5',
                isSelected && 'bg-selected shadow-sm',
              )}
            >
              <Text variant="label" color={isSelected ? 'foreground' : 'muted'}>
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
