import { useEffect, useEffectEvent, useState } from 'react';

import { showErrorToast } from '@/components/ui';
import { useUpdateProfile } from '@/features/profile/api';
import { useProfile } from '@/features/profile/use-profile';
import { getErrorMessage } from '@/lib/api/errors';

const SAVE_DEBOUNCE_MS = 400;

/** Shows each step at once, saves after the last one, and reverts when the save fails. */
export function useSendingSetting(field: 'sendDelaySec' | 'defaultLeadDays') {
  const savedValue = useProfile()[field];
  const updateProfile = useUpdateProfile();
  const [unsavedValue, setUnsavedValue] = useState<number | null>(null);

  const saveValue = useEffectEvent((value: number) => {
    updateProfile.mutate(
      { [field]: value },
      {
        onError: (error) => showErrorToast(`Not saved. ${getErrorMessage(error)}`),
        onSettled: () =>
          setUnsavedValue((latestValue) => (latestValue === value ? null : latestValue)),
      },
    );
  });

  useEffect(() => {
    if (unsavedValue === null) {
      return;
    }
    const timer = setTimeout(() => saveValue(unsavedValue), SAVE_DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [unsavedValue]);

  return { value: unsavedValue ?? savedValue, onChange: setUnsavedValue };
}
