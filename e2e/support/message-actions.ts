import { expect, type Page } from '@playwright/test';
import { addMinutes } from 'date-fns';

import type { Account } from './account';

type Clock = { advanceTo: (instant: Date) => Promise<void> };

/** Opens the message whose row on Home starts with `name`. */
export async function openMessage(page: Page, name: string) {
  await getMessageRow(page, name).click();
  await expect(page.getByRole('button', { name: 'More actions' })).toBeVisible();
}

export function getMessageRow(page: Page, name: string) {
  return page.getByRole('button', { name: new RegExp(`^${name}\\b`) });
}

export async function confirmSheet(page: Page, buttonName: string) {
  const button = page.getByRole('dialog').getByRole('button', { name: buttonName, exact: true });
  await button.click();
  await expect(button).toBeHidden();
}

/** Moves the clock through all three attempts of a message whose first recipient always fails. */
export async function exhaustRetries(
  account: Account,
  clock: Clock,
  message: { id: string; sendAt: string },
) {
  const getDelivery = async () =>
    (await account.get(`/messages/${message.id}/occurrences`)).items[0]?.deliveries[0];

  for (const attemptCount of [1, 2]) {
    await clock.advanceTo(addMinutes(message.sendAt, (attemptCount - 1) * 6));
    await expect
      .poll(getDelivery)
      .toMatchObject({ attemptCount, nextAttemptAt: expect.any(String) });
  }
  await clock.advanceTo(addMinutes(message.sendAt, 12));
  await expect.poll(getDelivery).toMatchObject({ state: 'failed' });
}
