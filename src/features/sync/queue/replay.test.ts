import { act } from '@testing-library/react-native';

import { buildMessage, buildMessageInput } from '@/test/factories';
import { createFakeServer } from '@/test/sync/fake-server';
import { advanceTime, type App, launchApp, launchOfflineApp } from '@/test/sync/launch-app';

jest.useFakeTimers();

describe('when the app is killed', () => {
  it('sends the queued writes after the restart', async () => {
    const server = createFakeServer();
    const app = await launchOfflineApp(server);
    const { id } = await app.runAction(({ createMessage }) => createMessage(buildMessageInput()));
    await app.terminate();
    server.setOffline(false);

    const restartedApp = await launchApp(server, app.services);

    expect(server.listRecords('messages')).toMatchObject([{ id }]);
    expect(restartedApp.state.messages.data).toMatchObject([{ id }]);
    expect(restartedApp.state.pendingChangeCount).toBe(0);
  });

  it('repeats a write that was in flight without scheduling it twice', async () => {
    const server = createFakeServer();
    const app = await launchApp(server);
    server.replaceNextReply(new Promise(() => undefined));
    await app.startAction(({ createMessage }) => createMessage(buildMessageInput()));
    await advanceTime();
    await app.terminate();

    const restartedApp = await launchApp(server, app.services);

    expect(server.getRequests('POST /messages')).toHaveLength(2);
    expect(server.listRecords('messages')).toHaveLength(1);
    expect(restartedApp.state.pendingChangeCount).toBe(0);
  });
});

describe('when the server applied a create but its reply was lost', () => {
  it('schedules the message once', async () => {
    const server = createFakeServer();
    const app = await launchApp(server);
    server.replaceNextReply();

    const result = await app.runAction(({ createMessage }) => createMessage(buildMessageInput()));
    await advanceTime(5000);

    expect(result.status).toBe('queued');
    expect(server.listRecords('messages')).toHaveLength(1);
    expect(app.state.messages.data).toHaveLength(1);
    expect(app.state.pendingChangeCount).toBe(0);
  });

  it('sends a later cancel to the server', async () => {
    const server = createFakeServer();
    const app = await launchApp(server);
    server.replaceNextReply();
    const { id } = await app.runAction(({ createMessage }) => createMessage(buildMessageInput()));

    const result = await app.runAction(({ cancelMessage }) => cancelMessage(id));
    await advanceTime(5000);

    expect(result.status).toBe('queued');
    expect(server.listRecords('messages')).toMatchObject([{ id, state: 'cancelled' }]);
  });
});

describe('when a create, an edit and a cancel are queued for one message', () => {
  it('sends nothing if the create was never attempted', async () => {
    const server = createFakeServer();
    const app = await launchOfflineApp(server);
    const { id } = await app.runAction(({ createMessage }) => createMessage(buildMessageInput()));
    await app.runAction(({ updateMessage }) => updateMessage({ id, body: 'Edited' }));

    const result = await app.runAction(({ cancelMessage }) => cancelMessage(id));
    await app.setOffline(false);

    expect(result.status).toBe('discarded');
    expect(server.getRequests('(POST|PATCH) /messages.*')).toEqual([]);
    expect(app.state.messages.data).toEqual([]);
  });

  it('sends all three in order if the create was attempted', async () => {
    const server = createFakeServer();
    const app = await launchApp(server);
    server.replaceNextReply();
    const input = buildMessageInput({ body: 'Created' });
    const { id } = await app.runAction(({ createMessage }) => createMessage(input));
    await app.runAction(({ updateMessage }) => updateMessage({ id, body: 'Edited' }));
    await app.runAction(({ cancelMessage }) => cancelMessage(id));

    await app.setOffline(false);

    const replayed = server.getRequests('(POST|PATCH) /messages.*').slice(1);
    expect(replayed.map(({ body }) => body.body)).toEqual(['Created', 'Edited', undefined]);
    expect(server.listRecords('messages')).toMatchObject([{ body: 'Edited', state: 'cancelled' }]);
  });
});

describe('when a queued delete is undone', () => {
  async function undoDelete(app: App, id: string) {
    await app.runAction(({ deleteMessage }) => deleteMessage(id));
    act(() => app.state.queue.discardMutation(app.state.messages.data![0]!.pendingChange!.id));
  }

  it('still sends the edit that preceded it', async () => {
    const server = createFakeServer();
    const { id } = server.setRecord('messages', buildMessage());
    const app = await launchOfflineApp(server);
    await app.runAction(({ updateMessage }) => updateMessage({ id, body: 'Edited' }));

    await undoDelete(app, id);
    await app.setOffline(false);

    expect(server.listRecords('messages')).toMatchObject([{ body: 'Edited' }]);
  });

  it('still sends the cancel that preceded it', async () => {
    const server = createFakeServer();
    const { id } = server.setRecord('messages', buildMessage());
    const app = await launchOfflineApp(server);
    await app.runAction(({ cancelMessage }) => cancelMessage(id));

    await undoDelete(app, id);
    await app.setOffline(false);

    expect(server.listRecords('messages')).toMatchObject([{ state: 'cancelled' }]);
  });
});

it('schedules a message once when it is saved again after a storage error', async () => {
  const server = createFakeServer();
  const app = await launchApp(server);
  const setValue = jest.spyOn(app.services.storage, 'set').mockImplementation(() => {
    throw new Error('Failed to set value');
  });
  const saveMessage = () =>
    app.runAction(({ createMessage }) => createMessage(buildMessageInput()));
  await expect(saveMessage()).rejects.toThrow('Failed to set value');
  setValue.mockRestore();

  await saveMessage();

  expect(server.listRecords('messages')).toHaveLength(1);
});

it('syncs a group made offline and a message made offline from it', async () => {
  const server = createFakeServer();
  const app = await launchOfflineApp(server);
  const member = { name: 'Lena Vogel', phoneE164: '+14155550171' };
  await app.runAction(({ createGroup }) => createGroup({ name: 'Drivers', members: [member] }));
  const groupId = app.state.groups.data![0]!.id;
  const recipients = [{ ...member, sourceGroupId: groupId }];
  await app.runAction(({ createMessage }) => createMessage(buildMessageInput({ recipients })));

  await app.setOffline(false);

  expect(server.listRecords('groups')).toMatchObject([{ id: groupId, members: [member] }]);
  expect(server.listRecords('messages')).toMatchObject([{ recipients }]);
});
