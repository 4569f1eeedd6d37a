import { expect, test } from './support/fixtures';

test('leads from an unknown link back to Home', async ({ page, openHome }) => {
  await openHome();
  await page.goto('/unknown/link');

  await page.getByRole('button', { name: 'Go to messages' }).click();

  await expect(page.getByRole('heading', { name: 'Messages', exact: true })).toBeVisible();
});
