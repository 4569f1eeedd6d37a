import { useSelector } from '@tanstack/react-form';
import { useEffect, useRef } from 'react';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import {
  Button,
  EmptyState,
  FormScreen,
  SectionHeader,
  showWarningToast,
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
  const isValid = useSelector(form.store, (state) => state.isValid);
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const { discardSheet, closeForm } = useDiscardGuard(isDirty);
  const isDenied = addressBook.permission === 'denied';

  // On a small phone the number field and its error are below the explanation, out of view.
  useEffect(() => {
    if (!isValid) {
      scrollRef.current?.scrollToEnd({ animated: false });
    }
  }, [isValid]);

  function addPerson(person: Person) {
    const people = mergeByPhoneNumber([...request.selected, person]);
    if (people.length > MAX_RECIPIENT_COUNT) {
      showWarningToast(SELECTION_LIMIT_MESSAGE);
      return;
    }
    request.resolve(people);
    closeForm();
  }

  return (
    <FormScreen
      scrollRef={scrollRef}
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
      <NumberFields variant="inline" form={form} />
      {discardSheet}
    </FormScreen>
  );
}
