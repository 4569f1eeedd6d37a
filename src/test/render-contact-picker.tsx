import type { Person } from '@/features/contacts/person';
import { pickContacts } from '@/features/contacts/pick-contacts';
import { ContactPickerScreen } from '@/features/contacts/picker/contact-picker-screen';
import type { ContactsService } from '@/lib/contacts-service';

import { renderWithProviders } from './render';

/** Opens the picker as an editor does. `result` is the promise that the editor would await. */
export async function renderContactPicker(contacts: ContactsService, selected: Person[] = []) {
  const result = pickContacts({ selected });
  await renderWithProviders(<ContactPickerScreen />, { services: { contacts } });
  return { result };
}
