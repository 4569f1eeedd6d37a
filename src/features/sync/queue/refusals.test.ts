import { buildErrorReply } from '@/test/api-stub';
import {
  buildInstant,
  buildMessage,
  buildMessageInput,
  buildTemplate,
  HOUR_MS,
} from '@/test/factories';
import { createFakeServer } from '@/test/sync/fake-server';
import { launchApp, launchOfflineApp } from '@/test/sync/launch-app';

jest.useFakeTimers();

it('returns an online refusal to the form and queues nothing', async () => {
  const app = await launchApp(createFakeServer());
  const input = buildMessageInput({ sendAt: buildInstant(-HOUR_MS) });

  const result = app.runAction(({ createMessage }) => createMessage(input));

  await expect(result).rejects.toMatchObject({ code: 'validation_failed' });
  expect(app.state.pendingChangeCount).toBe(0);
});

describe('a queued message whose time has passed', () => {
  async function launchAppWithRefusedMessage() {
    const server = createFakeServer();
    const app = await launchOfflineApp(server);
    const input = buildMessageInput({ sendAt: buildInstant(HOUR_MS), taskTitle: 'Report' });
    const { id } = await app.runAction(({ createMessage }) => createMessage(input));
    jest.setSystemTime(Date.now() + 2 * HOUR_MS);
    await app.setOffline(false);
    await app.openView({ messageId: id });
    return { server, app, input, id };
  }

  it('keeps its input with the reason', async () => {
    const { app, input } = await launchAppWithRefusedMessage();

    expect(app.state.message.data).toMatchObject({
      ...input,
      pendingChange: { refusal: { fieldErrors: [{ code: 'send_at_passed' }] } },
    });
  });

  it('is scheduled with everything else once it has a new time', async () => {
    const { server, app, input, id } = await launchAppWithRefusedMessage();
    const sendAt = buildInstant(HOUR_MS);

    await app.runAction(({ updateMessage }) => updateMessage({ id, sendAt }));

    expect(server.listRecords('messages')).toMatchObject([{ ...input, id, sendAt }]);
    expect(app.state.message.data!.pendingChange).toBeUndefined();
  });

  it('is still kept when its fix is refused too', async () => {
    const { app, id } = await launchAppWithRefusedMessage();

    const result = app.runAction(({ updateMessage }) => updateMessage({ id, body: 'Edited' }));

    await expect(result).rejects.toMatchObject({ code: 'validation_failed' });
    expect(app.state.message.data).toMatchObject({ taskTitle: 'Report', body: 'Edited' });
  });
});

it('creates a record again when its edit is saved after a deletion elsewhere', async () => {
  const server = createFakeServer();
  const { id } = server.setRecord('templates', buildTemplate({ title: 'Timesheets' }));
  const app = await launchOfflineApp(server);
  await app.runAction(({ updateTemplate }) => updateTemplate({ id, body: 'Edited' }));
  server.deleteRecord('templates', id);
  await app.setOffline(false);

  await app.runAction(({ updateTemplate }) => updateTemplate({ id }));

  expect(server.listRecords('templates')).toMatchObject([{ title: 'Timesheets', body: 'Edited' }]);
});

it('shows a message as sent, with the reason, when its cancel came too late', async () => {
  const server = createFakeServer();
  const { id } = server.setRecord('messages', buildMessage());
  const app = await launchOfflineApp(server);
  await app.runAction(({ cancelMessage }) => cancelMessage(id));
  server.setRecord('messages', buildMessage({ id, state: 'sent' }));

  await app.setOffline(false);
  await app.openView({ messageId: id });

  expect(app.state.messages.data).toEqual([]);
  expect(app.state.message.data).toMatchObject({
    state: 'sent',
    pendingChange: { refusal: { code: 'message_not_cancellable' } },
  });
});

it('does not send a refused write again on the next reconnect', async () => {
  const server = createFakeServer();
  server.on('POST /messages', buildErrorReply(409, 'profile_incomplete'));
  const app = await launchOfflineApp(server);
  await app.runAction(({ createMessage }) => createMessage(buildMessageInput()));
  await app.setOffline(false);

  await app.setOffline(true);
  await app.setOffline(false);

  expect(server.getRequests('POST /messages')).toHaveLength(1);
  expect(app.state.pendingChangeCount).toBe(1);
});
