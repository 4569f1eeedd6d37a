import { describe, expect, it, onTestFinished } from 'vitest';
import { DeliverySenderService } from '../../src/scheduler/delivery-sender.service.js';
import { LENA, TOMAS } from '../factories/people.js';
import { runScheduler, runTicksUntil } from '../support/run-scheduler.js';
import {
  createDueMessage,
  createOtherUserMessage,
  listAttemptedNumbers,
  SEND_DELAY_MS,
  startProcess,
} from './sending-scenario.js';

const SEND_CONCURRENCY = 2;
const WAITING_RECIPIENT = { name: 'Priya', phoneE164: '+14155550190' };

/** After one fast send, fills every send slot and claims `WAITING_RECIPIENT` ahead. */
async function claimDeliveryAhead() {
  const scenario = await createDueMessage({ recipients: [LENA, WAITING_RECIPIENT] });
  const worker = await startProcess(scenario.app, { sendConcurrency: SEND_CONCURRENCY });
  const sender = worker.get(DeliverySenderService);
  const waitForClaimCount = (expectedCount: number) =>
    runTicksUntil(worker, () => sender.getActiveSends().size === expectedCount);
  await runScheduler(worker);

  const finishSends = worker.smsSender.delaySendsTo(TOMAS.phoneE164);
  onTestFinished(finishSends);
  await createOtherUserMessage(worker);
  await createOtherUserMessage(worker);
  await waitForClaimCount(SEND_CONCURRENCY);

  worker.clock.advanceBy(SEND_DELAY_MS);
  await waitForClaimCount(SEND_CONCURRENCY + 1);
  return { ...scenario, worker, finishSends };
}

describe('a delivery that is claimed ahead', () => {
  it('is not sent while every send slot is in use', async () => {
    const { worker } = await claimDeliveryAhead();

    expect(listAttemptedNumbers(worker)).not.toContain(WAITING_RECIPIENT.phoneE164);
  });

  it('is sent when a slot becomes free', async () => {
    const { worker, finishSends } = await claimDeliveryAhead();

    finishSends();
    await runScheduler(worker);

    expect(listAttemptedNumbers(worker)).toContain(WAITING_RECIPIENT.phoneE164);
  });

  it('uses one attempt when a long wait makes it be claimed again', async () => {
    const { worker, finishSends, listDeliveries } = await claimDeliveryAhead();
    worker.clock.advanceBy(1000);

    finishSends();
    await runScheduler(worker);

    expect(await listDeliveries()).toMatchObject([
      { state: 'sent' },
      { state: 'sent', attemptCount: 1 },
    ]);
  });

  it('is not sent when its message is cancelled during a long wait', async () => {
    const { worker, finishSends, api, path } = await claimDeliveryAhead();
    worker.clock.advanceBy(1000);
    await api.post(`${path}/cancel`).expect(200);

    finishSends();
    await runScheduler(worker);

    expect(listAttemptedNumbers(worker)).not.toContain(WAITING_RECIPIENT.phoneE164);
  });
});
