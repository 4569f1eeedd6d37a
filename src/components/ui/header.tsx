import type { ReactNode } from 'react';
import { View } from 'react-native';

import { navigateBack } from '@/lib/navigation';

import { IconButton } from './icon-button';
import { Text } from './text';

/** The large title of a tab, with its actions as children. */
export function TabHeader({ title, children }: { title: string; children?: ReactNode }) {
  return (
    <View className="min-h-14 flex-row items-center gap-2 px-5 pb-1">
      <Text
        role="heading"
        variant="title"
        numberOfLines={1}
        adjustsFontSizeToFit
        // Without a line height, which iOS does not scale when it fits the text.
        className="flex-1 text-[30px]"
      >
        {title}
      </Text>
      {children}
    </View>
  );
}

type StackHeaderProps = {
  title: string;
  /** Shows a close button instead of a back arrow. */
  isModal?: boolean;
  /** An IconButton. */
  action?: ReactNode;
};

export function StackHeader({ title, isModal = false, action }: StackHeaderProps) {
  return (
    <View className="min-h-[52px] flex-row items-center gap-2 px-2">
      <IconButton
        icon={isModal ? 'close' : 'chevron-back'}
        label={isModal ? 'Close' : 'Back'}
        onPress={navigateBack}
      />
      <Text role="heading" variant="rowTitle" numberOfLines={1} className="flex-1 text-center">
        {title}
      </Text>
      <View className="min-w-11">{action}</View>
    </View>
  );
}
