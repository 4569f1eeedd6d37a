import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { type SheetControlProps, SheetFrame, useSheetBottomPadding } from './sheet-frame';
import { Text } from './text';
import { useAnnouncement } from './use-announcement';

export type SheetProps = SheetControlProps & {
  title: string;
  description?: string;
  children?: ReactNode;
};

/** A bottom sheet as tall as its content. The content mounts when it opens. */
export function Sheet({ title, description, children, ...controlProps }: SheetProps) {
  const paddingBottom = useSheetBottomPadding();
  useAnnouncement(controlProps.isOpen ? title : undefined);

  return (
    <SheetFrame {...controlProps}>
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View
          role="dialog"
          aria-modal
          aria-label={title}
          className="gap-3 px-5 pt-1"
          style={{ paddingBottom }}
        >
          <View className="gap-1.5">
            <Text role="heading" variant="heading">
              {title}
            </Text>
            {description ? <Text color="muted">{description}</Text> : null}
          </View>
          {children}
        </View>
      </BottomSheetScrollView>
    </SheetFrame>
  );
}
