import { Button, FormScreen, showErrorToast, Text, TextButton } from '@/components/ui';
import { useSignOut } from '@/features/auth/api';
import { getErrorMessage } from '@/lib/api/errors';
import { getDeviceRegion, getDeviceTimeZone } from '@/lib/locale';

import { ProfileFields } from './components/profile-fields';
import { useUser } from './use-profile';
import { useProfileForm } from './use-profile-form';

export function ProfileSetupScreen() {
  const user = useUser();
  const signOut = useSignOut();
  const form = useProfileForm({
    displayName: user.displayName,
    phoneE164: { region: getDeviceRegion(), text: '' },
    timeZone: getDeviceTimeZone(),
  });

  return (
    <FormScreen
      footer={<Button label="Continue" isLoading={form.isSaving} onPress={form.submitForm} />}
    >
      <Text role="heading" variant="title" className="pt-7">
        Set up your profile
      </Text>
      <Text color="muted" className="pt-2.5 pb-5">
        Texts come from Sendcue’s number, so we sign them with your name. Replies won’t reach you.
      </Text>
      <ProfileFields form={form} />
      <Text variant="caption" color="muted" className="pt-6 text-center">
        Signed in as {user.email}
      </Text>
      <TextButton
        label="Use another account"
        className="-mt-2 self-center"
        onPress={() =>
          signOut.mutate(undefined, { onError: (error) => showErrorToast(getErrorMessage(error)) })
        }
      />
    </FormScreen>
  );
}
