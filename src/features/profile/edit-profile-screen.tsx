import {
  Banner,
  Button,
  FormScreen,
  showSuccessToast,
  StackHeader,
  useDiscardGuard,
} from '@/components/ui';
import { OfflineBanner } from '@/features/sync/offline-banner';
import { createPhoneInput, phoneInputSchema } from '@/lib/phone-numbers';

import { ProfileFields } from './components/profile-fields';
import { formatTimeZoneName } from './time-zones';
import { useProfile } from './use-profile';
import { useProfileForm } from './use-profile-form';

export function EditProfileScreen() {
  const { displayName, phoneE164, region, timeZone } = useProfile();
  const form = useProfileForm(
    { displayName, phoneE164: createPhoneInput(phoneE164, region), timeZone },
    handleSaved,
  );
  const selectedTimeZone = form.values.timeZone;
  const enteredPhoneE164 = phoneInputSchema.safeParse(form.values.phoneE164).data;
  const hasNewNumber = enteredPhoneE164 !== undefined && enteredPhoneE164 !== phoneE164;
  const { discardSheet, closeForm } = useDiscardGuard(form.isDirty);

  function handleSaved() {
    showSuccessToast('Profile saved');
    closeForm();
  }

  return (
    <FormScreen
      header={<StackHeader isModal title="Profile" />}
      footer={<Button label="Save" isLoading={form.isSaving} onPress={form.submitForm} />}
    >
      <OfflineBanner className="mb-4" />
      <ProfileFields
        form={form}
        phoneNotice={
          hasNewNumber && (
            <Banner
              tone="warning"
              icon="alarm-outline"
              title="Reminders keep your old number"
              description="To move one that’s already scheduled, edit it, remove the old number and tap Myself."
              className="-mt-2"
            />
          )
        }
        timeZoneNotice={
          selectedTimeZone !== timeZone && (
            <Banner
              tone="info"
              icon="globe-outline"
              title="Repeats will follow this time zone"
              description={`A 9:00 repeat will go out at 9:00 ${formatTimeZoneName(selectedTimeZone)} time. One-off messages still go out at the moment you picked.`}
              className="-mt-2"
            />
          )
        }
      />
      {discardSheet}
    </FormScreen>
  );
}
