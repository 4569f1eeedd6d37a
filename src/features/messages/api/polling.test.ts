import { focusManager } from '@tanstack/react-query';
import { act } from '@testing-library/react-native';

import { buildInstant, buildMessage, buildOccurrence, DAY_MS, HOUR_MS } from '@/test/factories';
import { createFakeServer, type FakeServer } from '@/test/sync/fake-server';
import { advanceTime, launchApp } from '@/test/sync/launch-app';

jest.useFakeTimers();

const IDLE_INTERVAL_MS = 15_000;

beforeEach(() => focusManager.setFocused(true));

function addHourlyMessages(server: FakeServer, length: number) {
  return Array.from({ length }, (_, index) =>
    server.setRecord(
      'messages',
      buildMessage({ sendAt: buildInstant((index + 1) * HOUR_MS), repeat: 'weekly' }),
    ),
  );
}

it.each([
  ['right', 0],
  ['a day slow', DAY_MS],
  ['a day fast', -DAY_MS],
])('shows a send within 2 seconds when the device clock is %s', async (_name, clockOffsetMs) => {
  const server = createFakeServer({ clockOffsetMs });
  const { id } = server.setRecord('messages', buildMessage({ sendAt: server.getInstant(5000) }));
  const app = await launchApp(server);
  await app.openView({ messageId: id });
  await advanceTime(5000);
  server.setRecord('messages', buildMessage({ id, state: 'sent' }));

  await advanceTime(2000);

  expect(app.state.messages.data).toEqual([]);
  expect(app.state.message.data!.state).toBe('sent');
});

it('shows a send within 2 seconds after the clock jumps to its time', async () => {
  const server = createFakeServer();
  const { id } = server.setRecord('messages', buildMessage({ sendAt: buildInstant(DAY_MS) }));
  const app = await launchApp(server);
  jest.setSystemTime(Date.now() + DAY_MS);
  server.setRecord('messages', buildMessage({ id, state: 'sent' }));

  await advanceTime(2000);

  expect(app.state.messages.data).toEqual([]);
});

it('shows a receipt that follows the send within 3 seconds', async () => {
  const server = createFakeServer();
  const { id } = server.setRecord('messages', buildMessage({ state: 'sending' }));
  const app = await launchApp(server);
  await app.openView({ messageId: id });
  const sentMessage = server.setRecord('messages', buildMessage({ id, state: 'sent' }));
  await advanceTime(2000);
  server.setRecord('messages', { ...sentMessage, latestOccurrence: buildOccurrence() });

  await advanceTime(3000);

  expect(app.state.message.data!.latestOccurrence?.deliveredCount).toBe(1);
});

it('reports an open message that was deleted on another device', async () => {
  const server = createFakeServer();
  const { id } = server.setRecord('messages', buildMessage());
  const app = await launchApp(server);
  await app.openView({ messageId: id });
  server.deleteRecord('messages', id);

  await advanceTime(IDLE_INTERVAL_MS);

  expect(app.state.message).toMatchObject({ data: undefined, error: { code: 'not_found' } });
});

it('keeps a message available offline after it has left Upcoming', async () => {
  const server = createFakeServer();
  const { id } = server.setRecord('messages', buildMessage());
  const app = await launchApp(server);
  server.setRecord('messages', buildMessage({ id, body: 'Van keys', state: 'sent' }));
  await advanceTime(IDLE_INTERVAL_MS);
  await app.setOffline(true);

  await app.openView({ search: 'van' });

  expect(app.state.messages.data).toMatchObject([{ id, state: 'sent' }]);
});

it('does not poll in the background', async () => {
  const server = createFakeServer();
  server.setRecord('messages', buildMessage({ state: 'sending' }));
  await launchApp(server);
  act(() => focusManager.setFocused(false));
  const requestCount = server.getRequests('GET .*').length;

  await advanceTime(4 * IDLE_INTERVAL_MS);

  expect(server.getRequests('GET .*')).toHaveLength(requestCount);
});

describe('with 5,000 messages loaded', () => {
  async function launchScrolledApp() {
    const server = createFakeServer();
    const messages = addHourlyMessages(server, 5000);
    const app = await launchApp(server);
    while (app.state.messages.hasNextPage) {
      app.state.messages.fetchNextPage();
      await advanceTime();
    }
    return { server, app, messages, rows: app.state.messages.data! };
  }

  it('requests one page per poll and keeps the same array', async () => {
    const { server, app, rows } = await launchScrolledApp();
    const requestCount = server.getRequests('GET /messages').length;

    await advanceTime(IDLE_INTERVAL_MS);

    expect(server.getRequests('GET /messages')).toHaveLength(requestCount + 1);
    expect(app.state.messages.data === rows).toBe(true);
  });

  it('keeps the identity of the other rows when the first is sent', async () => {
    const { server, app, messages, rows } = await launchScrolledApp();
    server.setRecord('messages', { ...messages[0]!, state: 'sent', nextRunAt: null });

    await advanceTime(IDLE_INTERVAL_MS);

    const sameRows = app.state.messages.data!.filter((row, index) => row === rows[index + 1]);
    expect([app.state.messages.data!.length, sameRows.length]).toEqual([4999, 4999]);
  });

  it('moves a repeat that has run to its index in a later page', async () => {
    const { server, app, messages } = await launchScrolledApp();
    const repeat = messages[0]!;
    server.deleteRecord('messages', repeat.id);
    server.setRecord('messages', { ...repeat, nextRunAt: buildInstant(169.5 * HOUR_MS) });

    await advanceTime(IDLE_INTERVAL_MS);

    expect(app.state.messages.data!.findIndex(({ id }) => id === repeat.id)).toBe(168);
  });

  it('requests two pages for pull to refresh', async () => {
    const { server, app } = await launchScrolledApp();
    const requestCount = server.getRequests('GET /messages').length;

    await app.runAction(() => app.state.messages.refetch());

    expect(server.getRequests('GET /messages')).toHaveLength(requestCount + 2);
  });
});
