import { screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { buildErrorReply } from '@/test/api-stub';
import { buildMutation } from '@/test/sync/factories';
import { renderWithQueue } from '@/test/sync/render-with-queue';
import { pressButton } from '@/test/user-actions';

import { SyncFailureBanner } from './sync-failure-banner';

jest.mock('expo-router', () => jest.requireActual('@/test/router-mock'));

const refusal = buildErrorReply(409, 'stale_write').body;

it('counts the refused changes and opens the first', async () => {
  await renderWithQueue(<SyncFailureBanner />, [
    buildMutation({ recordId: 'pending' }),
    buildMutation({ recordId: 'first', refusal }),
    buildMutation({ recordId: 'second', refusal }),
  ]);

  await pressButton(/^2 changes didn’t sync/);

  expect(router.push).toHaveBeenCalledWith('/messages/first');
});

it('ignores the refused changes of another resource', async () => {
  await renderWithQueue(<SyncFailureBanner resource="group" />, [buildMutation({ refusal })]);

  expect(screen.queryByRole('button')).toBeNull();
});
