import { fireEvent, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { buildDeviceContact, createFakeContactsService } from '@/test/fake-contacts-service';
import { renderContactPicker } from '@/test/render-contact-picker';
import { pressButton } from '@/test/user-actions';

import type { Person } from '../person';
import { pickContacts } from '../pick-contacts';

jest.mock('expo-router', () => jest.requireActual('@/test/router-mock'));
jest.mock('expo-router/react-navigation', () => jest.requireActual('@/test/router-mock'));
jest.useFakeTimers();

const AMARA = { name: 'Amara Obi', phoneE164: '+14155550164' };
const DANIEL = { name: 'Daniel Kim', phoneE164: '+15105550148' };
const CONTACTS = [
  buildDeviceContact(DANIEL.name, '510.555.0148'),
  buildDeviceContact(AMARA.name, '4155550164'),
  buildDeviceContact('Deli on 5th', '555-0190'),
  buildDeviceContact('', '925 555 0114'),
  buildDeviceContact('Ben Carter'),
];

async function openPicker(selected: Person[] = []) {
  const picker = await renderContactPicker(
    createFakeContactsService({ contacts: CONTACTS }),
    selected,
  );
  await screen.findByRole('checkbox', { name: /Amara/ });
  await waitFor(() => expect(screen.queryByLabelText('In progress')).toBeNull());
  return picker;
}

function typeQuery(query: string) {
  fireEvent.changeText(screen.getByLabelText('Search a name or type a number'), query);
}

function toggleContact(name: RegExp) {
  fireEvent.press(screen.getByRole('checkbox', { name }));
}

it('shows a number with its label, in the national format', async () => {
  await openPicker();

  expect(
    screen.getByRole('checkbox', { name: 'Daniel Kim, Mobile · (510) 555-0148' }),
  ).not.toBeChecked();
});

it('shows a nameless contact by its number', async () => {
  await openPicker();

  expect(screen.getByRole('checkbox', { name: '(925) 555-0114, Mobile' })).toBeOnTheScreen();
});

it('shows people who were already added as selected', async () => {
  await openPicker([DANIEL]);

  expect(screen.getByRole('checkbox', { name: /Daniel/ })).toBeChecked();
});

it('keeps the selection across searches', async () => {
  const { result } = await openPicker();

  typeQuery('kim');
  toggleContact(/Daniel/);
  typeQuery('0164');
  toggleContact(/Amara/);
  await pressButton('Add 2 people');

  await expect(result).resolves.toEqual([DANIEL, AMARA]);
});

it('keeps a selected person who is not in the address book', async () => {
  const courier = { name: 'Courier', phoneE164: '+12125550100' };
  const { result } = await openPicker([courier]);

  toggleContact(/Amara/);
  await pressButton('Add 1 person');

  await expect(result).resolves.toEqual([courier, AMARA]);
});

it('removes a person through their chip', async () => {
  const { result } = await openPicker([AMARA, DANIEL]);

  await pressButton('Remove Amara Obi');
  await pressButton('Remove 1 person');

  await expect(result).resolves.toEqual([DANIEL]);
});

it('replaces a person who is deselected in the list', async () => {
  const { result } = await openPicker([AMARA]);

  toggleContact(/Amara/);
  toggleContact(/Daniel/);
  await pressButton('Add 1, remove 1');

  await expect(result).resolves.toEqual([DANIEL]);
});

it.each(['Add (212) 555-0100', 'Add this number'])(
  'adds a number from the search field with "%s"',
  async (buttonName) => {
    const { result } = await openPicker();

    typeQuery('212 555 0100');
    await pressButton(buttonName);
    await pressButton('Add 1 person');

    await expect(result).resolves.toEqual([{ name: '', phoneE164: '+12125550100' }]);
  },
);

it('offers only the contact when a typed number belongs to one', async () => {
  await openPicker();

  typeQuery('+1 510 555 0148');

  expect(screen.getByRole('checkbox', { name: /Daniel/ })).toBeOnTheScreen();
  expect(screen.queryByText('Add this number')).toBeNull();
});

it('says why a typed number cannot be added', async () => {
  await openPicker();

  typeQuery('555-0123');

  expect(screen.getByText('This number needs an area code.')).toBeOnTheScreen();
});

it('selects an invalid number in place once it is fixed', async () => {
  await openPicker();

  await pressButton('Fix Deli on 5th, 555-0190 · needs an area code');
  await fireEventAsync.changeText(screen.getByDisplayValue('555-0190'), '415 555-0190');
  await pressButton('Add number');

  expect(
    await screen.findByRole('checkbox', { name: 'Deli on 5th, Mobile · (415) 555-0190' }),
  ).toBeChecked();
});

it('says that a contact found by search has no number', async () => {
  await openPicker();

  typeQuery('ben');

  expect(screen.getByRole('button', { name: /Ben Carter, No phone number/ })).toBeOnTheScreen();
});

it('refuses a 201st person and states the limit', async () => {
  await openPicker(
    Array.from({ length: 200 }, (_, index) => ({ name: '', phoneE164: `+1212555${1000 + index}` })),
  );

  toggleContact(/Amara/);

  expect(screen.getByRole('checkbox', { name: /Amara/ })).not.toBeChecked();
  expect(screen.getByText(/The limit is 200 people/)).toBeOnTheScreen();
});

it('resolves to null when the picker closes without confirming', async () => {
  const { result } = await openPicker();
  toggleContact(/Amara/);

  await screen.unmountAsync();

  await expect(result).resolves.toBeNull();
});

it('does not open a second picker while one is open', async () => {
  await openPicker();

  await pickContacts({ selected: [] });

  expect(router.push).toHaveBeenCalledTimes(1);
});
