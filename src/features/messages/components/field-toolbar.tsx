import type { ComponentProps, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Divider, TextButton } from '@/components/ui';

/** In a narrower window, three buttons fit on one line only without their icons. */
const MIN_WINDOW_WIDTH_FOR_ICONS = 390;

/** The row of FieldToolbarButtons at the bottom of a Card. */
export function FieldToolbar({ children }: { children: ReactNode }) {
  return (
    <>
      <Divider className="-mx-3.5" />
      <View className="flex-row flex-wrap justify-between gap-x-1.5">{children}</View>
    </>
  );
}

export function FieldToolbarButton({ icon, ...props }: ComponentProps<typeof TextButton>) {
  const { width } = useWindowDimensions();
  return <TextButton icon={width < MIN_WINDOW_WIDTH_FOR_ICONS ? undefined : icon} {...props} />;
}
