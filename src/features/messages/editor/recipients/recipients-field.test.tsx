import { fireEventAsync, screen } from '@testing-library/react-native';

import type { Group } from '@/lib/api/types';
import { renderEditor } from '@/test/editor-actions';
import { buildGroup, buildMember, buildPage, buildRecentContact } from '@/test/factories';
import { fillField, pressButton } from '@/test/user-actions';

import { NewMessageScreen } from '../new-message-screen';

jest.mock('expo-router', () => jest.requireActual('@/test/router-mock'));
jest.mock('expo-router/react-navigation', () => jest.requireActual('@/test/router-mock'));

function buildMembers(length: number, firstIndex = 0) {
  return Array.from({ length }, (_, offset) => {
    const index = firstIndex + offset;
    return buildMember({ name: `Person ${index}`, phoneE164: `+1415555${1000 + index}` });
  });
}

function renderWithFirstGroup(...groups: [Group, ...Group[]]) {
  return renderEditor(<NewMessageScreen />, {
    params: { groupId: groups[0].id },
    routes: { 'GET /groups': buildPage(groups) },
  });
}

it('adds a recent person with one tap', async () => {
  const recents = [buildRecentContact({ name: 'Priya Shah' })];
  await renderEditor(<NewMessageScreen />, { routes: { 'GET /recents': buildPage(recents) } });

  await fireEventAsync.press(await screen.findByRole('checkbox', { name: 'Priya Shah' }));

  expect(screen.getByRole('button', { name: 'Remove Priya Shah' })).toBeVisible();
});

it('merges one number that is typed in two formats', async () => {
  await renderEditor(<NewMessageScreen />);

  for (const number of ['415.555.0171', '+1 (415) 555-0171']) {
    await pressButton('Type a number');
    await fillField('Phone number', number);
    await pressButton('Add number');
  }

  expect(screen.getAllByRole('button', { name: 'Remove (415) 555-0171' })).toHaveLength(1);
});

it('removes one member of a group from the message', async () => {
  await renderWithFirstGroup(buildGroup({ name: 'Drivers', members: buildMembers(3) }));

  await pressButton('Drivers, 3 people');
  await pressButton('Remove Person 1');
  await pressButton('Done');

  expect(screen.getByRole('button', { name: 'Drivers, 2 people' })).toBeVisible();
});

it('counts a member of two groups once', async () => {
  await renderWithFirstGroup(
    buildGroup({ members: buildMembers(3) }),
    buildGroup({ name: 'Drivers', members: buildMembers(3, 2) }),
  );

  await pressButton('Add group');
  await pressButton('Drivers, 3 people');

  expect(screen.getByText('5 people, 5 seconds apart')).toBeVisible();
});

it('explains the recipient limit as soon as a group exceeds it', async () => {
  await renderWithFirstGroup(
    buildGroup({ members: buildMembers(200) }),
    buildGroup({ name: 'Drivers', members: buildMembers(3, 200) }),
  );

  await pressButton('Add group');
  await pressButton('Drivers, 3 people');

  expect(screen.getByRole('alert')).toHaveTextContent(/this one has 203\. Remove 3 people/);
});
