import { fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import type { FailureList, Message, MessageFilter } from '@/lib/api/types';
import { buildErrorReply, createApiStub } from '@/test/api-stub';
import {
  buildDelivery,
  buildGroup,
  buildMessage,
  buildOccurrence,
  buildPage,
  buildRecipient,
  buildUser,
} from '@/test/factories';
import { buildFailedDelivery, buildFailureList } from '@/test/failure-factories';
import { renderWithProviders } from '@/test/render';
import { fillField, pressButton } from '@/test/user-actions';

import { HomeScreen } from './home-screen';

jest.mock('expo-router', () => jest.requireActual('@/test/router-mock'));
jest.useFakeTimers({ now: new Date('2027-01-08T18:00Z') });

function createListApi(messages: Message[], filter: MessageFilter = 'upcoming') {
  const api = createApiStub();
  api.on('GET /messages', ({ query }) =>
    buildPage(query.filter === filter && !query.search ? messages : []),
  );
  return api;
}

async function searchMessages(search: string) {
  await pressButton('Search');
  await fillField('Search messages', search);
}

describe('rows', () => {
  it('groups messages by their day in the profile’s time zone', async () => {
    const sendTimes = [
      '2027-01-08T20:00Z',
      '2027-01-09T07:59Z',
      '2027-01-09T08:00Z',
      '2027-01-11T17:00Z',
    ];
    const api = createListApi(sendTimes.map((sendAt) => buildMessage({ sendAt })));

    await renderWithProviders(<HomeScreen />, { api });

    await screen.findByText('11:59 PM');
    const headings = screen.getAllByRole('heading').map((heading) => heading.props.children);
    expect(headings).toEqual(['Messages', 'Today', 'Tomorrow', 'Monday']);
  });

  it.each<[string, Partial<Message>, RegExp]>([
    [
      'the first recipient and a count',
      { recipients: [buildRecipient(), buildRecipient(), buildRecipient()] },
      /^Daniel Kim and 2 more,/,
    ],
    [
      'the user’s own number as Me',
      { recipients: [buildRecipient({ phoneE164: '+14155550132' })] },
      /^Me,/,
    ],
    [
      'the number of a nameless recipient',
      { recipients: [buildRecipient({ name: '' })] },
      /^\(415\) 555-0101,/,
    ],
    [
      'the body with its placeholders replaced',
      { body: 'Hi {first name},\nhello' },
      /Hi Daniel, hello$/,
    ],
    [
      'the repeat and the deadline',
      { repeat: 'weekly', deadline: '2027-01-10' },
      /Scheduled, Weekly, Due Jan 10/,
    ],
    [
      'the progress of a send',
      {
        state: 'sending',
        latestOccurrence: buildOccurrence({ deliveredCount: 7, queuedCount: 5 }),
      },
      /Sending, 7 of 12/,
    ],
  ])('shows %s', async (_description, overrides, expectedName) => {
    await renderWithProviders(<HomeScreen />, { api: createListApi([buildMessage(overrides)]) });

    expect(await screen.findByRole('button', { name: expectedName })).toBeOnTheScreen();
  });

  it('names the group that the recipients came from', async () => {
    const group = buildGroup({ name: 'Drivers' });
    const recipients = [buildRecipient({ sourceGroupId: group.id })];
    const api = createListApi([buildMessage({ recipients })]);
    api.on('GET /groups', buildPage([group]));

    await renderWithProviders(<HomeScreen />, { api });

    expect(await screen.findByRole('button', { name: /Scheduled, Drivers/ })).toBeOnTheScreen();
  });

  it('shows a running repeat’s latest outcome under Sent', async () => {
    const latestOccurrence = buildOccurrence({
      outcome: 'partial',
      deliveries: [buildDelivery(), buildFailedDelivery()],
    });
    const api = createListApi([buildMessage({ repeat: 'daily', latestOccurrence })], 'sent');
    await renderWithProviders(<HomeScreen />, { api });

    fireEvent.press(screen.getByRole('tab', { name: 'Sent' }));

    expect(await screen.findByRole('button', { name: /Partial, 1 of 2 failed/ })).toBeOnTheScreen();
  });

  it('loads the next page at the end of the list', async () => {
    const api = createApiStub();
    const firstPage = buildPage([buildMessage({ body: 'First page' })], 'cursor-1');
    api.on('GET /messages', ({ query }) =>
      query.cursor ? buildPage([buildMessage({ body: 'Second page' })]) : firstPage,
    );
    await renderWithProviders(<HomeScreen />, { api });

    fireEvent(await screen.findByText('First page'), 'endReached');

    expect(await screen.findByText('Second page')).toBeOnTheScreen();
  });

  it('names a time zone that differs from the device’s', async () => {
    const user = buildUser({ timeZone: 'Pacific/Chatham' });

    await renderWithProviders(<HomeScreen />, { api: createListApi([buildMessage()]), user });

    expect(await screen.findByText(/Chatham/)).toBeOnTheScreen();
  });
});

describe('without rows', () => {
  it.each([
    ['Upcoming', 'No messages scheduled'],
    ['Sent', 'Nothing sent yet'],
    ['Cancelled/Failed', 'Nothing cancelled or failed'],
  ])('shows the empty state of %s', async (tabName, expectedTitle) => {
    await renderWithProviders(<HomeScreen />);

    fireEvent.press(screen.getByRole('tab', { name: tabName }));

    expect(await screen.findByRole('heading', { name: expectedTitle })).toBeOnTheScreen();
  });

  it('says that a search has no matches', async () => {
    await renderWithProviders(<HomeScreen />, { api: createListApi([buildMessage()]) });

    await searchMessages('invoice');

    expect(
      await screen.findByRole('heading', { name: 'No matches in this tab' }),
    ).toBeOnTheScreen();
  });

  it('leads to the tab in which a search has matches', async () => {
    const api = createApiStub();
    api.on('GET /messages', ({ query }) =>
      buildPage(query.filter === 'sent' ? [buildMessage({ state: 'sent', body: 'Invoice' })] : []),
    );
    await renderWithProviders(<HomeScreen />, { api });
    await searchMessages('invoice');

    await pressButton('Show 1 in Sent');

    expect(await screen.findByRole('button', { name: /Sent, Invoice$/ })).toBeOnTheScreen();
  });

  it('loads the list on Retry after an error', async () => {
    const api = createApiStub();
    api.on('GET /messages', buildErrorReply(429, 'rate_limited'));
    await renderWithProviders(<HomeScreen />, { api });
    const retryButton = await screen.findByRole('button', { name: 'Retry' });
    api.on('GET /messages', buildPage([buildMessage()]));

    fireEvent.press(retryButton);

    expect(await screen.findByRole('button', { name: /^Daniel Kim/ })).toBeOnTheScreen();
  });
});

describe('failed deliveries banner', () => {
  async function renderWithFailures(failures: FailureList) {
    const api = createApiStub();
    api.on('GET /failures', failures);
    await renderWithProviders(<HomeScreen />, { api });
  }

  it.each([
    ['2 texts didn’t arrive', buildFailureList({}, {})],
    ['1 text may not have arrived', buildFailureList({ unconfirmedCount: 1 })],
    ['2 texts had a problem', buildFailureList({}, { unconfirmedCount: 1 })],
  ])('reads "%s"', async (expectedTitle, failures) => {
    await renderWithFailures(failures);

    expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
  });

  it.each([
    [
      'the message when one has failures',
      buildFailureList({ messageId: 'message-7' }),
      '/messages/message-7',
    ],
    ['the list when several have failures', buildFailureList({}, {}), '/failures'],
  ])('opens %s', async (_description, failures, expectedPath) => {
    await renderWithFailures(failures);

    fireEvent.press(await screen.findByRole('button', { name: /didn’t arrive/ }));

    expect(router.navigate).toHaveBeenCalledWith(expectedPath);
  });
});
