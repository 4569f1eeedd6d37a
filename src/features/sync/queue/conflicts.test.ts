import { buildInstant, buildMessage, DAY_MS, HOUR_MS } from '@/test/factories';
import { createFakeServer } from '@/test/sync/fake-server';
import { launchOfflineApp } from '@/test/sync/launch-app';

jest.useFakeTimers();

describe('when two devices edit one message', () => {
  it('keeps and reports an edit that lost to a newer one', async () => {
    const server = createFakeServer();
    const message = server.setRecord('messages', buildMessage());
    const app = await launchOfflineApp(server);
    await app.runAction(({ updateMessage }) => updateMessage({ id: message.id, body: 'Older' }));
    server.setRecord('messages', { ...message, body: 'Newer', updatedAt: buildInstant() });

    await app.setOffline(false);

    expect(server.listRecords('messages')).toMatchObject([{ body: 'Newer' }]);
    expect(app.state.messages.data).toMatchObject([
      { body: 'Older', pendingChange: { refusal: { code: 'stale_write' } } },
    ]);
  });

  it('applies the newer edit although it was made on an outdated copy', async () => {
    const server = createFakeServer();
    const message = server.setRecord('messages', buildMessage());
    const app = await launchOfflineApp(server);
    server.setRecord('messages', { ...message, body: 'Older', updatedAt: buildInstant(-1000) });
    await app.runAction(({ updateMessage }) => updateMessage({ id: message.id, body: 'Newer' }));

    await app.setOffline(false);

    expect(server.listRecords('messages')).toMatchObject([{ body: 'Newer' }]);
  });
});

describe.each([
  ['slow', DAY_MS],
  ['fast', -DAY_MS],
])('when the device clock is a day %s', (_direction, clockOffsetMs) => {
  it('applies an edit that is newer than that of another device', async () => {
    const server = createFakeServer({ clockOffsetMs });
    const message = buildMessage({ updatedAt: server.getInstant(-HOUR_MS) });
    server.setRecord('messages', message);
    const app = await launchOfflineApp(server);
    server.setRecord('messages', { ...message, updatedAt: server.getInstant(-1000) });
    await app.runAction(({ updateMessage }) => updateMessage({ id: message.id, body: 'Newer' }));

    await app.setOffline(false);

    expect(server.listRecords('messages')).toMatchObject([{ body: 'Newer' }]);
  });

  it('does not overwrite a newer edit of another device', async () => {
    const server = createFakeServer({ clockOffsetMs });
    const message = buildMessage({ updatedAt: server.getInstant(-HOUR_MS) });
    server.setRecord('messages', message);
    const app = await launchOfflineApp(server);
    await app.runAction(({ updateMessage }) => updateMessage({ id: message.id, body: 'Older' }));
    server.setRecord('messages', { ...message, body: 'Newer', updatedAt: server.getInstant() });

    await app.setOffline(false);

    expect(server.listRecords('messages')).toMatchObject([{ body: 'Newer' }]);
    expect(app.state.messages.data![0]!.pendingChange?.refusal?.code).toBe('stale_write');
  });
});
