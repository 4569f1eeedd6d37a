import { BottomSheetModalProvider, useBottomSheetModal } from '@gorhom/bottom-sheet';
import { type PropsWithChildren, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { create } from 'zustand';

const useSheetCount = create<number>(() => 0);

const styles = StyleSheet.create({ container: { pointerEvents: 'box-none' } });

/** Draws sheets over `children`, and hides `children` from TalkBack while one is on screen. */
export function SheetProvider({ children }: PropsWithChildren) {
  const hasSheet = useSheetCount((sheetCount) => sheetCount > 0);

  return (
    <BottomSheetModalProvider>
      <View
        collapsable={false}
        importantForAccessibility={hasSheet ? 'no-hide-descendants' : 'auto'}
        className="flex-1"
      >
        {children}
      </View>
    </BottomSheetModalProvider>
  );
}

/** Wraps a sheet and its backdrop, because VoiceOver skips only the siblings of a modal view. */
export function SheetContainer({ children }: PropsWithChildren) {
  const { dismiss: dismissTopSheet } = useBottomSheetModal();

  useEffect(() => {
    useSheetCount.setState((sheetCount) => sheetCount + 1);
    return () => useSheetCount.setState((sheetCount) => sheetCount - 1);
  }, []);

  return (
    <View
      accessibilityViewIsModal
      onAccessibilityEscape={() => dismissTopSheet()}
      style={[StyleSheet.absoluteFill, styles.container]}
    >
      {children}
    </View>
  );
}
