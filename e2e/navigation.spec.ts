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

test('keeps a double tap from pressing the next screen’s button', async ({
  page,
  account,
  openHome,
}) => {
  await openHome();
  await page.goto('/groups/new');
  const nameField = page.getByRole('textbox', { name: 'Group name' });
  await nameField.fill('Drivers');
  await page.getByRole('button', { name: 'Add from contacts' }).click();
  await page.getByRole('checkbox').first().click();

  await page.getByRole('button', { name: 'Add 1 person' }).dblclick({ delay: 60 });
  await nameField.fill('Night drivers');
  await page.getByRole('button', { name: 'Create group' }).click();

  await expect
    .poll(() => account.get('/groups'))
    .toMatchObject({ items: [{ name: 'Night drivers' }] });
});
