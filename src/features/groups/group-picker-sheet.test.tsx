import { fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import type { Group } from '@/lib/api/types';
import { createApiStub } from '@/test/api-stub';
import { buildGroup, buildPage } from '@/test/factories';
import { renderWithProviders } from '@/test/render';

import { GroupPickerSheet } from './group-picker-sheet';

jest.mock('expo-router', () => jest.requireActual('@/test/router-mock'));
jest.useFakeTimers();

async function renderSheet(groups: Group[]) {
  const handlers = { onSelect: jest.fn(), onClose: jest.fn() };
  const api = createApiStub();
  api.on('GET /groups', buildPage(groups));
  await renderWithProviders(<GroupPickerSheet isOpen {...handlers} />, { api });
  return handlers;
}

it('selects a group and closes', async () => {
  const group = buildGroup({ name: 'Drivers' });
  const { onSelect, onClose } = await renderSheet([group, buildGroup()]);

  fireEvent.press(await screen.findByRole('button', { name: 'Drivers, 1 person' }));

  expect(onSelect).toHaveBeenCalledWith(group);
  expect(onClose).toHaveBeenCalledTimes(1);
});

it('disables a group without members', async () => {
  await renderSheet([buildGroup({ name: 'Drivers', members: [] })]);

  expect(await screen.findByRole('button', { name: 'Drivers, No members yet' })).toBeDisabled();
});

it('searches a long list of groups', async () => {
  const shifts = Array.from({ length: 7 }, (_, index) => buildGroup({ name: `Shift ${index}` }));
  await renderSheet([buildGroup({ name: 'Café' }), ...shifts]);

  fireEvent.changeText(await screen.findByLabelText('Search groups'), 'cafe');

  expect(screen.getByRole('button', { name: /1 person/ })).toHaveAccessibleName('Café, 1 person');
});

it('offers to create a group when there is none', async () => {
  await renderSheet([]);

  fireEvent.press(await screen.findByRole('button', { name: 'New group' }));

  expect(router.navigate).toHaveBeenCalledWith('/groups/new');
});
