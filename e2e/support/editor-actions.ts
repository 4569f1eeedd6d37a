import { expect, type Page } from '@playwright/test';

import { pickDateTime } from './actions';
import { enterNumber } from './contacts-actions';

export function getMessageField(page: Page) {
  return page.getByRole('textbox', { name: 'Message', exact: true });
}

export async function openNewMessage(page: Page) {
  await page.getByRole('button', { name: 'New message' }).first().click();
  await expect(getMessageField(page)).toBeVisible();
}

export async function addTypedNumber(page: Page, person: { name?: string; number: string }) {
  await page.getByRole('button', { name: 'Type a number' }).click();
  await enterNumber(page, person);
}

export async function writeMessage(page: Page, text: string) {
  await getMessageField(page).fill(text);
}

export async function pickPreset(page: Page, label: string) {
  await page.getByRole('radio', { name: label }).click();
}

export async function pickSendTime(page: Page, instant: Date) {
  await page.getByRole('button', { name: /^Send, / }).click();
  await pickDateTime(page, instant);
}

/** Saves a new or edited message and waits for the editor to close. */
export async function saveMessage(page: Page) {
  await page.getByRole('button', { name: /^(Schedule|Schedule as new|Save) for / }).click();
  await expect(getMessageField(page)).toBeHidden();
}

export function getRecentChips(page: Page) {
  return page.getByRole('group', { name: 'Recent' }).getByRole('checkbox');
}

/** Counts the page's pointer presses from now on. Returns the function that reads the count. */
export async function startTapCounter(page: Page) {
  const counterHandle = await page.evaluateHandle(() => {
    const counter = { tapCount: 0 };
    window.addEventListener('pointerdown', () => (counter.tapCount += 1), { capture: true });
    return counter;
  });
  return () => counterHandle.evaluate((counter) => counter.tapCount);
}
