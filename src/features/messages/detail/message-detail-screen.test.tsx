import { screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import type { Message, Occurrence } from '@/lib/api/types';
import { buildErrorReply, createApiStub } from '@/test/api-stub';
import {
  buildDelivery,
  buildGroup,
  buildInstant,
  buildMessage,
  buildOccurrence,
  buildPage,
  buildRecipient,
  DAY_MS,
} from '@/test/factories';
import { buildFailedDelivery } from '@/test/failure-factories';
import { renderWithProviders } from '@/test/render';
import { pressButton } from '@/test/user-actions';

import { MessageDetailScreen } from './message-detail-screen';

jest.mock('expo-router', () => ({
  ...jest.requireActual('@/test/router-mock'),
  useLocalSearchParams: () => ({ id: 'message-0' }),
}));
jest.useFakeTimers({ now: new Date('2027-01-08T18:00Z') });

const FAILED_OCCURRENCE = buildOccurrence({ deliveries: [buildFailedDelivery()] });

function createDetailApi(overrides: Partial<Message> = {}, occurrences: Occurrence[] = []) {
  const api = createApiStub();
  const message = buildMessage({
    id: 'message-0',
    latestOccurrence: occurrences[0] ?? null,
    ...overrides,
  });
  api.on('GET /messages/:id', message);
  api.on('POST /messages/:id/:action', message);
  api.on('GET /messages/:id/occurrences', buildPage(occurrences));
  return api;
}

describe('content', () => {
  it('shows the next text as the first recipient will get it', async () => {
    await renderWithProviders(<MessageDetailScreen />, {
      api: createDetailApi({ body: 'Hi {first name}' }),
    });

    expect(await screen.findByText('Hi Daniel\n- Sam')).toBeOnTheScreen();
  });

  it('shows a sent text with the signature that it had then', async () => {
    const occurrence = buildOccurrence({
      deliveries: [buildDelivery({ text: 'Hello\n- Samantha' })],
    });

    await renderWithProviders(<MessageDetailScreen />, {
      api: createDetailApi({ state: 'sent' }, [occurrence]),
    });

    expect(await screen.findByText('Hello\n- Samantha')).toBeOnTheScreen();
  });

  it.each([
    ['To Drivers', 'group-0'],
    ['To 2 people', null],
  ])(
    'is titled "%s" when the second recipient’s sourceGroupId is %s',
    async (expectedTitle, sourceGroupId) => {
      const api = createDetailApi({
        recipients: [
          buildRecipient({ sourceGroupId: 'group-0' }),
          buildRecipient({ sourceGroupId }),
        ],
      });
      api.on('GET /groups', buildPage([buildGroup({ id: 'group-0', name: 'Drivers' })]));

      await renderWithProviders(<MessageDetailScreen />, { api });

      expect(await screen.findByRole('heading', { name: expectedTitle })).toBeOnTheScreen();
    },
  );

  it('shows the send time of a one-off that reached nobody', async () => {
    const api = createDetailApi({ state: 'failed', sendAt: '2027-01-05T16:30:00Z' }, [
      FAILED_OCCURRENCE,
    ]);

    await renderWithProviders(<MessageDetailScreen />, { api });

    expect(await screen.findByText('Tue, Jan 5 at 8:30 AM')).toBeOnTheScreen();
  });

  it.each<[string, Partial<Message>, string]>([
    ['a one-off', { sendAt: '2027-01-08T21:00:00Z' }, 'Sends in 3 hours'],
    [
      'a repeat',
      {
        repeat: 'daily',
        repeatUntil: '2027-03-01',
        nextOccurrences: [1, 2, 3].map((dayCount) => buildInstant(dayCount * DAY_MS)),
      },
      'Daily · then Jan 10 and Jan 11 · ends Mar 1',
    ],
    ['a cancelled message', { state: 'cancelled' }, 'Cancelled before anything was sent'],
    ['a task', { deadline: '2027-01-11' }, 'Due Mon, Jan 11'],
  ])('says what is next for %s', async (_description, overrides, expectedText) => {
    await renderWithProviders(<MessageDetailScreen />, { api: createDetailApi(overrides) });

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it.each([
    ['a deleted message', buildErrorReply(404, 'not_found')],
    ['a malformed id', buildErrorReply(400, 'validation_failed')],
  ])('has its own state for %s', async (_description, reply) => {
    const api = createApiStub();
    api.on('GET /messages/:id', reply);

    await renderWithProviders(<MessageDetailScreen />, { api });

    expect(await screen.findByRole('heading', { name: 'It’s no longer here' })).toBeOnTheScreen();
  });
});

describe('actions', () => {
  it.each<[string, Partial<Message>, string[]]>([
    [
      'scheduled repeat',
      { repeat: 'weekly' },
      ['Skip', 'Resend to 1 failed', 'Cancel message', 'Edit'],
    ],
    ['sending one-off', { state: 'sending' }, ['Resend to 1 failed', 'Cancel message']],
    ['failed one-off', { state: 'failed' }, ['Resend to 1 failed']],
    ['cancelled repeat', { state: 'cancelled', repeat: 'weekly' }, ['Duplicate']],
  ])(
    'offers only what applies to a %s with a failure',
    async (_description, overrides, expectedLabels) => {
      await renderWithProviders(<MessageDetailScreen />, {
        api: createDetailApi(overrides, [FAILED_OCCURRENCE]),
      });

      await screen.findByLabelText(/^Noor Haddad, Failed/);
      const labels = screen.getAllByRole('button').map((button) => button.props.accessibilityLabel);
      expect(labels).toEqual(['Back', 'More actions', ...expectedLabels]);
    },
  );

  it('does not cancel when the user keeps the message', async () => {
    const { api } = await renderWithProviders(<MessageDetailScreen />, { api: createDetailApi() });

    await pressButton('Cancel message');
    await pressButton('Keep it');

    expect(api.getRequests('POST /messages/:id/cancel')).toEqual([]);
  });

  it('warns that a message deleted offline will still send', async () => {
    const { api } = await renderWithProviders(<MessageDetailScreen />, { api: createDetailApi() });
    await pressButton('More actions');
    api.setOffline(true);

    await pressButton(/^Delete,/);
    await pressButton('Delete message');

    expect(await screen.findByText('Will still send unless you reconnect')).toBeOnTheScreen();
    expect(router.back).not.toHaveBeenCalled();
  });

  it('skips the occurrence that the sheet named, even if the repeat has advanced since', async () => {
    const sendAt = '2027-01-09T17:00:00.000Z';
    const { api } = await renderWithProviders(<MessageDetailScreen />, {
      api: createDetailApi({ repeat: 'daily', sendAt }),
    });
    await pressButton('Skip');
    api.on(
      'GET /messages/:id',
      buildMessage({ id: 'message-0', repeat: 'daily', sendAt: '2027-01-10T17:00:00.000Z' }),
    );
    await screen.findByText(/^Next: Sun, Jan 10/, {}, { timeout: 30_000 });

    await pressButton('Skip this one');

    await waitFor(() =>
      expect(api.getRequests('POST /messages/:id/skip')).toMatchObject([
        { body: { occurrenceAt: sendAt } },
      ]),
    );
  });

  it('says that skipping the last occurrence ends the repeat', async () => {
    const sendAt = buildInstant(DAY_MS);
    const api = createDetailApi({ repeat: 'daily', sendAt, nextOccurrences: [sendAt] });
    await renderWithProviders(<MessageDetailScreen />, { api });

    await pressButton('Skip');

    expect(screen.getByText(/It’s the last one, so the repeat ends\.$/)).toBeOnTheScreen();
  });

  it('resends a text that is known to have failed without asking', async () => {
    const api = createDetailApi({ state: 'failed' }, [FAILED_OCCURRENCE]);
    await renderWithProviders(<MessageDetailScreen />, { api });

    await pressButton('Resend to 1 failed');

    await waitFor(() => expect(api.getRequests('POST /messages/:id/resend')).toHaveLength(1));
  });

  it.each([
    ['outcome_unknown', /Noor Haddad may already have this text/],
    ['opted_out', /Noor Haddad replied STOP/],
  ] as const)('warns before it resends after %s', async (error, expectedWarning) => {
    const occurrence = buildOccurrence({ deliveries: [buildFailedDelivery({ error })] });
    const api = createDetailApi({ state: 'failed' }, [occurrence]);
    await renderWithProviders(<MessageDetailScreen />, { api });

    await pressButton('Resend to 1 failed');

    expect(await screen.findByText(expectedWarning)).toBeOnTheScreen();
    expect(api.getRequests('POST /messages/:id/resend')).toEqual([]);
  });
});
