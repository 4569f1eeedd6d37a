import { fireEvent, fireEventAsync, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import type { Group } from '@/lib/api/types';
import { buildErrorReply, createApiStub } from '@/test/api-stub';
import { buildGroup, buildPage } from '@/test/factories';
import { renderWithProviders } from '@/test/render';
import { buildMutation } from '@/test/sync/factories';
import { renderWithQueue } from '@/test/sync/render-with-queue';

import { GroupsScreen } from './groups-screen';

jest.mock('expo-router', () => jest.requireActual('@/test/router-mock'));
jest.useFakeTimers();

function renderGroups(groups: Group[]) {
  const api = createApiStub();
  api.on('GET /groups', buildPage(groups));
  return renderWithProviders(<GroupsScreen />, { api });
}

it('offers to create the first group', async () => {
  await renderGroups([]);

  fireEvent.press(await screen.findByRole('button', { name: 'New group' }));

  expect(router.navigate).toHaveBeenCalledWith('/groups/new');
});

it.each([
  ['Drivers, 1 person', '/groups/group-1'],
  ['Message Drivers', '/messages/new?groupId=group-1'],
])('the button "%s" opens %s', async (name, expectedHref) => {
  await renderGroups([buildGroup({ id: 'group-1', name: 'Drivers' })]);

  fireEvent.press(await screen.findByRole('button', { name }));

  expect(router.navigate).toHaveBeenCalledWith(expectedHref);
});

it('has no Message button for a group without members', async () => {
  await renderGroups([buildGroup({ name: 'Drivers', members: [] })]);
  await screen.findByRole('button', { name: 'Drivers, No members yet' });

  expect(screen.queryByRole('button', { name: 'Message Drivers' })).toBeNull();
});

it('keeps the groups listed under the Offline banner', async () => {
  const { api } = await renderGroups([buildGroup({ name: 'Drivers' })]);
  await screen.findByText('Drivers');

  api.setOffline(true);

  expect(await screen.findByText('Offline')).toBeOnTheScreen();
  expect(screen.getByText('Drivers')).toBeOnTheScreen();
});

it('includes a pending change in the accessible name of a group', async () => {
  const input = { name: 'Drivers', members: [] };

  await renderWithQueue(<GroupsScreen />, [{ ...buildMutation(), resource: 'group', input }]);

  expect(await screen.findByRole('button', { name: /^Drivers/ })).toHaveAccessibleName(
    'Drivers, No members yet, Saved on this phone',
  );
});

it('offers a new group while offline with no cached list', async () => {
  const api = createApiStub();
  api.setOffline(true);

  await renderWithProviders(<GroupsScreen />, { api });
  await screen.findByText('Couldn’t load your groups');

  expect(screen.getByRole('button', { name: 'New group' })).toBeOnTheScreen();
});

it('retries a failed load', async () => {
  const api = createApiStub();
  api.on('GET /groups', buildErrorReply(400, 'malformed_request'));
  await renderWithProviders(<GroupsScreen />, { api });
  const retryButton = await screen.findByRole('button', { name: 'Retry' });

  api.on('GET /groups', buildPage([buildGroup({ name: 'Drivers' })]));
  await fireEventAsync.press(retryButton);

  expect(await screen.findByText('Drivers')).toBeOnTheScreen();
});
