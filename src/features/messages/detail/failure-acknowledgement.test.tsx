import { screen, waitFor } from '@testing-library/react-native';
import { useIsFocused } from 'expo-router';

import { buildErrorReply, createApiStub } from '@/test/api-stub';
import { buildInstant, buildMessage, buildOccurrence, buildPage, DAY_MS } from '@/test/factories';
import { buildFailedDelivery, buildFailureList } from '@/test/failure-factories';
import { renderWithProviders } from '@/test/render';

import { MessageDetailScreen } from './message-detail-screen';

jest.mock('expo-router', () => ({
  ...jest.requireActual('@/test/router-mock'),
  useLocalSearchParams: () => ({ id: 'message-0' }),
}));
jest.useFakeTimers();

const ACKNOWLEDGE_ROUTE = 'POST /messages/:id/acknowledge-failures';
const FAILED_OCCURRENCE = buildOccurrence({ deliveries: [buildFailedDelivery()] });

beforeEach(() => {
  jest.mocked(useIsFocused).mockReturnValue(true);
});

function createFailureApi() {
  const api = createApiStub();
  api.on(
    'GET /messages/:id',
    buildMessage({ id: 'message-0', repeat: 'daily', latestOccurrence: FAILED_OCCURRENCE }),
  );
  api.on('GET /messages/:id/occurrences', buildPage([FAILED_OCCURRENCE]));
  api.on('GET /failures', buildFailureList({ occurrenceAt: FAILED_OCCURRENCE.occurrenceAt }));
  api.on(ACKNOWLEDGE_ROUTE, () => api.on('GET /failures', buildFailureList()));
  return api;
}

it('keeps a failure at the top of the screen after acknowledging it', async () => {
  const { api } = await renderWithProviders(<MessageDetailScreen />, { api: createFailureApi() });

  await waitFor(() => expect(api.getRequests('GET /failures')).toHaveLength(2));

  expect(api.getRequests(ACKNOWLEDGE_ROUTE)).toHaveLength(1);
  expect(await screen.findByRole('button', { name: /^1 text didn’t arrive/ })).toBeOnTheScreen();
});

it('loads and expands a failure that is on a later page', async () => {
  const api = createFailureApi();
  const firstPage = buildPage(
    [buildOccurrence({ occurrenceAt: buildInstant(DAY_MS) })],
    'cursor-1',
  );
  api.on('GET /messages/:id/occurrences', ({ query }) =>
    query.cursor ? buildPage([FAILED_OCCURRENCE]) : firstPage,
  );

  await renderWithProviders(<MessageDetailScreen />, { api });

  expect(await screen.findByLabelText(/^Noor Haddad, Failed/)).toBeOnTheScreen();
});

it('acknowledges nothing when the occurrences fail to load', async () => {
  const api = createFailureApi();
  api.on('GET /messages/:id/occurrences', buildErrorReply(429, 'rate_limited'));

  await renderWithProviders(<MessageDetailScreen />, { api });

  await screen.findByRole('button', { name: 'Retry' });
  expect(api.getRequests(ACKNOWLEDGE_ROUTE)).toEqual([]);
});

it('acknowledges nothing while another screen covers this one', async () => {
  jest.mocked(useIsFocused).mockReturnValue(false);

  const { api } = await renderWithProviders(<MessageDetailScreen />, { api: createFailureApi() });

  await screen.findByRole('button', { name: /^1 text didn’t arrive/ });
  expect(api.getRequests(ACKNOWLEDGE_ROUTE)).toEqual([]);
});
