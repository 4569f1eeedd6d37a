import type { ReactNode } from 'react';
import { View } from 'react-native';
import { twMerge } from 'tailwind-variants';

import { Text } from './text';

type SectionHeaderProps = {
  title: string;
  detail?: string;
  action?: ReactNode;
  className?: string;
};

export function SectionHeader({ title, detail, action, className }: SectionHeaderProps) {
  return (
    <View
      className={twMerge(
        'flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1 px-0.5 pt-5 pb-2',
        className,
      )}
    >
      <Text role="heading" variant="sectionLabel" color="muted">
        {title}
      </Text>
      {detail ? (
        <Text color="muted" className="shrink font-medium text-xs">
          {detail}
        </Text>
      ) : null}
      {action ? <View className="-my-3.5">{action}</View> : null}
    </View>
  );
}
