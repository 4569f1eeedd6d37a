import { screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { createApiStub } from '@/test/api-stub';
import { buildFailureList } from '@/test/failure-factories';
import { renderWithProviders } from '@/test/render';
import { pressButton } from '@/test/user-actions';

import { FailuresScreen } from './failures-screen';

jest.mock('expo-router', () => jest.requireActual('@/test/router-mock'));

it('opens the message of a failure', async () => {
  const api = createApiStub();
  api.on('GET /failures', buildFailureList({}, { messageId: 'message-7', taskTitle: 'Stocktake' }));
  await renderWithProviders(<FailuresScreen />, { api });

  await pressButton(/^Stocktake, 1 text, to Noor Haddad/);

  expect(router.navigate).toHaveBeenCalledWith('/messages/message-7');
});

it('says when every failure has been seen', async () => {
  await renderWithProviders(<FailuresScreen />);

  expect(await screen.findByRole('heading', { name: 'You’re all caught up' })).toBeOnTheScreen();
});
