import { fireEventAsync, screen } from '@testing-library/react-native';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import type { User } from '@/lib/api/types';

import { createApiStub, type StubHandler } from './api-stub';
import { buildMessage, buildTemplate } from './factories';
import { renderWithProviders } from './render';
import { fillField, pressButton } from './user-actions';

/** A Friday, at 10:00 in the user's time zone. */
const CURRENT_TIME = new Date('2027-01-08T10:00-08:00');

beforeEach(() => jest.useFakeTimers({ now: CURRENT_TIME }));
afterEach(() => jest.useRealTimers());

export type EditorOptions = {
  params?: Record<string, string>;
  routes?: Record<string, StubHandler>;
  user?: User;
};

/** Renders `element` at CURRENT_TIME against an API that accepts new messages and templates. */
export async function renderEditor(
  element: ReactElement,
  { params = {}, routes = {}, user }: EditorOptions = {},
) {
  const api = createApiStub();
  api.on('POST /messages', ({ body }) => buildMessage({ id: String(body.id) }));
  api.on('POST /templates', ({ body }) => buildTemplate(body));
  for (const [route, handler] of Object.entries(routes)) {
    api.on(route, handler);
  }
  jest.mocked(useLocalSearchParams).mockReturnValue(params);

  await renderWithProviders(element, { api, user });
  return api;
}

export async function selectOption(name: string | RegExp) {
  await fireEventAsync.press(await screen.findByRole('radio', { name }));
}

export async function pickSendTime(instant: string) {
  await pressButton(/^Send, /);
  await fillField('Send time', instant);
}

export async function fillValidMessage() {
  await pressButton('Myself');
  await fillField('Message', 'Lock up at six.');
  await selectOption('Tomorrow 9 AM');
}
