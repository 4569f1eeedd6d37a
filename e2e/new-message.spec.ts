import type { Page } from '@playwright/test';
import { addMinutes } from 'date-fns';

import { PROFILE } from './support/account';
import { signIn } from './support/actions';
import { CONTACTS, selectContacts } from './support/contacts-actions';
import {
  addTypedNumber,
  getMessageField,
  getRecentChips,
  openNewMessage,
  pickPreset,
  pickSendTime,
  saveMessage,
  startTapCounter,
  writeMessage,
} from './support/editor-actions';
import { expect, test } from './support/fixtures';
import { getMessageRow, openMessage } from './support/message-actions';

const { daniel, lena } = CONTACTS;

async function typeDanielsNumber(page: Page) {
  await addTypedNumber(page, { name: daniel.name, number: '(510) 555-0148' });
}

async function pickDanielFromContacts(page: Page) {
  await page.getByRole('button', { name: 'Add from contacts' }).click();
  await selectContacts(page, [daniel.name]);
}

for (const { source, addRecipient } of [
  { source: 'a typed number', addRecipient: typeDanielsNumber },
  { source: 'a picked contact', addRecipient: pickDanielFromContacts },
]) {
  test(`a new user's first message to ${source} is scheduled and then delivered`, async ({
    page,
    newAccount,
    clock,
    listSms,
  }) => {
    const sendAt = addMinutes(clock.startTime, 5);
    await page.goto('/');
    await signIn(page, newAccount.email);
    await page.getByLabel('Your name').fill(PROFILE.displayName);
    await page.getByLabel('Your mobile number').fill(PROFILE.phoneE164);
    await page.getByRole('button', { name: 'Continue', exact: true }).click();
    await expect(page.getByText('No messages scheduled')).toBeVisible();

    await openNewMessage(page);
    await writeMessage(page, 'Hi {first name}, the report is due.');
    await addRecipient(page);
    await pickSendTime(page, sendAt);
    await saveMessage(page);
    await expect(getMessageRow(page, daniel.name)).toContainText('Scheduled');
    await openMessage(page, daniel.name);
    await clock.advanceTo(sendAt);

    await expect(page.getByLabel(`${daniel.name}, Delivered`)).toBeVisible();
    await expect(page.getByText('Sent', { exact: true }).filter({ visible: true })).toBeVisible();
    expect(await listSms(daniel.phoneE164)).toMatchObject([
      { body: 'Hi Daniel, the report is due.\n- Sam' },
    ]);
  });
}

test('the contact of the latest message is first in the Recent strip', async ({
  page,
  account,
  clock,
  openHome,
}) => {
  await account.post('/messages', {
    recipients: [lena],
    body: 'Earlier message',
    sendAt: addMinutes(clock.startTime, 30),
  });
  await openHome();
  await openNewMessage(page);
  await pickDanielFromContacts(page);
  await writeMessage(page, 'The report is due.');
  await pickPreset(page, 'In 1 hour');
  await saveMessage(page);

  await openNewMessage(page);

  await expect(getRecentChips(page)).toHaveText(['Daniel', 'Lena']);
});

test('scheduling to a recent person takes four taps from Home', async ({
  page,
  account,
  clock,
  openHome,
}) => {
  await account.post('/messages', {
    recipients: [lena],
    body: 'Earlier message',
    sendAt: addMinutes(clock.startTime, 30),
  });
  await openHome();
  const getTapCount = await startTapCounter(page);

  await openNewMessage(page);
  await getRecentChips(page).first().click();
  await writeMessage(page, 'Bring the keys.');
  await pickPreset(page, 'Tomorrow 9 AM');
  await saveMessage(page);

  await expect(getMessageRow(page, lena.name).last()).toHaveAccessibleName(
    /9:00 AM, Scheduled, Bring the keys/,
  );
  expect(await getTapCount()).toBe(4);
});

test('a double tap on Schedule creates one message', async ({ page, account, openHome }) => {
  await openHome();
  await openNewMessage(page);
  await page.getByRole('button', { name: 'Myself' }).click();
  await writeMessage(page, 'Lock up.');
  await pickPreset(page, 'In 1 hour');

  await page.getByRole('button', { name: /^Schedule for/ }).dblclick();

  await expect(getMessageRow(page, 'Me')).toContainText('Scheduled');
  expect((await account.get('/messages')).items).toHaveLength(1);
});

test('closing a changed message asks first and can keep the text', async ({ page, openHome }) => {
  await openHome();
  await openNewMessage(page);
  await writeMessage(page, 'Half a thought');

  await page.getByRole('button', { name: 'Close' }).click();
  await page.getByRole('button', { name: 'Keep editing' }).click();

  await expect(getMessageField(page)).toHaveValue('Half a thought');
});

test('an error below a long text is scrolled into view', async ({ page, openHome }) => {
  await openHome();
  await openNewMessage(page);
  await writeMessage(page, 'A line of text\n'.repeat(50));
  await page.getByRole('button', { name: 'Myself' }).click();

  await page.getByRole('button', { name: 'Schedule', exact: true }).click();

  await expect(page.getByText('Pick when to send it.')).toBeInViewport();
});

test('a preset is scheduled in the time zone of the profile, not of the device', async ({
  page,
  account,
  openHome,
}) => {
  await account.patch('/me', { timeZone: 'Asia/Kolkata' });
  await openHome();
  await openNewMessage(page);
  await writeMessage(page, 'Call the supplier');
  await page.getByRole('button', { name: 'Myself' }).click();

  await pickPreset(page, 'Tomorrow 9 AM');
  await saveMessage(page);

  await expect(page.getByRole('button', { name: /9:00 AM.*Call the supplier/ })).toBeVisible();
  expect((await account.get('/messages')).items).toMatchObject([
    { sendAt: expect.stringContaining('T03:30:00') },
  ]);
});
