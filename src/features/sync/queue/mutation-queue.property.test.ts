import type { MessageSummary } from '@/lib/api/types';
import { buildErrorReply, delayReply, NETWORK_ERROR_REPLY } from '@/test/api-stub';
import { buildMessageInput } from '@/test/factories';
import { createFakeServer, type FakeServer } from '@/test/sync/fake-server';
import { advanceTime, type App, launchApp } from '@/test/sync/launch-app';

jest.useFakeTimers();

const SEEDS = Array.from({ length: 8 }, (_, index) => index + 1);
const STEP_COUNT = 50;

type Simulation = {
  server: FakeServer;
  app: App;
  /** The body that each message should be scheduled with, by task title. */
  expectedBodies: Map<string | null, string>;
};

type Step = (simulation: Simulation, text: string, row?: MessageSummary) => Promise<void> | void;

const createMessage: Step = async ({ app, expectedBodies }, text) => {
  expectedBodies.set(text, text);
  await app.startAction(({ createMessage }) =>
    createMessage(buildMessageInput({ taskTitle: text, body: text })),
  );
};

const editMessage: Step = async ({ app, expectedBodies }, text, row) => {
  if (row) {
    expectedBodies.set(row.taskTitle, text);
    await app.startAction(({ updateMessage }) => updateMessage({ id: row.id, body: text }));
  }
};

const createRemovalStep =
  (action: 'cancelMessage' | 'deleteMessage'): Step =>
  async ({ app, expectedBodies }, _text, row) => {
    if (row) {
      expectedBodies.delete(row.taskTitle);
      await app.startAction((actions) => actions[action](row.id));
    }
  };

const createFaultStep =
  (reply: object, delayMs: number): Step =>
  ({ server }) => {
    server.replaceNextReply(delayReply(reply, delayMs));
  };

const restartApp: Step = async (simulation) => {
  await simulation.app.terminate();
  simulation.app = await launchApp(simulation.server, simulation.app.services);
};

const renewSession: Step = async ({ server, app }) => {
  if (!server.isOffline()) {
    server.expireSessions();
    await app.runAction(() => app.state.messages.refetch());
    app.setGoogleAccount('user-sam');
    await app.runAction(({ signIn }) => signIn());
  }
};

const STEPS: Step[] = [
  createMessage,
  createMessage,
  createMessage,
  editMessage,
  editMessage,
  createRemovalStep('cancelMessage'),
  createRemovalStep('deleteMessage'),
  createFaultStep(NETWORK_ERROR_REPLY, 0),
  createFaultStep(NETWORK_ERROR_REPLY, 3000),
  createFaultStep(buildErrorReply(500, 'internal_error'), 0),
  restartApp,
  renewSession,
  ({ server, app }) => app.setOffline(!server.isOffline()),
  () => advanceTime(2000),
];

/** Returns a function that picks items with a seeded Lehmer generator. */
function createPicker(seed: number) {
  let state = seed * 7919;
  return <Item>(items: Item[]) => {
    state = (state * 48_271) % 2_147_483_647;
    return items[state % items.length];
  };
}

it.each(SEEDS)('schedules exactly what was saved despite random faults (seed %i)', async (seed) => {
  const pickItem = createPicker(seed);
  const server = createFakeServer();
  const expectedBodies = new Map<string | null, string>();
  const simulation = { server, app: await launchApp(server), expectedBodies };

  for (let index = 0; index < STEP_COUNT; index += 1) {
    const rows = simulation.app.state.messages.data ?? [];
    const row = pickItem(rows.filter(({ taskTitle }) => expectedBodies.has(taskTitle)));
    await pickItem(STEPS)!(simulation, `Text ${index}`, row);
    await advanceTime();
  }
  await simulation.app.setOffline(false);
  await advanceTime(60_000);

  const scheduled = server.listRecords('messages').filter(({ state }) => state === 'scheduled');
  expect(scheduled.map(({ body }) => body).sort()).toEqual([...expectedBodies.values()].sort());
});
