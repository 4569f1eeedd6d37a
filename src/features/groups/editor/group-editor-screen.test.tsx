import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { pickContacts } from '@/features/contacts/pick-contacts';
import { buildPage } from '@/test/factories';
import {
  AMARA,
  DANIEL,
  LENA,
  renderExistingGroup,
  renderNewGroup,
  saveWithoutDaniel,
  waitUntilClosed,
} from '@/test/group-editor-actions';
import { fillField, pressButton } from '@/test/user-actions';

jest.mock('expo-router', () => jest.requireActual('@/test/router-mock'));
jest.mock('expo-router/react-navigation', () => jest.requireActual('@/test/router-mock'));
jest.mock('@/features/contacts/pick-contacts');
jest.useFakeTimers();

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

  it('is renamed without overwriting its members', async () => {
    const { api } = await renderExistingGroup();

    await fillField('Group name', 'Van team');
    await pressButton('Save group');
    await waitUntilClosed();

    expect(api.getRequests('PATCH /groups/:id')[0]?.body).toEqual({
      name: 'Van team',
      updatedAt: expect.any(String),
    });
  });

  it('can be created again after another device deletes it', async () => {
    const { api } = await renderExistingGroup();
    await screen.findByDisplayValue('Drivers');
    api.setOffline(true);
    api.on('GET /groups', buildPage([]));

    api.setOffline(false);

    expect(await screen.findByText('This group was deleted')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Create group' })).toBeEnabled();
  });

  it('lists an unsaved member first, then the others by name', async () => {
    jest.mocked(pickContacts).mockResolvedValue([DANIEL, AMARA, LENA]);
    await renderExistingGroup({ members: [DANIEL, AMARA] });

    await pressButton('Add from contacts');

    expect(screen.root).toHaveTextContent(/Lena Vogel.*Amara Obi.*Daniel Kim/);
  });

  it('lists a nameless member last', async () => {
    await renderExistingGroup({ members: [{ ...AMARA, name: '' }, DANIEL] });

    await screen.findByText('Daniel Kim');

    expect(screen.root).toHaveTextContent(/Daniel Kim.*No name/);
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
