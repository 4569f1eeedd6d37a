import { addDays } from 'date-fns';

import { signIn } from './support/actions';
import { saveMessage } from './support/editor-actions';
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

test('a create whose reply was lost is scheduled once', async ({ page, account, openHome }) => {
  await openHome();
  await page.route(`${API_URL}/messages`, async (route) => {
    await route.fetch();
    await route.abort();
  });
  await composeMessage(page, 'Pick up the keys.');
  await expect(getMessageRow(page, RECIPIENT.name)).toContainText('May be scheduled');

  await page.unrouteAll({ behavior: 'wait' });

  await expect(getMessageRow(page, RECIPIENT.name)).toContainText('Scheduled');
  expect(await listServerMessages(account)).toHaveLength(1);
});

test('a queued message survives an expired session', async ({ page, account, openHome }) => {
  const listRequest = page.waitForRequest(`${API_URL}/messages?*`);
  await openHome();
  await setOffline(page, true);
  await composeMessage(page, 'Pick up the keys.');
  const { authorization } = (await listRequest).headers();
  await page.request.post(`${API_URL}/auth/sign-out`, {
    headers: { authorization: authorization! },
  });
  await setOffline(page, false);

  await signIn(page, account.email);

  await expect(getMessageRow(page, RECIPIENT.name)).toContainText('Scheduled');
  expect(await listServerMessages(account)).toHaveLength(1);
});

test.describe('an edit that lost to a newer one, on a phone whose clock is a day fast', () => {
  test.beforeEach(async ({ page, context, account, clock, openHome }) => {
    const sendAt = addDays(clock.startTime, 3);
    const message = await account.post('/messages', {
      body: 'At 1.',
      sendAt,
      recipients: [RECIPIENT],
    });
    await context.clock.setSystemTime(addDays(clock.startTime, 1));
    await openHome();
    await openMessage(page, RECIPIENT.name);
    await setOffline(page, true);
    await editMessageText(page, 'At 2.');
    await account.post('/dev/clock', { currentTime: addDays(clock.startTime, 2) });
    await account.patch(`/messages/${String(message.id)}`, { body: 'At 3.' });
    await setOffline(page, false);
    await expect(getVisibleText(page, /A newer change was made on another device/)).toBeVisible();
  });

  test('can be saved again', async ({ page, account }) => {
    await page.getByRole('button', { name: 'Fix' }).click();
    await saveMessage(page);

    expect(await listServerMessages(account)).toMatchObject([{ body: 'At 2.' }]);
  });

  test('can be discarded, which shows the newer text', async ({ page }) => {
    await page.getByRole('button', { name: 'Discard' }).click();
    await confirmSheet(page, 'Discard changes');

    await expect(getVisibleText(page, /^At 3\./)).toBeVisible();
  });
});
