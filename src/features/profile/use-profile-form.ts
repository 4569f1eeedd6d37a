import { z } from 'zod';

import { createNameSchema } from '@/lib/names';
import { phoneInputSchema } from '@/lib/phone-numbers';
import { useDraftForm } from '@/lib/use-draft-form';

import { useUpdateProfile } from './api';

const profileFormSchema = z.object({
  displayName: createNameSchema('Enter the name that signs your texts.'),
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
