import { type ReactNode, type Ref, useImperativeHandle, useState } from 'react';

export { Fragment as BottomSheetModalProvider } from 'react';
export { FlatList as BottomSheetFlatList, ScrollView as BottomSheetScrollView } from 'react-native';

type BottomSheetModalProps = { ref: Ref<unknown>; onDismiss: () => void; children: ReactNode };

/** The library's own mock renders a closed sheet's content too, which would hide real faults. */
export function BottomSheetModal({ ref, onDismiss, children }: BottomSheetModalProps) {
  const [isPresented, setIsPresented] = useState(false);
  useImperativeHandle(ref, () => ({
    present: () => setIsPresented(true),
    dismiss: () => {
      setIsPresented(false);
      setTimeout(onDismiss);
    },
  }));

  return isPresented ? children : null;
}
