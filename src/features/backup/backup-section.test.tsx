import { act, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { buildErrorReply, createApiStub, delayReply } from '@/test/api-stub';
import { buildBackupResult, buildBackupRun, SPREADSHEET_URL } from '@/test/backup-factories';
import { buildUser } from '@/test/factories';
import { buildDeviceContact, createFakeContactsService } from '@/test/fake-contacts-service';
import { renderWithProviders } from '@/test/render';
import { pressButton } from '@/test/user-actions';

import { BackupSection } from './backup-section';

jest.mock('expo-router', () => jest.requireActual('@/test/router-mock'));
jest.useFakeTimers({ now: new Date('2027-01-08T18:00Z') });

describe('status', () => {
  it.each([
    [null, 'No backup yet'],
    ['2027-01-08T16:12:00Z', 'Last backup today, 8:12 AM'],
    ['2026-12-30T16:12:00Z', 'Last backup Dec 30, 2026, 8:12 AM'],
  ])('shows a lastBackupAt of %s as "%s"', async (lastBackupAt, expectedText) => {
    await renderWithProviders(<BackupSection />, { user: buildUser({ lastBackupAt }) });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('opens the spreadsheet', async () => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
    const api = createApiStub();
    api.on('GET /backup/runs', { items: [], spreadsheetUrl: SPREADSHEET_URL });
    await renderWithProviders(<BackupSection />, { api });

    await pressButton('Open spreadsheet');

    expect(openUrl).toHaveBeenCalledWith(SPREADSHEET_URL);
  });

  it('says why a recent run failed', async () => {
    const api = createApiStub();
    api.on('GET /backup/runs', {
      items: [buildBackupRun({ status: 'failed', errorCode: 'google_unavailable' })],
    });
    await renderWithProviders(<BackupSection />, { api });

    await pressButton('Recent activity');

    expect(screen.getByText('Failed: Google wasn’t responding')).toBeOnTheScreen();
  });
});

describe('Back up now', () => {
  it.each([
    ['the row count', buildBackupResult(), '42 rows saved'],
    [
      'that Google is unavailable',
      buildErrorReply(503, 'google_unavailable'),
      /Google isn’t responding/,
    ],
  ])('reports %s', async (_description, reply, expectedText) => {
    const { api } = await renderWithProviders(<BackupSection />);
    api.on('POST /backup', reply);

    await pressButton('Back up now');

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('says that it needs a connection', async () => {
    const { api } = await renderWithProviders(<BackupSection />);
    api.setOffline(true);

    await pressButton('Back up now');

    expect(await screen.findByText(/You’re offline/)).toBeOnTheScreen();
  });

  it('says that it can be repeated once the connection is back', async () => {
    const { api } = await renderWithProviders(<BackupSection />);
    api.setOffline(true);
    await pressButton('Back up now');
    await screen.findByText(/You’re offline/);

    api.setOffline(false);

    expect(await screen.findByText('The connection is back. Try again.')).toBeOnTheScreen();
  });

  it('says that a long run is still working', async () => {
    const { api } = await renderWithProviders(<BackupSection />);
    api.on('POST /backup', () => new Promise(() => undefined));

    await pressButton('Back up now');
    await act(() => jest.advanceTimersByTimeAsync(30_000));

    expect(screen.getByText(/^Still working/)).toBeOnTheScreen();
  });

  it('disables the other runs meanwhile', async () => {
    const { api } = await renderWithProviders(<BackupSection />);
    api.on('POST /backup', () => new Promise(() => undefined));

    await pressButton('Back up now');

    await waitFor(() => expect(screen.getByRole('button', { name: 'Restore' })).toBeDisabled());
    expect(screen.getByRole('button', { name: 'Back up all contacts' })).toBeDisabled();
  });

  it('overwrites unrestored edits only after the user chooses to', async () => {
    const { api } = await renderWithProviders(<BackupSection />);
    api.on('POST /backup', ({ body }) =>
      body.overwrite ? buildBackupResult() : buildErrorReply(409, 'sheet_modified'),
    );

    await pressButton('Back up now');
    await pressButton('Overwrite');

    await screen.findByText('42 rows saved');
    expect(api.getRequests('POST /backup').map(({ body }) => body.overwrite)).toEqual([
      false,
      true,
    ]);
  });

  it('continues after the user signs in to Google again', async () => {
    const { api, user } = await renderWithProviders(<BackupSection />);
    api.on('POST /backup', buildErrorReply(401, 'reauth_required'));
    api.on('POST /auth/google', () => {
      api.on('POST /backup', buildBackupResult());
      return { token: 'new-token', user };
    });

    await pressButton('Back up now');
    await pressButton('Continue with Google');

    expect(await screen.findByText('42 rows saved')).toBeOnTheScreen();
  });
});

describe('Back up all contacts', () => {
  const deviceContacts = [buildDeviceContact('Priya Shah', '415 555 0102')];

  async function renderWithContacts(options: Parameters<typeof createFakeContactsService>[0]) {
    const contacts = createFakeContactsService({ contacts: deviceContacts, ...options });
    const { api } = await renderWithProviders(<BackupSection />, { services: { contacts } });
    api.on('POST /contacts/backup', buildBackupResult({ kind: 'contacts' }));
    return { api, contacts };
  }

  it('sends the address book as the device stores it', async () => {
    const { api } = await renderWithContacts({ permission: 'granted' });

    await pressButton('Back up all contacts');

    await screen.findByText('1 contact saved');
    expect(api.getRequests('POST /contacts/backup')).toMatchObject([
      { body: { contacts: deviceContacts } },
    ]);
  });

  it('starts one backup for a double tap', async () => {
    const { api, contacts } = await renderWithContacts({});
    contacts.requestPermission.mockImplementation(() => delayReply('granted', 1000));

    await pressButton('Back up all contacts');
    await pressButton('Back up all contacts');
    await act(() => jest.advanceTimersByTimeAsync(2000));

    expect(api.getRequests('POST /contacts/backup')).toHaveLength(1);
  });

  it('leads to the device settings when permission is denied', async () => {
    const { contacts } = await renderWithContacts({ permission: 'denied' });

    await pressButton('Back up all contacts');
    await pressButton('Open settings');

    expect(contacts.openSettings).toHaveBeenCalled();
  });

  it('asks before a partial address book replaces the Contacts tab', async () => {
    const { api } = await renderWithContacts({ permission: 'limited' });

    await pressButton('Back up all contacts');

    await screen.findByRole('button', { name: 'Back up shared contacts' });
    expect(api.getRequests('POST /contacts/backup')).toEqual([]);
  });

  it('sends nothing for an empty address book', async () => {
    const { api } = await renderWithContacts({ contacts: [] });

    await pressButton('Back up all contacts');

    await screen.findByText('No contacts to back up');
    expect(api.getRequests('POST /contacts/backup')).toEqual([]);
  });

  it('names the limit when the address book is too large', async () => {
    const { api } = await renderWithContacts({});
    api.on(
      'POST /contacts/backup',
      buildErrorReply(400, 'validation_failed', [{ field: 'contacts', code: 'too_many' }]),
    );

    await pressButton('Back up all contacts');

    expect(await screen.findByText(/20,000 contacts/)).toBeOnTheScreen();
  });
});
