import type { Page } from '@playwright/test';

import { enterNumber, getContactSearchField, selectContacts } from './support/contacts-actions';
import { getMessageField, openNewMessage, writeMessage } from './support/editor-actions';
import { expect, test } from './support/fixtures';

const DRAFT_TEXT = 'Stocktake starts at 2.';

/** `mode` is one of the address book modes in dev/contacts/browser-contacts-service.ts. */
async function openContactPicker(page: Page, mode: string) {
  await page.goto(`/?contacts=${mode}`);
  await openNewMessage(page);
  await writeMessage(page, DRAFT_TEXT);
  await page.getByRole('button', { name: 'Add from contacts' }).click();
}

test.beforeEach(({ openHome }) => openHome());

test('denied permission shows an explanation and the manual number field', async ({ page }) => {
  await openContactPicker(page, 'denied');

  await expect(page.getByRole('heading', { name: 'Contacts are turned off' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Open device settings' })).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'Phone number' })).toBeVisible();
});

test('a number that is typed without permission becomes a recipient', async ({ page }) => {
  await openContactPicker(page, 'denied');

  await enterNumber(page, { name: 'Courier', number: '212 555 0100' });

  await expect(page.getByRole('button', { name: 'Remove Courier' })).toBeVisible();
});

test('contacts appear on return from granting permission in settings', async ({ page }) => {
  await openContactPicker(page, 'denied');

  await page.getByRole('button', { name: 'Open device settings' }).click();
  await page.getByRole('button', { name: 'Allow full access' }).click();

  await expect(page.getByRole('checkbox', { name: 'Aiden Brooks' })).toBeVisible();
});

test('the picker asks for permission the first time it opens', async ({ page }) => {
  await openContactPicker(page, 'undetermined');

  await page.getByRole('button', { name: 'Allow full access' }).click();

  await expect(page.getByRole('checkbox', { name: 'Aiden Brooks' })).toBeVisible();
});

test('a contact near the end of 5,000 can be found and added', async ({ page }) => {
  await openContactPicker(page, 'large');

  await selectContacts(page, ['Zara Young']);

  await expect(page.getByRole('button', { name: 'Remove Zara Young' })).toBeVisible();
});

test('discarding a selection returns to the unchanged draft', async ({ page }) => {
  await openContactPicker(page, 'granted');
  await page.getByRole('checkbox', { name: 'Aiden Brooks' }).click();

  await page.getByRole('button', { name: 'Close' }).click();
  await page.getByRole('button', { name: 'Discard' }).click();

  await expect(getContactSearchField(page)).toBeHidden();
  await expect(getMessageField(page)).toHaveValue(DRAFT_TEXT);
  await expect(page.getByRole('button', { name: 'Remove Aiden Brooks' })).toBeHidden();
});
