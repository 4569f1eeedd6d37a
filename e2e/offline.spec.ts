import { addHours } from 'date-fns';

import { selectContacts } from './support/contacts-actions';
import { getMessageField, pickPreset, saveMessage, writeMessage } from './support/editor-actions';
import { expect, test } from './support/fixtures';
import { confirmSheet, getMessageRow, openMessage } from './support/message-actions';
import {
  composeMessage,
  editMessageText,
  getVisibleText,
  listServerMessages,
  RECIPIENT,
  setOffline,
} from './support/offline-actions';
import { API_URL } from './support/urls';

test('a message created offline is pending, then syncs as Scheduled', async ({
  page,
  account,
  openHome,
}) => {
  await openHome();
  await setOffline(page, true);

  await composeMessage(page, 'Pick up the keys.');

  const row = getMessageRow(page, RECIPIENT.name);
  await expect(row).toContainText(/Pending sync.*Not scheduled yet/);
  await expect(getVisibleText(page, '1 change will sync when you reconnect.')).toBeVisible();
  expect(await listServerMessages(account)).toEqual([]);

  await setOffline(page, false);

  await expect(row).toContainText('Scheduled');
  expect(await listServerMessages(account)).toMatchObject([{ body: 'Pick up the keys.' }]);
});

test('a pending message can be edited', async ({ page, account, openHome }) => {
  await openHome();
  await setOffline(page, true);
  await composeMessage(page, 'Pick up the keys.');
  await openMessage(page, RECIPIENT.name);

  await editMessageText(page, 'Pick up the new keys.');
  await setOffline(page, false);

  await expect(getVisibleText(page, 'Scheduled')).toBeVisible();
  expect(await listServerMessages(account)).toMatchObject([{ body: 'Pick up the new keys.' }]);
});

test('a pending message that is cancelled never reaches the server', async ({
  page,
  account,
  openHome,
}) => {
  await openHome();
  await setOffline(page, true);
  await composeMessage(page, 'Pick up the keys.');
  await openMessage(page, RECIPIENT.name);

  await page.getByRole('button', { name: 'Cancel message' }).click();
  await confirmSheet(page, 'Cancel message');
  await setOffline(page, false);

  await expect(getVisibleText(page, 'No messages scheduled')).toBeVisible();
  expect(await listServerMessages(account)).toEqual([]);
});

test.describe('a cancel made offline', () => {
  const WARNING_TEXT = 'Will still send unless you reconnect';

  test.beforeEach(async ({ page, openHome }) => {
    await openHome();
    await composeMessage(page, 'Pick up the keys.');
    await setOffline(page, true);
    await openMessage(page, RECIPIENT.name);
    await page.getByRole('button', { name: 'Cancel message' }).click();
    await confirmSheet(page, 'Cancel message');
  });

  test('warns that the message will still send', async ({ page }) => {
    await expect(getVisibleText(page, WARNING_TEXT)).toBeVisible();
  });

  test('reaches the server on reconnect', async ({ page, account }) => {
    await setOffline(page, false);

    await expect(getVisibleText(page, WARNING_TEXT)).toBeHidden();
    expect(await listServerMessages(account)).toMatchObject([{ state: 'cancelled' }]);
  });
});

test('a queued message whose time has passed asks for a new time', async ({
  page,
  account,
  clock,
  openHome,
}) => {
  await openHome();
  await setOffline(page, true);
  await composeMessage(page, 'Pick up the keys.');
  await clock.advanceTo(addHours(clock.startTime, 2));
  await setOffline(page, false);

  await page.getByRole('button', { name: /^1 change didn’t sync/ }).click();
  await page.getByRole('button', { name: 'Pick a new time' }).click();
  await expect(getMessageField(page)).toHaveValue('Pick up the keys.');
  await pickPreset(page, 'Tomorrow 9 AM');
  await saveMessage(page);

  await expect(getVisibleText(page, 'Scheduled')).toBeVisible();
  expect(await listServerMessages(account)).toMatchObject([
    { body: 'Pick up the keys.', firstRecipient: RECIPIENT },
  ]);
});

test('a group made offline can be used by a message made offline', async ({
  page,
  account,
  openHome,
}) => {
  await openHome();
  await page.getByRole('tab', { name: 'Groups' }).click();
  await page.getByRole('button', { name: 'New group' }).click();
  await setOffline(page, true);
  await page.getByRole('textbox', { name: 'Group name' }).fill('Drivers');
  await page.getByRole('button', { name: 'Add from contacts' }).click();
  await selectContacts(page, [RECIPIENT.name]);
  await page.getByRole('button', { name: 'Create group' }).click();
  await page.getByRole('button', { name: 'Message Drivers' }).click();
  await writeMessage(page, 'The depot opens at 7.');
  await pickPreset(page, 'In 1 hour');
  await saveMessage(page);

  await setOffline(page, false);

  await expect(getVisibleText(page, 'Pending sync')).toBeHidden();
  const [group] = (await account.get('/groups')).items;
  await expect
    .poll(() => listServerMessages(account))
    .toMatchObject([{ firstRecipient: { ...RECIPIENT, sourceGroupId: group.id } }]);
});

test.describe('a restart with the API unreachable', () => {
  test.beforeEach(async ({ page, account, openHome }) => {
    await account.post('/templates', { title: 'Timesheets', body: 'Due at noon.' });
    await openHome();
    await page.waitForFunction(() => JSON.stringify(localStorage).includes('Due at noon.'));
    await page.route(`${API_URL}/**`, (route) => route.abort());
    await composeMessage(page, 'Pick up the keys.');
    // The browser's URL changes after the editor has closed.
    await page.waitForURL('/');
    await page.reload();
    await expect(getVisibleText(page, 'Offline')).toBeVisible();
  });

  test('keeps the session and the cache', async ({ page }) => {
    await page.getByRole('tab', { name: 'Templates' }).click();

    await expect(getVisibleText(page, 'Timesheets')).toBeVisible();
  });

  test('keeps the queue until the API answers', async ({ page, account }) => {
    await expect(getMessageRow(page, RECIPIENT.name)).toContainText('Pending sync');

    await page.unrouteAll();

    await expect(getVisibleText(page, 'Offline')).toBeHidden();
    await expect.poll(() => listServerMessages(account)).toHaveLength(1);
  });
});
