import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { twJoin, twMerge } from 'tailwind-variants';

export function Card({ className, ...props }: ViewProps) {
  return (
    <View
      className={twMerge('rounded-2xl border border-border bg-card px-3.5', className)}
      {...props}
    />
  );
}

export function Divider({ className }: { className?: string }) {
  return <View className={twMerge('h-px bg-border', className)} />;
}

type CardSegmentProps = { isFirst: boolean; isLast: boolean; children: ReactNode };

/** One row of a virtualized list. Consecutive segments draw a single card. */
export function CardSegment({ isFirst, isLast, children }: CardSegmentProps) {
  return (
    <View
      className={twJoin(
        'border-r border-l border-border bg-card px-3.5',
        isFirst && 'rounded-t-2xl border-t',
        isLast && 'rounded-b-2xl border-b',
      )}
    >
      {!isFirst && <Divider />}
      {children}
    </View>
  );
}
