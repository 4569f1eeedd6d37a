import { useEffect, useEffectEvent, useRef } from 'react';
import { AccessibilityInfo, Keyboard, type View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import type { FormErrors } from '@/lib/use-draft-form';

import type { MessageDraft } from './message-draft';

/** An error is at the end of its section, so at most this much of a tall section is shown. */
const MAX_VISIBLE_HEIGHT = 360;

/** Scrolls to the editor's first section with an error, each time that `failure` changes. */
export function useScrollToError(errors: FormErrors<MessageDraft>, failure: object | undefined) {
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const contentRef = useRef<View>(null);
  const recipientsRef = useRef<View>(null);
  const bodyRef = useRef<View>(null);
  const scheduleRef = useRef<View>(null);

  const scrollToFirstError = useEffectEvent(() => {
    const { recipients, body, ...scheduleErrors } = errors;
    const section = [
      { view: recipientsRef.current, error: recipients },
      { view: bodyRef.current, error: body },
      { view: scheduleRef.current, error: Object.values(scheduleErrors)[0] },
    ].find(({ error }) => error);
    if (!section?.error || !contentRef.current) {
      return;
    }

    Keyboard.dismiss();
    AccessibilityInfo.announceForAccessibility(section.error);
    section.view?.measureLayout(contentRef.current, (_left, top, _width, height) => {
      scrollRef.current?.scrollTo({ y: Math.max(0, top + height - MAX_VISIBLE_HEIGHT) });
    });
  });

  useEffect(() => {
    if (failure) {
      scrollToFirstError();
    }
  }, [failure]);

  return { scrollRef, contentRef, recipientsRef, bodyRef, scheduleRef };
}
