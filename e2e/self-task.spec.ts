import { addHours } from 'date-fns';

import { PROFILE } from './support/account';
import { pickPreset, pickSendTime, startTapCounter } from './support/editor-actions';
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

test('a reminder takes a picked time and a repeat', async ({ page, clock, openHome }) => {
  await openHome();
  await page.getByRole('button', { name: 'Remind me' }).click();
  await page.getByRole('textbox', { name: 'Reminder' }).fill('Check the van');

  await pickSendTime(page, addHours(clock.startTime, 5));
  await page.getByRole('button', { name: /^Repeat/ }).click();
  await page.getByRole('radio', { name: /^Weekly/ }).click();
  await confirmSheet(page, 'Done');
  await confirmSheet(page, 'Text me at 3:00 PM');

  await expect(getMessageRow(page, 'Me')).toHaveAccessibleName(/3:00 PM, Scheduled, Weekly/);
});
