import { focusManager } from '@tanstack/react-query';
import { act } from '@testing-library/react-native';

import { buildErrorReply, delayReply } from '@/test/api-stub';
import { buildGroup, buildMessage, buildMessageInput } from '@/test/factories';
import { createFakeServer } from '@/test/sync/fake-server';
import { advanceTime, launchApp, launchOfflineApp } from '@/test/sync/launch-app';
import storedQueueV1 from '@/test/sync/stored-queue-v1.json';

jest.useFakeTimers();

it('lists a message saved online without fetching the list again', async () => {
  const server = createFakeServer();
  const app = await launchApp(server);
  const listRequestCount = server.getRequests('GET /messages').length;

  const result = await app.runAction(({ createMessage }) => createMessage(buildMessageInput()));

  expect(result.status).toBe('synced');
  expect(app.state.messages.data).toMatchObject([{ id: result.id }]);
  expect(server.getRequests('GET /messages')).toHaveLength(listRequestCount);
});

it('does not show a write as pending while its form waits for the reply', async () => {
  const server = createFakeServer();
  const { id } = server.setRecord('messages', buildMessage());
  const app = await launchApp(server);
  server.replaceNextReply(new Promise(() => undefined));

  await app.startAction(({ cancelMessage }) => cancelMessage(id));
  await advanceTime();

  expect(app.state.messages.data![0]!.pendingChange).toBeUndefined();
});

it('keeps a saved message listed when an older list response arrives after it', async () => {
  const server = createFakeServer();
  const app = await launchApp(server);
  const emptyPage = { items: [], nextCursor: null };
  const listMessages = jest.fn().mockImplementation(() => ({
    ...emptyPage,
    items: server.listRecords('messages'),
  }));
  listMessages.mockReturnValueOnce(delayReply(emptyPage, 500));
  server.on('GET /messages', listMessages);
  void app.state.messages.refetch();
  await advanceTime();

  await app.runAction(({ createMessage }) => createMessage(buildMessageInput()));
  await advanceTime(600);

  expect(app.state.messages.data).toHaveLength(1);
});

it.each([
  [408, 'malformed_request'],
  [429, 'rate_limited'],
  [500, 'internal_error'],
] as const)('retries status %i without limit', async (statusCode, code) => {
  const server = createFakeServer();
  const app = await launchApp(server);
  for (let index = 0; index < 12; index += 1) {
    server.replaceNextReply(buildErrorReply(statusCode, code));
  }

  await app.runAction(({ createMessage }) => createMessage(buildMessageInput()));
  await advanceTime(300_000);

  expect(server.getRequests('POST /messages')).toHaveLength(13);
  expect(app.state.pendingChangeCount).toBe(0);
});

it('retries at once when the app returns to the foreground', async () => {
  const server = createFakeServer();
  const app = await launchApp(server);
  act(() => focusManager.setFocused(false));
  server.replaceNextReply(buildErrorReply(500, 'internal_error'));
  await app.runAction(({ createMessage }) => createMessage(buildMessageInput()));

  act(() => focusManager.setFocused(true));
  await advanceTime();

  expect(app.state.pendingChangeCount).toBe(0);
});

it('sends other records while many keep failing', async () => {
  const server = createFakeServer();
  server.on('POST /templates', buildErrorReply(500, 'internal_error'));
  const app = await launchOfflineApp(server);
  for (let index = 0; index < 10; index += 1) {
    await app.runAction(({ createTemplate }) => createTemplate({ title: `${index}`, body: 'Hi' }));
  }
  await app.runAction(({ createMessage }) => createMessage(buildMessageInput()));

  await app.setOffline(false);

  expect(server.listRecords('messages')).toHaveLength(1);
  expect(app.state.pendingChangeCount).toBe(10);
});

it('treats deleting a record that is already gone as success', async () => {
  const server = createFakeServer();
  const { id } = server.setRecord('groups', buildGroup());
  const app = await launchApp(server);
  server.deleteRecord('groups', id);

  const result = await app.runAction(({ deleteGroup }) => deleteGroup(id));

  expect(result.status).toBe('synced');
  expect(app.state.groups.data).toEqual([]);
});

it('replays 500 queued writes in order, with one request each', async () => {
  const server = createFakeServer();
  const app = await launchOfflineApp(server);
  const bodies = Array.from({ length: 500 }, (_, index) => `Message ${index}`);
  await app.runAction(({ createMessage }) =>
    Promise.all(bodies.map((body) => createMessage(buildMessageInput({ body })))),
  );
  const readCount = server.getRequests('GET .*').length;

  await app.setOffline(false);

  expect(server.getRequests('POST /messages').map(({ body }) => body.body)).toEqual(bodies);
  expect(server.getRequests('GET .*').length - readCount).toBeLessThan(20);
  expect(app.state.pendingChangeCount).toBe(0);
});

it('opens and replays a queue stored in format version 1', async () => {
  const server = createFakeServer();
  const updatedAt = '2025-01-06T08:00:00.000Z';
  server.setRecord('messages', buildMessage({ id: 'message-1', updatedAt }));
  const { services, terminate } = await launchApp(server);
  await terminate();
  services.storage.set('account:user-sam:queue', JSON.stringify(storedQueueV1));

  const app = await launchApp(server, services);

  expect(server.listRecords('groups')).toMatchObject([{ id: 'group-1', name: 'Drivers' }]);
  expect(server.listRecords('messages')).toMatchObject([
    { id: 'message-1', state: 'cancelled' },
    { id: 'message-2', body: 'Renew the van insurance.' },
  ]);
  expect(app.state.templates.data).toMatchObject([
    { title: 'Timesheets', body: 'Due at 5.', pendingChange: { refusal: { code: 'stale_write' } } },
  ]);
});
