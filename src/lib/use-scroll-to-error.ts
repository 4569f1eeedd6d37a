import { type RefObject, useEffect, useEffectEvent, useRef } from 'react';
import { AccessibilityInfo, Keyboard, type View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

/** An error is at the end of its section, which is scrolled to this distance from the top. */
const SECTION_END_OFFSET = 360;

type FormSection = { ref: RefObject<View | null>; error: string | undefined };

/**
 * Scrolls to the first of `sections` that has an error, on mount and each time that `failure`
 * changes. Attach `contentRef` to the view that contains the sections.
 */
export function useScrollToError(failure: object | undefined, sections: FormSection[]) {
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const contentRef = useRef<View>(null);

  const scrollToFirstError = useEffectEvent(() => {
    const section = sections.find(({ error }) => error);
    if (!section?.error || !contentRef.current) {
      return;
    }
    Keyboard.dismiss();
    AccessibilityInfo.announceForAccessibility(section.error);
    section.ref.current?.measureLayout(contentRef.current, (_left, top, _width, height) => {
      scrollRef.current?.scrollTo({ y: Math.max(0, top + height - SECTION_END_OFFSET) });
    });
  });

  useEffect(() => scrollToFirstError(), [failure]);

  return { scrollRef, contentRef };
}
