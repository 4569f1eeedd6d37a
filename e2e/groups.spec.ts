import type { Page } from '@playwright/test';
import { addHours, addMinutes } from 'date-fns';

import type { Account } from './support/account';
import { CONTACTS, selectContacts } from './support/contacts-actions';
import { pickSendTime, saveMessage, writeMessage } from './support/editor-actions';
import { expect, test } from './support/fixtures';

const { aiden, daniel, lena, priya } = CONTACTS;
const MEMBERS = [aiden, daniel, lena];

/** Creates the group Drivers and a message to `recipients` from it. Returns the message's path. */
async function scheduleToGroup(account: Account, sendAt: Date, recipients = MEMBERS) {
  const group = await account.post('/groups', { name: 'Drivers', members: MEMBERS });
  const message = await account.post('/messages', {
    body: 'The van is due for its service.',
    sendAt,
    recipients: recipients.map((person) => ({ ...person, sourceGroupId: group.id })),
  });
  return `/messages/${String(message.id)}`;
}

async function removeDanielFromGroup(page: Page) {
  await page.getByRole('tab', { name: 'Groups' }).click();
  await page.getByRole('button', { name: 'Drivers, 3 people' }).click();
  await page.getByRole('button', { name: 'Remove Daniel Kim' }).click();
}

test('texts to a group made from contacts go out at least the delay apart', async ({
  page,
  account,
  clock,
  openHome,
}) => {
  const sendAt = addMinutes(clock.startTime, 10);
  await openHome();
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name: /^Increase delay/i }).click({ clickCount: 5 });
  await expect.poll(() => account.get('/me')).toMatchObject({ sendDelaySec: 10 });
  await page.getByRole('tab', { name: 'Groups' }).click();
  await page.getByRole('button', { name: 'New group' }).click();
  await page.getByRole('textbox', { name: 'Group name' }).fill('Drivers');
  await page.getByRole('button', { name: 'Add from contacts' }).click();
  await selectContacts(page, [aiden.name, daniel.name, lena.name]);
  await page.getByRole('button', { name: 'Create group' }).click();

  await page.getByRole('button', { name: 'Message Drivers' }).click();
  await writeMessage(page, 'Stocktake starts at 2.');
  await pickSendTime(page, sendAt);
  await saveMessage(page);
  await clock.advanceTo(sendAt);

  const { items: messages } = await account.get('/messages');
  const messagePath = `/messages/${String(messages[0].id)}`;
  await expect
    .poll(() => account.get(messagePath), { timeout: 40_000 })
    .toMatchObject({ state: 'sent' });
  const { items: occurrences } = await account.get(`${messagePath}/occurrences`);
  const [first, second, third] = occurrences[0].deliveries;
  expect(occurrences[0].deliveries).toMatchObject(MEMBERS);
  expect(Date.parse(second.sentAt) - Date.parse(first.sentAt)).toBeGreaterThanOrEqual(10_000);
  expect(Date.parse(third.sentAt) - Date.parse(second.sentAt)).toBeGreaterThanOrEqual(10_000);
});

test('a scheduled message keeps its recipients when a member is removed', async ({
  page,
  account,
  clock,
  openHome,
}) => {
  const messagePath = await scheduleToGroup(account, addHours(clock.startTime, 1));
  await openHome();

  await removeDanielFromGroup(page);
  await page.getByRole('button', { name: 'Save group' }).click();
  await page.getByRole('button', { name: 'Don’t update' }).click();

  await expect(page.getByRole('button', { name: 'Drivers, 2 people' })).toBeVisible();
  expect(await account.get(messagePath)).toMatchObject({ recipients: MEMBERS });
});

test('accepting the offer applies a group edit to its scheduled message', async ({
  page,
  account,
  clock,
  openHome,
}) => {
  const messagePath = await scheduleToGroup(account, addHours(clock.startTime, 1));
  await openHome();
  await removeDanielFromGroup(page);
  await page.getByRole('button', { name: 'Add from contacts' }).click();
  await selectContacts(page, [priya.name]);
  await page.getByRole('button', { name: 'Save group' }).click();

  await page.getByRole('button', { name: 'Update 1 message' }).click();

  await expect(page.getByText('1 message updated')).toBeVisible();
  expect(await account.get(messagePath)).toMatchObject({ recipients: [aiden, lena, priya] });
});

test('a message that would lose its last recipient is named and left unchanged', async ({
  page,
  account,
  clock,
  openHome,
}) => {
  const messagePath = await scheduleToGroup(account, addHours(clock.startTime, 1), [daniel]);
  await openHome();
  await removeDanielFromGroup(page);
  await page.getByRole('button', { name: 'Save group' }).click();

  await page.getByRole('button', { name: 'Update 1 message' }).click();

  await expect(page.getByRole('dialog', { name: '1 message left unchanged' })).toContainText(
    'The van is due for its service.',
  );
  expect(await account.get(messagePath)).toMatchObject({ recipients: [daniel] });
});

test('a scheduled message keeps its recipients when its group is deleted', async ({
  page,
  account,
  clock,
  openHome,
}) => {
  const messagePath = await scheduleToGroup(account, addHours(clock.startTime, 1));
  await openHome();
  await page.getByRole('tab', { name: 'Groups' }).click();
  await page.getByRole('button', { name: 'Drivers, 3 people' }).click();

  await page.getByRole('button', { name: 'Delete group' }).click();
  await page.getByRole('button', { name: 'Delete', exact: true }).click();

  await expect(page.getByRole('heading', { name: 'No groups yet' })).toBeVisible();
  expect(await account.get(messagePath)).toMatchObject({ state: 'scheduled', recipients: MEMBERS });
});
