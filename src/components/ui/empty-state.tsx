import { View } from 'react-native';
import { twMerge } from 'tailwind-variants';

import { Button, type ButtonProps } from './button';
import type { IconName } from './icon';
import { Illustration } from './illustration';
import { Text } from './text';
import type { Tone } from './theme';

export type EmptyStateProps = {
  icon: IconName;
  tone?: Tone;
  title: string;
  description: string;
  action?: ButtonProps;
  className?: string;
};

export function EmptyState({
  icon,
  tone = 'accent',
  title,
  description,
  action,
  className,
}: EmptyStateProps) {
  return (
    <View className={twMerge('grow items-center justify-center py-16', className)}>
      <Illustration icon={icon} tone={tone} />
      <Text role="heading" variant="heading" className="pt-5 text-center">
        {title}
      </Text>
      <Text color="muted" className="max-w-[280px] pt-2 text-center">
        {description}
      </Text>
      {action && <Button className="mt-5" {...action} />}
    </View>
  );
}

type ErrorStateProps = { title: string; description: string; onRetry: () => void };

export function ErrorState({ onRetry, ...props }: ErrorStateProps) {
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="danger"
      action={{ label: 'Retry', icon: 'refresh', variant: 'secondary', onPress: onRetry }}
      {...props}
    />
  );
}
