import { buildErrorReply } from '@/test/api-stub';
import { buildMessage, buildMessageInput } from '@/test/factories';
import { createFakeServer } from '@/test/sync/fake-server';
import { advanceTime, launchApp, launchOfflineApp } from '@/test/sync/launch-app';

jest.useFakeTimers();

describe('useSignOut', () => {
  it('revokes the session', async () => {
    const server = createFakeServer();
    const app = await launchApp(server);

    await app.runAction(({ signOut }) => signOut());

    expect(server.listTokens()).toEqual([]);
    expect(app.state).toMatchObject({ isSignedIn: false, expiredSession: null });
  });

  it('removes the token, cache and queue while offline', async () => {
    const server = createFakeServer();
    server.setRecord('messages', buildMessage());
    const app = await launchOfflineApp(server);
    await app.runAction(({ createMessage }) => createMessage(buildMessageInput()));

    await app.runAction(({ signOut }) => signOut());
    await advanceTime(5000);

    const { storage, tokenStorage } = app.services;
    expect(tokenStorage.getToken()).toBeNull();
    expect(storage.getAllKeys().filter((key) => key.includes('user-sam'))).toEqual([]);
  });
});

describe('useSignIn', () => {
  it('stays signed out when the prompt is dismissed', async () => {
    const app = await launchApp(createFakeServer());
    await app.runAction(({ signOut }) => signOut());
    app.setGoogleAccount(null);

    const isSignedIn = await app.runAction(({ signIn }) => signIn());

    expect([isSignedIn, app.state.isSignedIn]).toEqual([false, false]);
  });
});

describe('useReauthenticate', () => {
  it('renews the grant and keeps the current session', async () => {
    const server = createFakeServer();
    const app = await launchApp(server);
    app.setGoogleAccount('user-sam');

    const isRenewed = await app.runAction(({ reauthenticate }) => reauthenticate());

    expect(isRenewed).toBe(true);
    expect(server.listTokens()).toEqual(['session-token']);
  });

  it('refuses another Google account and revokes its session', async () => {
    const server = createFakeServer();
    const app = await launchApp(server);
    app.setGoogleAccount('user-lena');

    const result = app.runAction(({ reauthenticate }) => reauthenticate());

    await expect(result).rejects.toMatchObject({ code: 'wrong_account' });
    expect(app.state.user.data!.id).toBe('user-sam');
    expect(server.listTokens()).toEqual(['session-token']);
  });
});

describe('useDeleteAccount', () => {
  it('signs out once the server has deleted the account', async () => {
    const server = createFakeServer();
    server.on('DELETE /me');
    const app = await launchApp(server);

    await app.runAction(({ deleteAccount }) => deleteAccount());

    expect(app.state).toMatchObject({ isSignedIn: false, expiredSession: null });
  });

  it('stays signed in when the server is unreachable', async () => {
    const app = await launchOfflineApp(createFakeServer());

    const result = app.runAction(({ deleteAccount }) => deleteAccount());

    await expect(result).rejects.toMatchObject({ code: 'offline' });
    expect(app.state.isSignedIn).toBe(true);
  });
});

it('keeps the session after reauth_required', async () => {
  const server = createFakeServer();
  server.on('GET /templates', buildErrorReply(401, 'reauth_required'));

  const app = await launchApp(server);

  expect(app.state.templates.error).toMatchObject({ code: 'reauth_required' });
  expect(app.state.isSignedIn).toBe(true);
});
