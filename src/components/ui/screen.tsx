import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

const FOOTER_PADDING = 12;

/** Fills the window below the status bar. The tab bar or ScreenFooter clears the home indicator. */
export function Screen({ children }: { children: ReactNode }) {
  const insets = useSafeAreaInsets();

  return (
    <View className="flex-1 bg-background" style={{ paddingTop: Math.max(insets.top, 8) }}>
      {children}
    </View>
  );
}

/** Pins a screen's primary actions to the bottom, and above the keyboard while it is open. */
export function ScreenFooter(props: Pick<ViewProps, 'children' | 'onLayout'>) {
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, FOOTER_PADDING) + 4;

  return (
    <KeyboardStickyView offset={{ opened: paddingBottom - FOOTER_PADDING }}>
      <View className="gap-2 bg-background px-5 pt-2" style={{ paddingBottom }} {...props} />
    </KeyboardStickyView>
  );
}
