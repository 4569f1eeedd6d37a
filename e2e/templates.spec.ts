import { getMessageField, openNewMessage, writeMessage } from './support/editor-actions';
import { expect, test } from './support/fixtures';
import { confirmSheet } from './support/message-actions';

const BODY = 'Hi {first name}, timesheets are due today.';

test('a text saved as a template is listed and can be inserted into a new message', async ({
  page,
  openHome,
}) => {
  await openHome();
  await openNewMessage(page);
  await writeMessage(page, BODY);

  await page.getByRole('button', { name: 'Save as template' }).click();
  await confirmSheet(page, 'Save template');
  await page.getByRole('button', { name: 'Close' }).click();
  await confirmSheet(page, 'Discard');
  await page.getByRole('tab', { name: 'Templates' }).click();
  await expect(page.getByRole('button', { name: 'Use Timesheets are due today' })).toBeVisible();
  await page.getByRole('tab', { name: 'Messages' }).click();
  await openNewMessage(page);
  await page.getByRole('button', { name: 'Insert template' }).click();
  await confirmSheet(page, `Timesheets are due today, ${BODY}`);

  await expect(getMessageField(page)).toHaveValue(BODY);
});

test.describe('with one template', () => {
  test.beforeEach(async ({ page, account, openHome }) => {
    await account.post('/templates', { title: 'Timesheets', body: BODY });
    await openHome();
    await page.getByRole('tab', { name: 'Templates' }).click();
  });

  test('Use starts a new message with its text', async ({ page }) => {
    await page.getByRole('button', { name: 'Use Timesheets' }).click();

    await expect(page.getByRole('heading', { name: 'New message' })).toBeVisible();
    await expect(getMessageField(page)).toHaveValue(BODY);
  });

  test('a double tap in the sheet inserts it once', async ({ page }) => {
    await page.getByRole('tab', { name: 'Messages' }).click();
    await openNewMessage(page);
    await page.getByRole('button', { name: 'Insert template' }).click();

    await page
      .getByRole('dialog')
      .getByRole('button', { name: /^Timesheets/ })
      .dblclick();

    await expect(getMessageField(page)).toHaveValue(BODY);
  });

  test('an edit appears in the list', async ({ page }) => {
    await page.getByRole('button', { name: /^Timesheets/ }).click();

    await writeMessage(page, 'Due by noon.');
    await page.getByRole('button', { name: 'Save template' }).click();

    await expect(page.getByRole('button', { name: 'Timesheets, Due by noon.' })).toBeVisible();
  });

  test('deleting it empties the list', async ({ page }) => {
    await page.getByRole('button', { name: /^Timesheets/ }).click();

    await page.getByRole('button', { name: 'Delete template' }).click();
    await confirmSheet(page, 'Delete');

    await expect(page.getByRole('heading', { name: 'No templates yet' })).toBeVisible();
  });
});
