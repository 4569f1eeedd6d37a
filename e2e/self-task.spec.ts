import { addHours } from 'date-fns';

import { PROFILE } from './support/account';
import { pickPreset, startTapCounter } from './support/editor-actions';
import { expect, test } from './support/fixtures';
import { confirmSheet, getMessageRow } from './support/message-actions';

test("three taps from Home schedule a reminder to the user's own number", async ({
  page,
  clock,
  openHome,
  listSms,
}) => {
  await openHome();
  const getTapCount = await startTapCounter(page);

  await page.getByRole('button', { name: 'Remind me' }).click();
  await expect(page.getByRole('textbox', { name: 'Reminder' })).toBeFocused();
  await page.keyboard.type('Call the accountant');
  await pickPreset(page, '6 PM');
  await confirmSheet(page, 'Text me at 6:00 PM');
  await expect(getMessageRow(page, 'Me')).toContainText('Scheduled');
  await clock.advanceTo(addHours(clock.startTime, 8));

  expect(await getTapCount()).toBe(3);
  await expect
    .poll(() => listSms(PROFILE.phoneE164))
    .toMatchObject([{ body: 'Call the accountant' }]);
});
