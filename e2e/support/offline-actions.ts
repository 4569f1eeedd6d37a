import { expect, type Page } from '@playwright/test';

import type { Account } from './account';
import { CONTACTS } from './contacts-actions';
import {
  addTypedNumber,
  openNewMessage,
  pickPreset,
  saveMessage,
  writeMessage,
} from './editor-actions';

export const { daniel: RECIPIENT } = CONTACTS;

/** Screens under the top one stay mounted, and several of them show the same sync text. */
export function getVisibleText(page: Page, text: string | RegExp) {
  return page.getByText(text, { exact: true }).filter({ visible: true }).last();
}

/** Disconnects or reconnects the browser, and waits until the app has noticed. */
export async function setOffline(page: Page, isOffline: boolean) {
  await page.context().setOffline(isOffline);
  await expect(getVisibleText(page, 'Offline')).toBeVisible({ visible: isOffline });
}

/** Saves a message to RECIPIENT for an hour from now, starting and ending on Home. */
export async function composeMessage(page: Page, body: string) {
  await openNewMessage(page);
  await addTypedNumber(page, { name: RECIPIENT.name, number: RECIPIENT.phoneE164 });
  await writeMessage(page, body);
  await pickPreset(page, 'In 1 hour');
  await saveMessage(page);
}

/** Replaces the text of the open message. */
export async function editMessageText(page: Page, body: string) {
  await page.getByRole('button', { name: 'Edit', exact: true }).click();
  await writeMessage(page, body);
  await saveMessage(page);
}

export async function listServerMessages(account: Account) {
  return (await account.get('/messages')).items;
}
