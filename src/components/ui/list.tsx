import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { type Ref, useState } from 'react';
import { RefreshControl, View } from 'react-native';

import { Spinner } from './spinner';
import { SCREEN_PADDING, useThemeColor } from './theme';
import { useKeyboardHeight } from './use-keyboard-height';

type ListProps<Item> = Omit<FlashListProps<Item>, 'onRefresh'> & {
  /** Enables pull to refresh. The indicator shows until the promise settles. */
  onRefresh?: () => Promise<unknown>;
  ref?: Ref<FlashListRef<Item>>;
  isLoadingMore?: boolean;
  bottomInset?: number;
};

/** A virtualized list with the screen's padding. */
export function List<Item>({
  onRefresh,
  isLoadingMore = false,
  bottomInset = SCREEN_PADDING,
  ...props
}: ListProps<Item>) {
  const [isRefreshing, setIsRefreshing] = useState(false);
  const indicatorColor = useThemeColor('accent');
  const indicatorBackgroundColor = useThemeColor('card');
  // The keyboard covers the list without resizing it.
  const paddingBottom = bottomInset + useKeyboardHeight();

  function handleRefresh() {
    setIsRefreshing(true);
    void onRefresh?.().finally(() => setIsRefreshing(false));
  }

  return (
    <FlashList
      contentContainerStyle={{ paddingHorizontal: SCREEN_PADDING, paddingBottom }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      // FlashList would otherwise keep a row that is inserted at the top out of view.
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={
        onRefresh && (
          <RefreshControl
            refreshing={isRefreshing}
            onRefresh={handleRefresh}
            tintColor={indicatorColor}
            colors={[indicatorColor]}
            progressBackgroundColor={indicatorBackgroundColor}
          />
        )
      }
      ListFooterComponent={
        isLoadingMore ? (
          <View className="py-5">
            <Spinner />
          </View>
        ) : null
      }
      {...props}
    />
  );
}
