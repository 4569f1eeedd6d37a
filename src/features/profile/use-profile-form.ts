import { z } from 'zod';

import { phoneInputSchema } from '@/lib/phone-numbers';
import { useDraftForm } from '@/lib/use-draft-form';
import { MAX_NAME_LENGTH } from '@rules/limits';

import { useUpdateProfile } from './api';

const profileFormSchema = z.object({
  displayName: z
    .string()
    .trim()
    .min(1, 'Enter the name that signs your texts.')
    .max(MAX_NAME_LENGTH, `Use at most ${MAX_NAME_LENGTH} characters.`),
  phoneE164: phoneInputSchema,
  timeZone: z.string(),
});

export type ProfileForm = ReturnType<typeof useProfileForm>;

export function useProfileForm(
  initialValues: z.input<typeof profileFormSchema>,
  onSaved?: () => void,
) {
  const updateProfile = useUpdateProfile();

  return useDraftForm({
    initialValues,
    schema: profileFormSchema,
    onSave: async (request) => {
      await updateProfile.mutateAsync(request);
      onSaved?.();
    },
  });
}
