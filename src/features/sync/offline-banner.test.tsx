import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { act, screen } from '@testing-library/react-native';

import { createApiStub, NETWORK_ERROR_REPLY } from '@/test/api-stub';
import { renderWithProviders } from '@/test/render';
import { buildMutation } from '@/test/sync/factories';
import { advanceTime } from '@/test/sync/launch-app';
import { renderWithQueue } from '@/test/sync/render-with-queue';

import { OfflineBanner } from './offline-banner';

jest.useFakeTimers();

it('appears when the device loses its connection', async () => {
  await renderWithProviders(<OfflineBanner />);
  await advanceTime();
  const [notifyListener] = jest.mocked(NetInfo.addEventListener).mock.lastCall!;

  act(() => notifyListener({ isConnected: false } as NetInfoState));

  expect(screen.getByText('Offline')).toBeVisible();
});

it('appears when the device is connected but the API is unreachable', async () => {
  const api = createApiStub();
  api.on('GET .*', NETWORK_ERROR_REPLY);

  await renderWithProviders(<OfflineBanner />, { api });
  await advanceTime(10_000);

  expect(screen.getByText('Offline')).toBeVisible();
});

it('clears by itself once the API answers again', async () => {
  const api = createApiStub();
  api.on('GET .*', NETWORK_ERROR_REPLY);
  await renderWithProviders(<OfflineBanner />, { api });
  await advanceTime();
  api.on('GET .*', { items: [], nextCursor: null });

  await advanceTime(3000);

  expect(screen.queryByText('Offline')).toBeNull();
});

it('counts the changes that are waiting', async () => {
  await renderWithQueue(<OfflineBanner />, [buildMutation()]);

  expect(screen.getByText('1 change will sync when you reconnect.')).toBeVisible();
});

it('turns off the reachability check of NetInfo, which calls a third-party host', async () => {
  await renderWithProviders(<OfflineBanner />);
  await advanceTime();

  const [configuration] = jest.mocked(NetInfo.configure).mock.lastCall!;
  expect(configuration.reachabilityShouldRun?.()).toBe(false);
});
