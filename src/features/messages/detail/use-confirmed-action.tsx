import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { ConfirmSheet, showErrorToast } from '@/components/ui';
import { getErrorMessage } from '@/lib/api/errors';

import type { Confirmation } from './confirmations';

type Action = () => Promise<void>;

/** Runs an action after the user confirms it, or at once when `confirmation` is null. */
export function useConfirmedAction() {
  // The request outlives `isOpen`, so that the sheet keeps its content while it closes.
  const [request, setRequest] = useState<{ confirmation: Confirmation; action: Action }>();
  const [isOpen, setIsOpen] = useState(false);
  const { mutate: runAction, isPending } = useMutation({
    mutationFn: (action: Action) => action(),
    onError: (error) => showErrorToast(getErrorMessage(error)),
    onSettled: () => setIsOpen(false),
  });

  function requestAction(confirmation: Confirmation | null, action: Action) {
    if (confirmation) {
      setRequest({ confirmation, action });
      setIsOpen(true);
    } else {
      runAction(action);
    }
  }

  const confirmSheet = request && (
    <ConfirmSheet
      {...request.confirmation}
      isOpen={isOpen}
      isLoading={isPending}
      onConfirm={() => runAction(request.action)}
      onClose={() => setIsOpen(false)}
    />
  );

  return { requestAction, confirmSheet };
}
