import { describe, expect, it } from 'vitest';
import { buildPeople, LENA, NOOR } from '../factories/people.js';
import { runScheduler, runSchedulerFor } from '../support/run-scheduler.js';
import {
  createDueMessage,
  createOtherUserMessage,
  HOUR_MS,
  listAttemptedNumbers,
  listAttemptOffsets,
  MINUTE_MS,
  runBeforeSendAt,
  startProcess,
  startSend,
} from './sending-scenario.js';

describe('sending a due message', () => {
  it('sends nothing before sendAt', async () => {
    const { app } = await createDueMessage();
    app.clock.advanceBy(-1);

    await runScheduler(app);

    expect(app.smsSender.attempts).toEqual([]);
  });

  it('sends each recipient their own signed text', async () => {
    const { app } = await createDueMessage({ body: 'Hi {first name}', recipients: [LENA, NOOR] });

    await runSchedulerFor(app, MINUTE_MS);

    expect(app.smsSender.sentMessages).toMatchObject([
      { to: LENA.phoneE164, body: 'Hi Lena\n- Dana Reyes' },
      { to: NOOR.phoneE164, body: 'Hi Noor\n- Dana Reyes' },
    ]);
  });

  it('sends SQL and array syntax as typed', async () => {
    const body = `NULL, "a" \\ {b,c} '); -- $1 😀`;
    const { app } = await createDueMessage({ body });

    await runScheduler(app);

    expect(app.smsSender.sentMessages).toMatchObject([{ body: `${body}\n- Dana Reyes` }]);
  });

  it('is sending while a recipient waits', async () => {
    const { app, getState } = await createDueMessage({ recipients: [LENA, NOOR] });

    await runScheduler(app);

    expect(await getState()).toBe('sending');
  });

  it('ends as sent, with updatedAt unchanged', async () => {
    const { app, message, getMessage } = await createDueMessage();

    await runScheduler(app);

    expect(await getMessage(message.id)).toMatchObject({
      state: 'sent',
      nextRunAt: null,
      updatedAt: message.updatedAt,
    });
  });
});

describe('sendDelaySec', () => {
  it('separates the sentAt times of a group', async () => {
    const { app, listDeliveries } = await createDueMessage({ recipients: buildPeople(3) });

    await runSchedulerFor(app, MINUTE_MS);

    expect(await listDeliveries()).toMatchObject([
      { sentAt: '2027-01-15T09:00:00.000Z' },
      { sentAt: '2027-01-15T09:00:10.000Z' },
      { sentAt: '2027-01-15T09:00:20.000Z' },
    ]);
  });

  it('holds across two messages that are due together', async () => {
    const { app, createMessage } = await createDueMessage({ recipients: buildPeople(3) });
    await runBeforeSendAt(app, () => createMessage({ recipients: buildPeople(3) }));

    await runSchedulerFor(app, HOUR_MS);

    expect(listAttemptOffsets(app)).toEqual([0, 10, 20, 30, 40, 50]);
  });

  it('is measured from the end of a slow send', async () => {
    const { app } = await createDueMessage({ recipients: [LENA, NOOR] });
    const finishSend = await startSend(app, LENA.phoneE164);

    await runSchedulerFor(await startProcess(app), 25_000);
    await finishSend();
    await runSchedulerFor(app, HOUR_MS);

    expect(listAttemptOffsets(app)).toEqual([0, 35]);
  });

  it('holds between another text and a retry', async () => {
    const { app, createMessage } = await createDueMessage();
    await createMessage({ recipients: [NOOR], sendAt: '2027-01-15T09:04:57Z' });
    app.smsSender.failSendsTo(LENA.phoneE164);

    await runSchedulerFor(app, 6 * MINUTE_MS);

    expect(listAttemptOffsets(app)).toEqual([0, 297, 307]);
  });

  it('holds after a message is deleted during its send', async () => {
    const { app, api, path, createMessage } = await createDueMessage();
    const finishSend = await startSend(app, LENA.phoneE164);
    await runBeforeSendAt(app, () => createMessage({ recipients: [NOOR] }));

    await api.delete(path).expect(204);
    await finishSend();
    await runSchedulerFor(app, HOUR_MS);

    expect(listAttemptOffsets(app)).toEqual([0, 10]);
  });

  it('interleaves a short message with a long one', async () => {
    const { app, createMessage } = await createDueMessage({ recipients: buildPeople(200) });
    await runBeforeSendAt(app, () => createMessage({ sendAt: '2027-01-15T09:00:15Z' }));

    await runSchedulerFor(app, MINUTE_MS);

    expect(listAttemptedNumbers(app).indexOf(LENA.phoneE164)).toBe(2);
  });

  it('does not apply between users', async () => {
    const { app } = await createDueMessage();
    await createOtherUserMessage(app);

    await runScheduler(app);

    expect(listAttemptOffsets(app)).toEqual([0, 0]);
  });
});
