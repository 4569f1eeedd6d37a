import { TZDate } from '@date-fns/tz';
import { addDays, getDaysInMonth, subDays } from 'date-fns';

import { PROFILE, TIME_ZONE } from './support/account';
import { openNewMessage, pickSendTime, saveMessage, writeMessage } from './support/editor-actions';
import { expect, test } from './support/fixtures';
import { confirmSheet, openMessage } from './support/message-actions';

/** A session expires after 90 idle days, so the clock moves in shorter steps. */
const CLOCK_STEP_DAYS = 60;

test('a monthly repeat on January 31 next runs on the last day of February', async ({
  page,
  account,
  clock,
  openHome,
  listSms,
}) => {
  const year = new TZDate(clock.startTime, TIME_ZONE).getFullYear() + 1;
  const sendAt = new Date(new TZDate(year, 0, 31, 9, 0, TIME_ZONE));
  const lastDayOfFebruary = getDaysInMonth(new Date(year, 1));
  for (
    let time = addDays(clock.startTime, 1);
    time < subDays(sendAt, 1);
    time = addDays(time, CLOCK_STEP_DAYS)
  ) {
    await clock.advanceTo(time);
    await account.get('/me');
  }
  await openHome();
  await openNewMessage(page);
  await page.getByRole('button', { name: 'Myself' }).click();
  await writeMessage(page, 'Send the invoices.');
  await pickSendTime(page, sendAt);
  await page.getByRole('button', { name: /^Repeat/ }).click();
  await page.getByRole('radio', { name: /^Monthly/ }).click();
  await confirmSheet(page, 'Done');
  await saveMessage(page);
  await openMessage(page, 'Me');

  await clock.advanceTo(sendAt);

  await expect(page.getByText(/^Next: /)).toContainText(`Feb ${lastDayOfFebruary}`);
  await expect.poll(() => listSms(PROFILE.phoneE164)).toHaveLength(1);
});
