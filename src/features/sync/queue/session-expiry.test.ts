import { delayReply, NETWORK_ERROR_REPLY } from '@/test/api-stub';
import { buildMessage, buildMessageInput } from '@/test/factories';
import { createFakeServer } from '@/test/sync/fake-server';
import { advanceTime, launchApp, launchOfflineApp } from '@/test/sync/launch-app';

jest.useFakeTimers();

it('keeps a queued write when a reply to an earlier session arrives late', async () => {
  const server = createFakeServer();
  const app = await launchApp(server);
  server.replaceNextReply(delayReply(NETWORK_ERROR_REPLY, 5000));
  await app.startAction(({ createMessage }) => createMessage(buildMessageInput({ body: 'First' })));
  await advanceTime();
  server.expireSessions();
  await app.runAction(() => app.state.messages.refetch());
  app.setGoogleAccount('user-sam');
  await app.runAction(({ signIn }) => signIn());
  await app.setOffline(true);
  await app.runAction(({ createMessage }) => createMessage(buildMessageInput({ body: 'Second' })));

  await advanceTime(5000);
  await app.terminate();
  server.setOffline(false);
  await launchApp(server, app.services);

  expect(server.listRecords('messages')).toMatchObject([{ body: 'First' }, { body: 'Second' }]);
});

describe('when the session expires with a write queued', () => {
  async function launchExpiredApp() {
    const server = createFakeServer();
    server.setRecord('messages', buildMessage());
    const app = await launchOfflineApp(server);
    await app.runAction(({ createMessage }) => createMessage(buildMessageInput()));
    await advanceTime(2000);
    server.expireSessions();
    await app.setOffline(false);
    return { server, app };
  }

  it('signs out and reports the waiting write', async () => {
    const { app } = await launchExpiredApp();

    expect(app.state.isSignedIn).toBe(false);
    expect(app.state.expiredSession).toEqual({ email: 'sam@example.com', pendingChangeCount: 1 });
  });

  it('sends the write after the same account signs in', async () => {
    const { server, app } = await launchExpiredApp();
    app.setGoogleAccount('user-sam');

    await app.runAction(({ signIn }) => signIn());

    expect(server.listRecords('messages')).toHaveLength(2);
    expect(app.state.pendingChangeCount).toBe(0);
  });

  it('neither sends nor shows anything to another account that signs in', async () => {
    const { server, app } = await launchExpiredApp();
    app.setGoogleAccount('user-lena');

    await app.runAction(({ signIn }) => signIn());

    expect(server.listRecords('messages', 'user-lena')).toEqual([]);
    expect(app.state.messages.data).toEqual([]);
    expect(app.state.pendingChangeCount).toBe(0);
  });

  it('still sends the write when its account returns after another one', async () => {
    const { server, app } = await launchExpiredApp();
    app.setGoogleAccount('user-lena');
    await app.runAction(({ signIn }) => signIn());
    await app.runAction(({ signOut }) => signOut());
    app.setGoogleAccount('user-sam');

    await app.runAction(({ signIn }) => signIn());

    expect(server.listRecords('messages')).toHaveLength(2);
  });
});
