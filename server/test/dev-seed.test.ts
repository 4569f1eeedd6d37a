import { describe, expect, it } from 'vitest';
import { DEMO_ACCOUNT, seedDemoAccount } from '../dev/seed.js';
import { deliveries, deliveryStateEnum } from '../src/database/schema/deliveries.js';
import { messages, messageStateEnum } from '../src/database/schema/messages.js';
import { runWithUserLock } from '../src/database/user-lock.js';
import { DeliveriesService } from '../src/deliveries/deliveries.service.js';
import { FakeClock } from './fakes/fake-clock.js';
import { runSchedulerFor } from './support/run-scheduler.js';
import { createTestApp, type TestApp } from './support/test-app.js';

async function createSeededApp(currentTime?: string): Promise<TestApp> {
  const app = await createTestApp({ clock: new FakeClock(currentTime) });
  await seedDemoAccount(app.nestApp);
  return app;
}

function listMessageStates(app: TestApp) {
  return app.database
    .select({ userId: messages.userId, messageId: messages.id, state: messages.state })
    .from(messages)
    .orderBy(messages.id);
}

describe('seedDemoAccount', () => {
  it('creates a message in every state', async () => {
    const app = await createSeededApp();

    const rows = await listMessageStates(app);

    expect(new Set(rows.map(({ state }) => state))).toEqual(new Set(messageStateEnum.enumValues));
  });

  it('creates a delivery in every state', async () => {
    const app = await createSeededApp();

    const rows = await app.database.select().from(deliveries);

    expect(new Set(rows.map(({ state }) => state))).toEqual(new Set(deliveryStateEnum.enumValues));
  });

  it.each(['2027-01-31T23:59-08:00', '2027-02-01T00:00-08:00', '2027-03-14T03:00-07:00'])(
    'stores the states that the scheduler would compute when run at %s',
    async (currentTime) => {
      const app = await createSeededApp(currentTime);
      const seededStates = await listMessageStates(app);

      await runWithUserLock(app.database, DEMO_ACCOUNT.subject, (transaction) =>
        app.get(DeliveriesService).refreshDerivedState(transaction, seededStates),
      );

      expect(await listMessageStates(app)).toEqual(seededStates);
    },
  );

  it('adds nothing on a second run', async () => {
    const app = await createSeededApp();
    const seededStates = await listMessageStates(app);

    await seedDemoAccount(app.nestApp);

    expect(await listMessageStates(app)).toEqual(seededStates);
  });

  it('lets the scheduler finish the sending message', async () => {
    const app = await createSeededApp();

    await runSchedulerFor(app, 20 * 60_000);

    expect(app.smsSender.sentMessages).toHaveLength(5);
  });
});
