import { runSchedulerFor } from '../support/run-scheduler.js';
import type { TestApp } from '../support/test-app.js';
import { createSignedInUser, type SignedInUser } from './user.js';

/** The id of one message, one group and one template of each populated account. */
export const RECORD_ID = '00000000-0000-4000-8000-000000000001';
/** Every name, title and body of a populated account. */
export const PRIVATE_TEXT = 'Confidential';

const RECIPIENT = { name: PRIVATE_TEXT, phoneE164: '+14155550177' };
const DAY_MS = 24 * 60 * 60 * 1000;

/**
 * Creates a user with a backup and two each of groups, templates and daily repeats. Each repeat has
 * two failed occurrences, so this advances the clock by two days.
 */
export async function createPopulatedAccount(app: TestApp): Promise<SignedInUser> {
  const account = await createSignedInUser(app);
  const { api } = account;
  const sendAt = new Date(app.clock.getCurrentTime().getTime() + DAY_MS / 2);
  for (const id of [RECORD_ID, undefined]) {
    await api
      .post('/groups')
      .send({ id, name: PRIVATE_TEXT, members: [RECIPIENT] })
      .expect(201);
    await api.post('/templates').send({ id, title: PRIVATE_TEXT, body: PRIVATE_TEXT }).expect(201);
    await api
      .post('/messages')
      .send({ id, body: PRIVATE_TEXT, sendAt, repeat: 'daily', recipients: [RECIPIENT] })
      .expect(201);
  }
  app.smsSender.failSendsTo(RECIPIENT.phoneE164, 'outcome_unknown');
  await runSchedulerFor(app, 2 * DAY_MS);
  app.smsSender.acceptSendsTo(RECIPIENT.phoneE164);
  await api.post('/backup').expect(200);
  return account;
}
