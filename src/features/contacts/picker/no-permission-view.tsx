import { useSelector } from '@tanstack/react-form';
import { useEffect, useRef } from 'react';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import {
  Button,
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
import { PermissionNotice } from './permission-notice';
import { PICKER_TITLE, SELECTION_LIMIT_MESSAGE } from './picker-text';

type NoPermissionViewProps = { request: PickerRequest; addressBook: AddressBook };

export function NoPermissionView({ request, addressBook }: NoPermissionViewProps) {
  const form = useNumberForm({ onAdd: addPerson });
  const isDirty = useSelector(form.store, (state) => !state.isDefaultValue);
  const isValid = useSelector(form.store, (state) => state.isValid);
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const { discardSheet, closeForm } = useDiscardGuard(isDirty);

  // With large text, the number field and its error can be out of view.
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
      <PermissionNotice addressBook={addressBook} />
      <SectionHeader title="Or enter a number" />
      <NumberFields variant="inline" form={form} />
      {discardSheet}
    </FormScreen>
  );
}
