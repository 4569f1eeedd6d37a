import { type ReactNode, type Ref, useState } from 'react';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';

import { Screen, ScreenFooter } from './screen';
import { SCREEN_PADDING } from './theme';

type FormScreenProps = {
  header?: ReactNode;
  footer: ReactNode;
  children: ReactNode;
  scrollRef?: Ref<KeyboardAwareScrollViewRef>;
};

/** A scrolling form that keeps the focused field and `footer` above the keyboard. */
export function FormScreen({ header, footer, children, scrollRef }: FormScreenProps) {
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <Screen>
      {header}
      <KeyboardAwareScrollView
        ref={scrollRef}
        bottomOffset={footerHeight + SCREEN_PADDING}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        contentContainerStyle={{ padding: SCREEN_PADDING, paddingTop: 4 }}
      >
        {children}
      </KeyboardAwareScrollView>
      <ScreenFooter onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}>
        {footer}
      </ScreenFooter>
    </Screen>
  );
}
