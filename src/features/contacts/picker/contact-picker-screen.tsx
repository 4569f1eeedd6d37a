import { Redirect } from 'expo-router';

import { useAddressBook } from '../address-book/use-address-book';
import { type PickerRequest, usePickerRequest } from '../pick-contacts';
import { ContactSelector } from './contact-selector';
import { NoPermissionView } from './no-permission-view';

export function ContactPickerScreen() {
  const request = usePickerRequest();
  return request ? <ContactPicker request={request} /> : <Redirect href="/" />;
}

function ContactPicker({ request }: { request: PickerRequest }) {
  const addressBook = useAddressBook();

  if (addressBook.permission === 'undetermined' || addressBook.permission === 'denied') {
    return <NoPermissionView request={request} addressBook={addressBook} />;
  }
  return <ContactSelector request={request} addressBook={addressBook} />;
}
