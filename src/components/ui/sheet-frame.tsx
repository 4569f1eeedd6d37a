import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  BottomSheetModal,
} from '@gorhom/bottom-sheet';
import { type ReactNode, useEffect, useEffectEvent, useRef, useState } from 'react';
import { BackHandler, Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { twJoin } from 'tailwind-variants';

import { SheetContainer } from './sheet-provider';
import { useThemeColor } from './theme';
import { useKeyboardHeight } from './use-keyboard-height';

const FULL_HEIGHT_SNAP_POINTS = ['100%'];
const CORNER_RADII = { borderRadius: 0, borderTopLeftRadius: 24, borderTopRightRadius: 24 };
const ANIMATION_CONFIG = { duration: 220 };

export type SheetControlProps = {
  isOpen: boolean;
  /** Called when the user dismisses the sheet, not when `isOpen` becomes false. */
  onClose: () => void;
};

type SheetFrameProps = SheetControlProps & { isFullHeight?: boolean; children: ReactNode };

/** A controlled bottom sheet, for content that brings its own BottomSheetFlatList. */
export function SheetFrame(props: SheetFrameProps) {
  const { isOpen } = props;
  const [{ wasOpen, openCount }, setHistory] = useState({ wasOpen: isOpen, openCount: 0 });
  if (isOpen !== wasOpen) {
    setHistory({ wasOpen: isOpen, openCount: openCount + Number(isOpen) });
  }

  // A modal ignores `present` while it closes, so each opening gets a new one.
  return <SheetModal key={openCount} {...props} />;
}

function SheetModal({ isOpen, onClose, isFullHeight = false, children }: SheetFrameProps) {
  const modalRef = useRef<BottomSheetModal>(null);
  const isPresentedRef = useRef(false);
  const insets = useSafeAreaInsets();

  const handleBackPress = useEffectEvent(() => {
    onClose();
    return true;
  });

  useEffect(() => {
    if (!isOpen) {
      return;
    }
    const modal = modalRef.current;
    Keyboard.dismiss();
    modal?.present();
    isPresentedRef.current = true;
    const subscription = BackHandler.addEventListener('hardwareBackPress', handleBackPress);

    return () => {
      subscription.remove();
      if (isPresentedRef.current) {
        isPresentedRef.current = false;
        modal?.dismiss();
      }
    };
  }, [isOpen]);

  function handleDismiss() {
    if (isPresentedRef.current) {
      isPresentedRef.current = false;
      onClose();
    }
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      // An accessible container would hide the sheet's controls from VoiceOver.
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      stackBehavior="push"
      // Over-drag adds padding below the content, into which focusing a field can scroll the sheet.
      overDragResistanceFactor={0}
      animationConfigs={ANIMATION_CONFIG}
      topInset={insets.top + 12}
      enableDynamicSizing={!isFullHeight}
      snapPoints={isFullHeight ? FULL_HEIGHT_SNAP_POINTS : undefined}
      containerComponent={SheetContainer}
      backdropComponent={Backdrop}
      backgroundStyle={{ backgroundColor: useThemeColor('card'), ...CORNER_RADII }}
      handleIndicatorStyle={{ backgroundColor: useThemeColor('border'), width: 40, height: 5 }}
      onDismiss={handleDismiss}
    >
      {/* A closing sheet ignores touches, so that a double tap acts once. */}
      <View className={twJoin('flex-1', !isOpen && 'pointer-events-none')}>{children}</View>
    </BottomSheetModal>
  );
}

/** The padding that keeps a sheet's content above the home indicator and the keyboard. */
export function useSheetBottomPadding(): number {
  return Math.max(useKeyboardHeight(), useSafeAreaInsets().bottom, 8) + 8;
}

function Backdrop(props: BottomSheetBackdropProps) {
  return (
    <BottomSheetBackdrop
      {...props}
      accessibilityLabel="Dismiss"
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.6}
    />
  );
}
