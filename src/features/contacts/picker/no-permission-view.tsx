import { useSelector } from '@tanstack/react-form';

import {
  Button,
  EmptyState,
  FormScreen,
  SectionHeader,
  showErrorToast,
  StackHeader,
  useDiscardGuard,
} from '@/components/ui';
import { MAX_RECIPIENT_COUNT } from '@rules/limits';
import { mergeByPhoneNumber } from '@rules/phone-number';

import type { AddressBook } from '../address-book/use-address-book';
import { NumberFields, useNumberForm } from '../number-form';
import type { Person } from '../person';
import type { PickerRequest } from '../pick-contacts';
import { PICKER_TITLE, SELECTION_LIMIT_MESSAGE } from './picker-text';

type NoPermissionViewProps = { request: PickerRequest; addressBook: AddressBook };

export function NoPermissionView({ request, addressBook }: NoPermissionViewProps) {
  const form = useNumberForm({ onAdd: addPerson });
  const isDirty = useSelector(form.store, (state) => !state.isDefaultValue);
  const { discardSheet, closeForm } = useDiscardGuard(isDirty);
  const isDenied = addressBook.permission === 'denied';

  function addPerson(person: Person) {
    const people = mergeByPhoneNumber([...request.selected, person]);
    if (people.length > MAX_RECIPIENT_COUNT) {
      showErrorToast(SELECTION_LIMIT_MESSAGE);
      return;
    }
    request.resolve(people);
    closeForm();
  }

  return (
    <FormScreen
      header={<StackHeader isModal title={PICKER_TITLE} />}
      footer={<Button label="Add number" onPress={() => void form.handleSubmit()} />}
    >
      <EmptyState
        icon={isDenied ? 'lock-closed-outline' : 'people-outline'}
        tone={isDenied ? 'warning' : 'accent'}
        title={isDenied ? 'Contacts are turned off' : 'Pick from your contacts'}
        description="Allow access to pick people from your phone. Only the people you pick are saved to your account."
        action={{
          variant: 'secondary',
          label: isDenied ? 'Open device settings' : 'Continue',
          onPress: isDenied ? addressBook.openSettings : addressBook.requestPermission,
        }}
        className="pt-8 pb-5"
      />
      <SectionHeader title="Or enter a number" />
      <NumberFields form={form} />
      {discardSheet}
    </FormScreen>
  );
}
