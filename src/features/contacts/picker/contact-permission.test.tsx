import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import type { ContactsPermission } from '@/lib/contacts-service';
import { buildDeviceContact, createFakeContactsService } from '@/test/fake-contacts-service';
import { renderContactPicker } from '@/test/render-contact-picker';
import { pressButton } from '@/test/user-actions';

jest.mock('expo-router', () => jest.requireActual('@/test/router-mock'));
jest.mock('expo-router/react-navigation', () => jest.requireActual('@/test/router-mock'));
jest.useFakeTimers();

const AMARA = buildDeviceContact('Amara Obi', '4155550164');
const DANIEL = buildDeviceContact('Daniel Kim', '5105550148');
const PENDING_PROMISE = new Promise<never>(() => undefined);

function createService(permission: ContactsPermission) {
  return createFakeContactsService({ permission, contacts: [AMARA] });
}

function returnToForeground() {
  for (const [, listener] of jest.mocked(AppState.addEventListener).mock.calls) {
    act(() => listener('active'));
  }
}

describe('when permission was never requested', () => {
  it('explains the request while the system prompt is open', async () => {
    const service = createService('undetermined');
    service.requestPermission.mockReturnValue(PENDING_PROMISE);

    await renderContactPicker(service);

    expect(await screen.findByText('Pick from your contacts')).toBeOnTheScreen();
    expect(service.requestPermission).toHaveBeenCalledTimes(1);
  });

  it.each([
    ['granted', 'Amara Obi'],
    ['limited', 'Only some contacts are shared'],
    ['denied', 'Contacts are turned off'],
  ] as const)('follows the answer %s with "%s"', async (answer, expectedText) => {
    const service = createService(answer);
    service.getPermission.mockResolvedValueOnce('undetermined');

    await renderContactPicker(service);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });
});

describe('when permission is denied', () => {
  it('opens the device settings', async () => {
    const service = createService('denied');
    await renderContactPicker(service);

    await pressButton('Open device settings');

    expect(service.openSettings).toHaveBeenCalledTimes(1);
  });

  it('adds a typed number to the selection', async () => {
    const lena = { name: 'Lena', phoneE164: '+14155550171' };
    const { result } = await renderContactPicker(createService('denied'), [lena]);

    await fireEventAsync.changeText(await screen.findByLabelText('Name (optional)'), ' Courier ');
    await fireEventAsync.changeText(screen.getByLabelText('Phone number'), '(212) 555-0100');
    await pressButton('Add number');

    await expect(result).resolves.toEqual([lena, { name: 'Courier', phoneE164: '+12125550100' }]);
  });

  it('says why a typed number is refused', async () => {
    await renderContactPicker(createService('denied'));

    await fireEventAsync.changeText(await screen.findByLabelText('Phone number'), '(415) 555-01');
    await pressButton('Add number');

    expect(await screen.findByText('This number is too short.')).toBeOnTheScreen();
  });

  it('lists contacts on return from settings with permission granted', async () => {
    const service = createService('denied');
    await renderContactPicker(service);
    await pressButton('Open device settings');

    service.getPermission.mockResolvedValue('granted');
    returnToForeground();

    expect(await screen.findByRole('checkbox', { name: /Amara/ })).toBeOnTheScreen();
  });
});

describe('when permission is limited', () => {
  it('lists the contacts that the access picker shares', async () => {
    const service = createService('limited');
    await renderContactPicker(service);
    await screen.findByRole('checkbox', { name: /Amara/ });

    service.listContacts.mockResolvedValue([AMARA, DANIEL]);
    await pressButton('Choose more');

    expect(service.presentAccessPicker).toHaveBeenCalledTimes(1);
    expect(await screen.findByRole('checkbox', { name: /Daniel/ })).toBeOnTheScreen();
  });
});

describe('when permission is granted', () => {
  it('shows a skeleton until the first page arrives', async () => {
    const service = createService('granted');
    service.listContacts.mockReturnValue(PENDING_PROMISE);

    await renderContactPicker(service);

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  it('says that the address book is empty', async () => {
    await renderContactPicker(createFakeContactsService());

    expect(await screen.findByText('No contacts to show')).toBeOnTheScreen();
  });

  it('retries a failed read', async () => {
    const service = createService('granted');
    service.listContacts.mockRejectedValueOnce(new Error('query failed'));
    await renderContactPicker(service);

    await pressButton('Retry');

    expect(await screen.findByRole('checkbox', { name: /Amara/ })).toBeOnTheScreen();
  });

  it('lists a contact that was created while the app was in the background', async () => {
    const service = createService('granted');
    await renderContactPicker(service);
    await screen.findByRole('checkbox', { name: /Amara/ });

    service.listContacts.mockResolvedValue([AMARA, DANIEL]);
    returnToForeground();

    expect(await screen.findByRole('checkbox', { name: /Daniel/ })).toBeOnTheScreen();
  });
});
