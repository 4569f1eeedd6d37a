import { TZDate } from '@date-fns/tz';
import { expect, type Page } from '@playwright/test';
import { format } from 'date-fns';

import { TIME_ZONE } from './account';

export async function signIn(page: Page, email: string) {
  await page.getByRole('button', { name: 'Continue with Google' }).click();
  await page.getByLabel('Another address').fill(email);
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
}

/** Fills the open date picker. */
async function pickDate(page: Page, instant: Date) {
  const dateField = page.getByRole('textbox', { name: 'Date', exact: true });
  await dateField.fill(format(new TZDate(instant, TIME_ZONE), 'yyyy-MM-dd'));
  await page
    .getByRole('dialog')
    .filter({ has: dateField })
    .getByRole('button', { name: 'Done' })
    .click();
  await expect(dateField).toBeHidden();
}

/** Fills the open date and time picker. */
export async function pickDateTime(page: Page, instant: Date) {
  await page.getByLabel('Time (24-hour)').fill(format(new TZDate(instant, TIME_ZONE), 'HH:mm'));
  await pickDate(page, instant);
}
