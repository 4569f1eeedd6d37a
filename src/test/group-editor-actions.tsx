import { waitFor } from '@testing-library/react-native';
import { router, useLocalSearchParams } from 'expo-router';

import { EditGroupScreen, NewGroupScreen } from '@/features/groups/editor/group-editor-screen';

import { createApiStub } from './api-stub';
import { buildGroup, buildMember, buildPage } from './factories';
import { renderWithProviders } from './render';
import { pressButton } from './user-actions';

export const UPDATE_MESSAGES_ROUTE = 'POST /groups/:id/update-messages';
export const AMARA = { name: 'Amara Obi', phoneE164: '+14155550164' };
export const DANIEL = { name: 'Daniel Kim', phoneE164: '+15105550148' };
export const LENA = { name: 'Lena Vogel', phoneE164: '+14155550171' };

export function renderNewGroup() {
  const api = createApiStub();
  api.on('POST /groups', ({ body }) => buildGroup(body));
  return renderWithProviders(<NewGroupScreen />, { api });
}

export function renderExistingGroup({ members = [AMARA, DANIEL], messageCount = 0 } = {}) {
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

export async function saveWithoutDaniel() {
  await pressButton('Remove Daniel Kim');
  await pressButton('Save group');
}

export function waitUntilClosed() {
  return waitFor(() => expect(router.back).toHaveBeenCalledTimes(1));
}
