import { addDays, addMinutes } from 'date-fns';

import type { Account } from './support/account';
import { expect, test } from './support/fixtures';
import {
  confirmSheet,
  exhaustRetries,
  getMessageRow,
  openMessage,
} from './support/message-actions';
import { setOffline } from './support/offline-actions';
import { API_URL } from './support/urls';

const DANIEL = { name: 'Daniel Kim', phoneE164: '+14155550141' };
const TOMAS = { name: 'Tomás Rivera', phoneE164: '+14155550142' };
/** The dev server fails every text to a number that ends in 0199. */
const NOOR = { name: 'Noor Haddad', phoneE164: '+14155550199' };

function createMessage(account: Account, sendAt: Date, overrides: object = {}) {
  return account.post('/messages', {
    body: 'Timesheets are due',
    sendAt,
    recipients: [DANIEL],
    ...overrides,
  });
}

test('a cancelled message shows as Cancelled and is not sent', async ({
  page,
  account,
  clock,
  openHome,
  listSms,
}) => {
  const message = await createMessage(account, addMinutes(clock.startTime, 5));
  // The later message shows that the scheduler has passed the cancelled one's send time.
  await createMessage(account, addMinutes(clock.startTime, 6), { recipients: [TOMAS] });
  await openHome();

  await openMessage(page, DANIEL.name);
  await page.getByRole('button', { name: 'Cancel message' }).click();
  await confirmSheet(page, 'Cancel message');
  await expect(page.getByText('Cancelled', { exact: true })).toBeVisible();
  await clock.advanceTo(addMinutes(clock.startTime, 7));

  await expect.poll(() => listSms(TOMAS.phoneE164)).toHaveLength(1);
  expect(await listSms(DANIEL.phoneE164)).toEqual([]);
  expect((await account.get(`/messages/${String(message.id)}/occurrences`)).items).toEqual([]);
});

test('a deleted message leaves Home', async ({ page, account, clock, openHome }) => {
  await createMessage(account, addMinutes(clock.startTime, 30));
  await openHome();

  await openMessage(page, DANIEL.name);
  await page.getByRole('button', { name: 'More actions' }).click();
  await page.getByRole('button', { name: /^Delete,/ }).click();
  await confirmSheet(page, 'Delete message');

  await expect(page.getByRole('heading', { name: 'No messages scheduled' })).toBeVisible();
  expect((await account.get('/messages')).items).toEqual([]);
});

test('the banner leads to a failed text and clears once it has been seen', async ({
  page,
  account,
  clock,
  openHome,
}) => {
  const message = await createMessage(account, addMinutes(clock.startTime, 5), {
    taskTitle: 'Timesheets',
    recipients: [NOOR],
  });
  await openHome();
  await exhaustRetries(account, clock, message);
  const banner = page.getByRole('button', {
    name: '1 text didn’t arrive, Timesheets, to Noor Haddad',
  });

  await banner.click();
  await expect(
    page.getByRole('listitem', { name: /^Noor Haddad, Failed, .+ · 3 tries/ }),
  ).toBeInViewport();
  await page.getByRole('button', { name: 'Back', exact: true }).click();

  await expect(page.getByRole('tab', { name: 'Upcoming' })).toBeVisible();
  await expect(banner).toBeHidden();
});

test('Resend tries a failed text again', async ({ page, account, clock, openHome }) => {
  const message = await createMessage(account, addMinutes(clock.startTime, 5), {
    recipients: [NOOR],
  });
  await exhaustRetries(account, clock, message);
  await openHome();
  await page.getByRole('tab', { name: 'Cancelled/Failed' }).click();
  await openMessage(page, NOOR.name);

  await page.getByRole('button', { name: 'Resend to 1 failed' }).click();

  await expect(
    page.getByRole('listitem', { name: /Noor Haddad, Retrying, .* retrying at/ }),
  ).toBeVisible();
});

test('Skip leaves out one occurrence and the repeat continues', async ({
  page,
  account,
  clock,
  openHome,
  listSms,
}) => {
  const sendAt = addMinutes(clock.startTime, 5);
  const { id, nextOccurrences } = await createMessage(account, sendAt, { repeat: 'daily' });
  await openHome();

  await openMessage(page, DANIEL.name);
  await page.getByRole('button', { name: 'Skip', exact: true }).click();
  await confirmSheet(page, 'Skip this one');
  await clock.advanceTo(new Date(nextOccurrences[1]));

  await expect.poll(() => listSms(DANIEL.phoneE164)).toHaveLength(1);
  const occurrences = await account.get(`/messages/${String(id)}/occurrences`);
  expect(occurrences.items).toMatchObject([{ occurrenceAt: nextOccurrences[1] }]);
});

test('a sending row shows its progress without a reload', async ({
  page,
  account,
  clock,
  openHome,
}) => {
  const sendAt = addMinutes(clock.startTime, 5);
  await account.patch('/me', { sendDelaySec: 60 });
  await createMessage(account, sendAt, { recipients: [DANIEL, TOMAS] });
  await openHome();

  await clock.advanceTo(sendAt);

  await expect(getMessageRow(page, DANIEL.name)).toHaveAccessibleName(/Sending, 1 of 2/);
});

test('search finds a message by its recipient, ignoring accents', async ({
  page,
  account,
  clock,
  openHome,
}) => {
  await createMessage(account, addDays(clock.startTime, 1));
  await createMessage(account, addDays(clock.startTime, 2), { recipients: [TOMAS] });
  await openHome();
  await expect(getMessageRow(page, DANIEL.name)).toBeVisible();

  await page.getByRole('button', { name: 'Search', exact: true }).click();
  await page.getByRole('searchbox', { name: 'Search messages' }).fill('tomas');

  await expect(getMessageRow(page, DANIEL.name)).toBeHidden();
  await expect(getMessageRow(page, TOMAS.name)).toBeVisible();
});

test('a group message that only the list has cached can be cancelled offline', async ({
  page,
  account,
  clock,
  openHome,
}) => {
  const { id } = await createMessage(account, addDays(clock.startTime, 1), {
    recipients: [DANIEL, TOMAS],
  });
  const messagePath = `/messages/${String(id)}`;
  await page.route(API_URL + messagePath, (route) =>
    route.fulfill({ status: 429, json: { statusCode: 429, code: 'rate_limited', message: '' } }),
  );
  await openHome();
  await expect(getMessageRow(page, DANIEL.name)).toBeVisible();
  await setOffline(page, true);

  await openMessage(page, DANIEL.name);
  await expect(page.getByText('And 1 more')).toBeVisible();
  await page.getByRole('button', { name: 'Cancel message' }).click();
  await confirmSheet(page, 'Cancel message');
  await setOffline(page, false);

  await expect.poll(() => account.get(messagePath)).toMatchObject({ state: 'cancelled' });
});
