import { revalidateLogic, useForm } from '@tanstack/react-form';
import { z } from 'zod';

import { showErrorToast } from '@/components/ui';
import { getErrorMessage, getFieldErrors } from '@/lib/api/errors';
import { phoneInputSchema } from '@/lib/phone-numbers';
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
  defaultValues: z.input<typeof profileFormSchema>,
  onSaved?: () => void,
) {
  const updateProfile = useUpdateProfile();

  const form = useForm({
    defaultValues,
    validationLogic: revalidateLogic(),
    validators: { onDynamic: profileFormSchema },
    onSubmit: ({ value }) =>
      updateProfile.mutate(profileFormSchema.parse(value), {
        onSuccess: onSaved,
        onError: (error) => showErrorToast(getErrorMessage(error)),
      }),
  });

  return {
    form,
    isSaving: updateProfile.isPending,
    serverErrors: getFieldErrors(updateProfile.error),
  };
}
