import { addMinutes } from 'date-fns';

import { CONTACTS } from './support/contacts-actions';
import { getMessageField, saveMessage, writeMessage } from './support/editor-actions';
import { expect, test } from './support/fixtures';
import { openMessage } from './support/message-actions';

const { daniel } = CONTACTS;
const LEAD_MINUTES = 30;

test.beforeEach(async ({ page, account, clock, openHome }) => {
  const sendAt = addMinutes(clock.startTime, LEAD_MINUTES);
  await account.post('/messages', { recipients: [daniel], body: 'Meet at 3.', sendAt });
  await openHome();
  await openMessage(page, daniel.name);
  await page.getByRole('button', { name: 'Edit', exact: true }).click();
});

test('an edited message is sent with its new text', async ({ page, clock, listSms }) => {
  await writeMessage(page, 'Meet at 4 instead.');
  await saveMessage(page);

  await clock.advanceTo(addMinutes(clock.startTime, LEAD_MINUTES));

  await expect
    .poll(() => listSms(daniel.phoneE164))
    .toMatchObject([{ body: 'Meet at 4 instead.\n- Sam' }]);
});

test('the editor keeps the text when the message goes out during the edit', async ({
  page,
  clock,
}) => {
  await writeMessage(page, 'Meet at 4 instead.');

  await clock.advanceTo(addMinutes(clock.startTime, LEAD_MINUTES));

  await expect(page.getByText('This message has already gone out')).toBeVisible();
  await expect(getMessageField(page)).toHaveValue('Meet at 4 instead.');
});
