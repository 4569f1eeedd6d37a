import { type ReactNode, useId } from 'react';
import { View, type ViewProps } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { twJoin } from 'tailwind-variants';
import { create } from 'zustand';

const FOOTER_PADDING = 12;
const DOUBLE_TAP_TIMEOUT_MS = 500;

const useTouchedFooterId = create<string | null>(() => null);

/** Returns false, which leaves the touch to the footer's buttons. */
function recordFooterTouch(footerId: string) {
  useTouchedFooterId.setState(footerId);
  setTimeout(() => useTouchedFooterId.setState(null), DOUBLE_TAP_TIMEOUT_MS);
  return false;
}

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
  const footerId = useId();
  // Footers share one position, so a double tap would also press the next screen's button.
  const isBlocked = useTouchedFooterId((touchedId) => touchedId !== null && touchedId !== footerId);

  return (
    <KeyboardStickyView offset={{ opened: paddingBottom - FOOTER_PADDING }}>
      <View
        className={twJoin('gap-2 bg-background px-5 pt-2', isBlocked && 'pointer-events-none')}
        style={{ paddingBottom }}
        onStartShouldSetResponderCapture={() => recordFooterTouch(footerId)}
        {...props}
      />
    </KeyboardStickyView>
  );
}
