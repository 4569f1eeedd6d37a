import { fireEventAsync, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { pickContacts } from '@/features/contacts/pick-contacts';
import { buildErrorReply, delayReply } from '@/test/api-stub';
import {
  AMARA,
  DANIEL,
  LENA,
  renderExistingGroup,
  saveWithoutDaniel,
  UPDATE_MESSAGES_ROUTE,
  waitUntilClosed,
} from '@/test/group-editor-actions';
import { fillField, pressButton } from '@/test/user-actions';

jest.mock('expo-router', () => jest.requireActual('@/test/router-mock'));
jest.mock('expo-router/react-navigation', () => jest.requireActual('@/test/router-mock'));
jest.mock('@/features/contacts/pick-contacts');
jest.useFakeTimers();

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
    api.on(UPDATE_MESSAGES_ROUTE, () => delayReply(buildErrorReply(429, 'rate_limited'), 1000));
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
      'Saved on this phone. Scheduled messages keep their recipients.',
    );
  });
});
