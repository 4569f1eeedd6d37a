import type { Page } from '@playwright/test';

import { signIn } from './support/actions';
import { expect, test } from './support/fixtures';
import { confirmSheet } from './support/message-actions';

async function confirmAction(page: Page, rowName: string, confirmName: string) {
  await page.getByRole('button', { name: rowName }).click();
  await confirmSheet(page, confirmName);
}

test.beforeEach(async ({ page, openHome }) => {
  await openHome();
  await page.getByRole('tab', { name: 'Settings' }).click();
});

test('saves the delay between texts', async ({ page, account }) => {
  await page.getByRole('button', { name: 'Increase delay between texts' }).click();

  await expect.poll(() => account.get('/me')).toMatchObject({ sendDelaySec: 6 });
});

test('saves a new time zone after explaining its effect', async ({ page }) => {
  await page.getByRole('button', { name: /^Profile/ }).click();
  await page.getByRole('button', { name: /^Time zone/ }).click();
  await page.getByRole('searchbox').fill('barcelona');
  await page.getByRole('radio', { name: /^Madrid/ }).click();
  await expect(page.getByText('Repeats will follow this time zone')).toBeVisible();

  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByRole('button', { name: /^Profile.*Madrid/ })).toBeVisible();
});

test('stays signed out after a restart', async ({ page }) => {
  const signInButton = page.getByRole('button', { name: 'Continue with Google' });
  await confirmAction(page, 'Sign out', 'Sign out');
  await expect(signInButton).toBeVisible();

  await page.goto('/');

  await expect(signInButton).toBeVisible();
});

test('starts over after the account is deleted', async ({ page, account }) => {
  await confirmAction(page, 'Delete account', 'Delete my account');

  await signIn(page, account.email);

  await expect(page.getByRole('heading', { name: 'Set up your profile' })).toBeVisible();
});
