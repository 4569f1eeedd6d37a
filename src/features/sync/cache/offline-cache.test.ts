import {
  buildGroup,
  buildMessage,
  buildMessageInput,
  buildPage,
  buildRecentContact,
  buildRecipient,
  buildTemplate,
  DAY_MS,
} from '@/test/factories';
import { createFakeServer, type FakeServer } from '@/test/sync/fake-server';
import { advanceTime, type App, launchApp, launchOfflineApp } from '@/test/sync/launch-app';

jest.useFakeTimers();

const CACHE_WRITE_DELAY_MS = 2000;

async function restartOffline(server: FakeServer, app: App) {
  await advanceTime(CACHE_WRITE_DELAY_MS);
  await app.terminate();
  server.setOffline(true);
  jest.setSystemTime(Date.now() + 7 * DAY_MS);
  return launchApp(server, app.services);
}

it('starts offline a week later, signed in and with its cached data', async () => {
  const server = createFakeServer();
  const message = server.setRecord('messages', buildMessage());
  const group = server.setRecord('groups', buildGroup());
  const template = server.setRecord('templates', buildTemplate());
  const recentContact = buildRecentContact();
  server.on('GET /recents', buildPage([recentContact]));

  const app = await restartOffline(server, await launchApp(server));

  expect(app.state).toMatchObject({
    isSignedIn: true,
    isOnline: false,
    user: { data: { displayName: 'Sam' }, error: null },
    messages: { data: [{ id: message.id }], error: null },
    groups: { data: [group] },
    templates: { data: [template] },
    recents: { data: [recentContact] },
  });
});

it('keeps the cache through a run in which every refresh failed', async () => {
  const server = createFakeServer();
  const { id } = server.setRecord('messages', buildMessage());
  const offlineApp = await restartOffline(server, await launchApp(server));

  const app = await restartOffline(server, offlineApp);

  expect(app.state.messages.data).toMatchObject([{ id }]);
});

it.each([1, 3])('opens a never opened message with %i recipients offline', async (length) => {
  const server = createFakeServer();
  const recipients = Array.from({ length }, () => buildRecipient());
  const message = server.setRecord('messages', buildMessage({ recipients }));
  const app = await restartOffline(server, await launchApp(server));

  await app.openView({ messageId: message.id });

  expect(app.state.message.data).toEqual(message);
});

it('limits the stored cache to 3 million characters and keeps the lists', async () => {
  const server = createFakeServer();
  const recipients = Array.from({ length: 200 }, () => buildRecipient());
  for (let index = 0; index < 200; index += 1) {
    server.setRecord('messages', buildMessage({ recipients }));
  }

  const app = await restartOffline(server, await launchApp(server));

  const { length } = app.services.storage.getString('account:user-sam:cache')!;
  expect(length).toBeGreaterThan(2_900_000);
  expect(length).toBeLessThan(3_001_000);
  expect(app.state.messages.data).toHaveLength(200);
});

it('searches templates offline, ignoring case and accents', async () => {
  const server = createFakeServer();
  server.setRecord('templates', buildTemplate());
  const expected = server.setRecord('templates', buildTemplate({ title: 'Café', body: 'Rota' }));
  const app = await launchOfflineApp(server);

  await app.openView({ search: 'rota CAFE' });

  expect(app.state.templates.data).toEqual([expected]);
});

it('searches cached and pending messages offline', async () => {
  const server = createFakeServer();
  server.setRecord('messages', buildMessage({ body: 'Timesheets' }));
  server.setRecord('messages', buildMessage({ body: 'Van keys', state: 'sent' }));
  const app = await launchOfflineApp(server);
  await app.runAction(({ createMessage }) => createMessage(buildMessageInput({ body: 'Van tax' })));

  await app.openView({ search: 'van' });

  expect(app.state.messages.data!.map(({ body }) => body)).toEqual(['Van tax', 'Van keys']);
});

it('puts the chosen recipient of a pending message first in recents', async () => {
  const server = createFakeServer();
  server.on('GET /recents', buildPage([buildRecentContact({ name: 'Priya' })]));
  const app = await launchOfflineApp(server);
  const recipients = [
    { name: 'Sam', phoneE164: '+14155550132' },
    { name: 'Lena', phoneE164: '+14155550171', sourceGroupId: 'group-1' },
    { name: 'Daniel', phoneE164: '+14155550101' },
  ];

  await app.runAction(({ createMessage }) => createMessage(buildMessageInput({ recipients })));

  expect(app.state.recents.data!.map(({ name }) => name)).toEqual(['Daniel', 'Priya']);
});

it('fails a profile change offline instead of queueing it', async () => {
  const app = await launchOfflineApp(createFakeServer());

  const result = app.runAction(({ updateProfile }) => updateProfile({ sendDelaySec: 10 }));

  await expect(result).rejects.toMatchObject({ code: 'offline' });
});

it('fails a resend offline instead of queueing it', async () => {
  const app = await launchOfflineApp(createFakeServer());

  const result = app.runAction(({ resendMessage }) => resendMessage('message-1'));

  await expect(result).rejects.toMatchObject({ code: 'offline' });
});
