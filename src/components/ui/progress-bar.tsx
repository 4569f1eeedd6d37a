import { View } from 'react-native';
import { twMerge } from 'tailwind-variants';

type ProgressBarProps = { label: string; value: number; max: number; className?: string };

export function ProgressBar({ label, value, max, className }: ProgressBarProps) {
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={max}
      aria-valuenow={value}
      className={twMerge('h-1.5 flex-row overflow-hidden rounded-full bg-elevated', className)}
    >
      <View className="rounded-full bg-secondary" style={{ flexGrow: value }} />
      <View style={{ flexGrow: max - value }} />
    </View>
  );
}
