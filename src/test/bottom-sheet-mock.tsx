import { type ReactNode, type Ref, useImperativeHandle, useState } from 'react';

export { Fragment as BottomSheetModalProvider } from 'react';
export { FlatList as BottomSheetFlatList, ScrollView as BottomSheetScrollView } from 'react-native';

/** The library's own mock renders a closed sheet's content too, which would hide real faults. */
export function BottomSheetModal({ ref, children }: { ref: Ref<unknown>; children: ReactNode }) {
  const [isPresented, setIsPresented] = useState(false);
  useImperativeHandle(ref, () => ({
    present: () => setIsPresented(true),
    dismiss: () => setIsPresented(false),
  }));

  return isPresented ? children : null;
}
