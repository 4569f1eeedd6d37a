import { useNavigation } from 'expo-router';
import { type NavigationAction, usePreventRemove } from 'expo-router/react-navigation';
import { useRef, useState } from 'react';

import { navigateBack } from '@/lib/navigation';

import { ConfirmSheet } from './confirm-sheet';

/**
 * Asks before a changed form is left by Close, Android Back or a swipe. Render `discardSheet`, and
 * call `closeForm` after a save to leave without the question.
 */
export function useDiscardGuard(isDirty: boolean) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const isBypassedRef = useRef(false);

  usePreventRemove(isDirty, ({ data }) => {
    if (isBypassedRef.current) {
      navigation.dispatch(data.action);
    } else {
      setBlockedAction(data.action);
    }
  });

  function closeForm() {
    // A slow save can finish after the user has left, when going back would close another screen.
    if (navigation.isFocused()) {
      isBypassedRef.current = true;
      navigateBack();
    }
  }

  function discardChanges() {
    if (blockedAction) {
      setBlockedAction(null);
      navigation.dispatch(blockedAction);
    }
  }

  const discardSheet = (
    <ConfirmSheet
      isOpen={blockedAction !== null}
      isDestructive
      title="Discard changes?"
      description="What you changed here hasn’t been saved."
      confirmLabel="Discard"
      dismissLabel="Keep editing"
      onConfirm={discardChanges}
      onClose={() => setBlockedAction(null)}
    />
  );

  return { discardSheet, closeForm };
}
