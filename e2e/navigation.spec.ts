import { expect, test } from './support/fixtures';

test('leads from an unknown link back to Home', async ({ page, openHome }) => {
  await openHome();
  await page.goto('/unknown/link');

  await page.getByRole('button', { name: 'Go to messages' }).click();

  await expect(page.getByRole('heading', { name: 'Messages', exact: true })).toBeVisible();
});

test('shows sign-in for an unknown link when signed out', async ({ page }) => {
  await page.goto('/unknown/link');

  await expect(page.getByRole('button', { name: 'Continue with Google' })).toBeVisible();
});

test('keeps a draft when the system theme changes', async ({ page, openHome }) => {
  await openHome();
  await page.getByRole('button', { name: 'New message' }).click();
  const bodyField = page.getByRole('textbox', { name: 'Message' });
  await bodyField.fill('Bring your scanner');

  await page.emulateMedia({ colorScheme: 'dark' });

  await expect(bodyField).toHaveCSS('color', 'rgb(242, 242, 247)');
  await expect(bodyField).toHaveValue('Bring your scanner');
});
