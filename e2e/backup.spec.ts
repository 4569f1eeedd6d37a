import { readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

import type { Page } from '@playwright/test';

import type { Account } from './support/account';
import { expect, test } from './support/fixtures';
import { confirmSheet } from './support/message-actions';

const SHEETS_DIRECTORY = path.join(__dirname, '../server/dev/sheets');

async function getSheetDirectory(account: Account): Promise<string> {
  const { spreadsheetId } = await account.get('/me');
  return path.join(SHEETS_DIRECTORY, String(spreadsheetId));
}

async function readTab(account: Account, tabName: string): Promise<string> {
  return readFile(path.join(await getSheetDirectory(account), `${tabName}.csv`), 'utf8');
}

async function editTemplatesTab(account: Account, editCsv: (csv: string) => string) {
  const csv = editCsv(await readTab(account, 'Templates'));
  await writeFile(path.join(await getSheetDirectory(account), 'Templates.csv'), csv);
}

async function openRestorePreview(page: Page) {
  await page.getByRole('button', { name: 'Restore', exact: true }).click();
}

test.beforeEach(async ({ page, account, openHome }) => {
  await account.post('/templates', { title: 'Timesheets', body: 'Timesheets are due at noon' });
  await account.post('/templates', { title: 'Stocktake', body: 'Bring your scanner' });
  await openHome();
  await page.getByRole('tab', { name: 'Settings' }).click();
});

test.afterEach(async ({ account }) => {
  await rm(await getSheetDirectory(account), { recursive: true, force: true });
});

test('restore applies an edited row and a row with a blank id', async ({ page, account }) => {
  await page.getByRole('button', { name: 'Back up now' }).click();
  await expect(page.getByText(/^Last backup today/)).toBeVisible();
  await editTemplatesTab(
    account,
    (csv) => `${csv.replace('at noon', 'at five')},Holiday hours,We close early\n`,
  );

  await openRestorePreview(page);
  await expect(page.getByLabel('1 to update')).toBeVisible();
  await expect(page.getByLabel('1 to add')).toBeVisible();
  await page.getByRole('button', { name: 'Apply 2 changes' }).click();
  await page.getByRole('tab', { name: 'Templates' }).click();

  await expect(page.getByRole('button', { name: /^Use / })).toHaveCount(3);
  await expect(page.getByRole('button', { name: 'Timesheets are due at five' })).toBeVisible();
});

test('a sheet that is edited after the preview is previewed again, not applied', async ({
  page,
  account,
}) => {
  await account.post('/backup');
  await editTemplatesTab(account, (csv) => csv.replace('at noon', 'at five'));
  await openRestorePreview(page);
  await expect(page.getByLabel('1 to update')).toBeVisible();
  await editTemplatesTab(account, (csv) => csv.replace('scanner', 'gloves'));

  await page.getByRole('button', { name: 'Apply 1 change' }).click();

  await expect(page.getByText('The preview has changed')).toBeVisible();
  await expect(page.getByLabel('2 to update')).toBeVisible();
});

test.describe('a backup over unrestored edits', () => {
  test.beforeEach(async ({ page, account }) => {
    await account.post('/backup');
    await editTemplatesTab(account, (csv) => csv.replace('at noon', 'at five'));
    await page.getByRole('button', { name: 'Back up now' }).click();
  });

  test('keeps them and leads to their preview', async ({ page }) => {
    await confirmSheet(page, 'Review changes');

    await expect(page.getByText('Timesheets are due at five')).toBeVisible();
  });

  test('replaces them after Overwrite', async ({ page, account }) => {
    await confirmSheet(page, 'Overwrite');

    await expect(page.getByText('2 rows saved')).toBeVisible();
    expect(await readTab(account, 'Templates')).toContain('Timesheets are due at noon');
  });
});

test('the contacts backup fills the Contacts tab', async ({ page, account }) => {
  await page.getByRole('button', { name: 'Back up all contacts' }).click();

  await expect(page.getByText(/^\d+ contacts saved$/)).toBeVisible();
  expect(await readTab(account, 'Contacts')).toContain('Daniel Kim');
});
