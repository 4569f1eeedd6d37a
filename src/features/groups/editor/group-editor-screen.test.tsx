import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { router, useLocalSearchParams } from 'expo-router';
import { AccessibilityInfo } from 'react-native';

import { pickContacts } from '@/features/contacts/pick-contacts';
import { buildErrorReply, createApiStub } from '@/test/api-stub';
import { buildGroup, buildMember, buildPage } from '@/test/factories';
import { renderWithProviders } from '@/test/render';
import { fillField, pressButton } from '@/test/user-actions';

import { EditGroupScreen, NewGroupScreen } from './group-editor-screen';

jest.mock('expo-router', () => jest.requireActual('@/test/router-mock'));
jest.mock('expo-router/react-navigation', () => jest.requireActual('@/test/router-mock'));
jest.useFakeTimers();
jest.mock('@/features/contacts/pick-contacts');

const UPDATE_MESSAGES_ROUTE = 'POST /groups/:id/update-messages';
const AMARA = { name: 'Amara Obi', phoneE164: '+14155550164' };
const DANIEL = { name: 'Daniel Kim', phoneE164: '+15105550148' };
const LENA = { name: 'Lena Vogel', phoneE164: '+14155550171' };

function renderNewGroup() {
  const api = createApiStub();
  api.on('POST /groups', ({ body }) => buildGroup(body));
  return renderWithProviders(<NewGroupScreen />, { api });
}

function renderExistingGroup({ members = [AMARA, DANIEL], messageCount = 0 } = {}) {
  const group = buildGroup({
    name: 'Drivers',
    members: members.map((member) => buildMember(member)),
  });
  const api = createApiStub();
  api.on('GET /groups', buildPage([group]));
  api.on('PATCH /groups/:id', ({ body }) => ({ ...group, ...body }));
  api.on('DELETE /groups/:id');
  api.on('GET /groups/:id/scheduled-messages', { messageCount });
  api.on(UPDATE_MESSAGES_ROUTE, { updatedCount: messageCount, skipped: [] });
  jest.mocked(useLocalSearchParams).mockReturnValue({ id: group.id });
  return renderWithProviders(<EditGroupScreen />, { api });
}

async function saveWithoutDaniel() {
  await pressButton('Remove Daniel Kim');
  await pressButton('Save group');
}

function waitUntilClosed() {
  return waitFor(() => expect(router.back).toHaveBeenCalledTimes(1));
}

describe('a new group', () => {
  it('is created with its name and the picked contacts', async () => {
    jest.mocked(pickContacts).mockResolvedValue([AMARA, DANIEL]);
    const { api } = await renderNewGroup();

    await fillField('Group name', ' Drivers ');
    await pressButton('Add from contacts');
    await pressButton('Create group');
    await waitUntilClosed();

    expect(api.getRequests('POST /groups')).toMatchObject([
      { body: { name: 'Drivers', members: [AMARA, DANIEL] } },
    ]);
  });

  it('requires a name', async () => {
    await renderNewGroup();

    await pressButton('Create group');

    expect(await screen.findByText('Give the group a name.')).toBeOnTheScreen();
  });
});

describe('an existing group', () => {
  it('is saved without a removed member', async () => {
    const { api } = await renderExistingGroup();

    await saveWithoutDaniel();
    await waitUntilClosed();

    expect(api.getRequests('PATCH /groups/:id')[0]?.body.members).toEqual([AMARA]);
  });

  it('lists an unsaved member first, then the others by name', async () => {
    jest.mocked(pickContacts).mockResolvedValue([DANIEL, AMARA, LENA]);
    await renderExistingGroup({ members: [DANIEL, AMARA] });

    await pressButton('Add from contacts');

    expect(screen.root).toHaveTextContent(/Lena Vogel.*Amara Obi.*Daniel Kim/);
  });

  it('merges a typed number into the member who has it', async () => {
    await renderExistingGroup();

    await pressButton('Enter a number');
    await fillField('Phone number', '510.555.0148');
    await pressButton('Add number');

    expect(screen.getByText('2 people')).toBeOnTheScreen();
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      'That number is already in this group.',
    );
  });

  it('explains the limit instead of offering to add a 201st member', async () => {
    const members = Array.from({ length: 200 }, (_, index) => ({
      name: '',
      phoneE164: `+1212555${1000 + index}`,
    }));

    await renderExistingGroup({ members });

    expect(await screen.findByText('This group is full')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Add from contacts' })).toBeNull();
  });

  it('says before deletion that scheduled messages keep their recipients', async () => {
    await renderExistingGroup();

    await pressButton('Delete group');

    expect(screen.getByText(/already scheduled keep their recipients/)).toBeOnTheScreen();
  });

  it('is deleted after confirmation', async () => {
    const { api } = await renderExistingGroup();

    await pressButton('Delete group');
    await pressButton('Delete');
    await waitUntilClosed();

    expect(api.getRequests('DELETE /groups/:id')).toHaveLength(1);
  });
});

describe('a group with scheduled messages', () => {
  it('names who was added and removed in the offer to update them', async () => {
    jest.mocked(pickContacts).mockResolvedValue([AMARA, DANIEL]);
    await renderExistingGroup({ members: [LENA], messageCount: 3 });

    await pressButton('Add from contacts');
    await pressButton('Save group');

    expect(await screen.findByLabelText('Also update 3 scheduled messages?')).toHaveTextContent(
      /AddedAmara Obi and Daniel KimRemovedLena Vogel/,
    );
  });

  it('sends only the additions and removals when the offer is accepted', async () => {
    jest.mocked(pickContacts).mockResolvedValue([AMARA, LENA]);
    const { api } = await renderExistingGroup({ messageCount: 3 });
    await pressButton('Add from contacts');
    await pressButton('Save group');

    await pressButton('Update 3 messages');
    await waitUntilClosed();

    expect(api.getRequests(UPDATE_MESSAGES_ROUTE)).toMatchObject([
      { body: { added: [LENA], removedPhones: [DANIEL.phoneE164] } },
    ]);
  });

  it('updates no message when the offer is declined', async () => {
    const { api } = await renderExistingGroup({ messageCount: 3 });
    await saveWithoutDaniel();

    await pressButton('Don’t update');
    await waitUntilClosed();

    expect(api.getRequests(UPDATE_MESSAGES_ROUTE)).toEqual([]);
  });

  it('names a message that was skipped, with the reason', async () => {
    const { api } = await renderExistingGroup({ messageCount: 2 });
    const skipped = [
      { messageId: 'message-1', taskTitle: 'Timesheets', body: 'Due', reason: 'no_recipients' },
    ];
    api.on(UPDATE_MESSAGES_ROUTE, { updatedCount: 1, skipped });
    await saveWithoutDaniel();

    await pressButton('Update 2 messages');

    expect(await screen.findByLabelText('1 message left unchanged')).toHaveTextContent(
      /Timesheets.*no recipients left/,
    );
  });

  it('keeps the offer open with the error when the update fails', async () => {
    const { api } = await renderExistingGroup({ messageCount: 1 });
    api.on(UPDATE_MESSAGES_ROUTE, buildErrorReply(429, 'rate_limited'));
    await saveWithoutDaniel();

    await pressButton('Update 1 message');

    expect(await screen.findByRole('alert')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Update 1 message' })).toBeEnabled();
  });

  it('shows the error of an update that fails after the offer was dismissed', async () => {
    const { api } = await renderExistingGroup({ messageCount: 1 });
    api.on(
      UPDATE_MESSAGES_ROUTE,
      () =>
        new Promise((resolve) => setTimeout(resolve, 1000, buildErrorReply(429, 'rate_limited'))),
    );
    await saveWithoutDaniel();
    await pressButton('Update 1 message');
    await screen.findByRole('button', { name: 'Update 1 message', busy: true });

    await fireEventAsync(screen.getByLabelText(/Also update/), 'accessibilityEscape');

    expect(await screen.findByRole('alert')).toBeOnTheScreen();
  });

  it('says that they were not checked when their count cannot be read', async () => {
    const { api } = await renderExistingGroup();
    api.on('GET /groups/:id/scheduled-messages', buildErrorReply(429, 'rate_limited'));

    await saveWithoutDaniel();
    await waitUntilClosed();

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      expect.stringContaining('couldn’t check its scheduled messages'),
    );
  });

  it('makes no offer when only the name changed', async () => {
    await renderExistingGroup({ messageCount: 3 });

    await fillField('Group name', 'Van team');
    await pressButton('Save group');
    await waitUntilClosed();

    expect(screen.queryByText(/Also update/)).toBeNull();
  });

  it('says that they keep their recipients when it is saved offline', async () => {
    const { api } = await renderExistingGroup({ messageCount: 3 });
    await screen.findByDisplayValue('Drivers');
    api.setOffline(true);

    await saveWithoutDaniel();
    await waitUntilClosed();

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      'Saved offline. Scheduled messages keep their recipients.',
    );
  });
});
