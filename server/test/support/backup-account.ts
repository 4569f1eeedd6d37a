import assert from 'node:assert';
import type { AccountRecords } from '../../src/backup/account-records.js';
import { AccountRecordsRepository } from '../../src/backup/account-records.repository.js';
import { backupResultSchema, backupRunListSchema } from '../../src/backup/backup.dto.js';
import { RestoreWriterService } from '../../src/backup/restore-writer.service.js';
import { restorePreviewSchema, restoreResultSchema } from '../../src/backup/restore.dto.js';
import { findTab, type TabName } from '../../src/backup/sheet/sheet-format.js';
import type { UserRow } from '../../src/database/schema/users.js';
import { runWithUserLock } from '../../src/database/user-lock.js';
import { buildTab, type RowCells } from '../factories/sheet.js';
import { createSignedInUser } from '../factories/user.js';
import { createTestApp, type TestApp } from './test-app.js';

interface AccountOptions extends Partial<AccountRecords> {
  app?: TestApp;
  user?: Partial<UserRow>;
}

export type BackupAccount = Awaited<ReturnType<typeof createBackupAccount>>;

/** A signed-in user who owns the given records, with helpers for the API and the fake sheet. */
export async function createBackupAccount(options: AccountOptions = {}) {
  const { app = await createTestApp(), messages = [], groups = [], templates = [] } = options;
  const { user, token, api } = await createSignedInUser(app, options.user);

  const readRecords = () => app.get(AccountRecordsRepository).findAllRecords(user.id);
  const emptySnapshot = await readRecords();
  await runWithUserLock(app.database, user.id, (transaction) =>
    app
      .get(RestoreWriterService)
      .saveRecords(transaction, user.id, { messages, groups, templates }, emptySnapshot),
  );

  async function backUp() {
    return backupResultSchema.parse((await api.post('/backup').expect(200)).body);
  }

  async function previewRestore() {
    return restorePreviewSchema.parse((await api.post('/restore/preview').expect(200)).body);
  }

  function confirmRestore(planHash: string) {
    return api.post('/restore/confirm').send({ planHash });
  }

  async function restoreSheet() {
    const { planHash } = await previewRestore();
    return restoreResultSchema.parse((await confirmRestore(planHash).expect(200)).body);
  }

  async function listRuns() {
    return backupRunListSchema.parse((await api.get('/backup/runs').expect(200)).body);
  }

  const getTabs = () => app.sheetStore.getSpreadsheet(user.id).tabs;

  function getTab(name: TabName) {
    const tab = findTab(getTabs(), name);
    assert(tab, `The tab ${name} does not exist`);
    return tab;
  }

  function readRows<Name extends TabName>(name: Name): RowCells<Name>[] {
    const [header = [], ...rows] = getTab(name).rows;
    return rows.map(
      (row) =>
        Object.fromEntries(header.map((column, index) => [column, row[index]])) as RowCells<Name>,
    );
  }

  function editFirstRow<Name extends TabName>(name: Name, cells: RowCells<Name>): void {
    const [firstRow, ...otherRows] = readRows(name);
    getTab(name).rows = buildTab(name, [{ ...firstRow, ...cells }, ...otherRows]).rows;
  }

  function appendRow<Name extends TabName>(name: Name, cells: RowCells<Name>): void {
    getTab(name).rows = buildTab(name, [...readRows(name), cells]).rows;
  }

  return {
    app,
    user,
    token,
    api,
    readRecords,
    backUp,
    previewRestore,
    confirmRestore,
    restoreSheet,
    listRuns,
    getTabs,
    readRows,
    editFirstRow,
    appendRow,
  };
}

export async function createBackedUpAccount(options?: AccountOptions): Promise<BackupAccount> {
  const account = await createBackupAccount(options);
  await account.backUp();
  return account;
}
