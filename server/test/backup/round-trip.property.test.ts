import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import type { AccountRecords } from '../../src/backup/account-records.js';
import { accountArbitrary, sheetEditsArbitrary } from '../factories/backup-arbitraries.js';
import { createBackedUpAccount, createBackupAccount } from '../support/backup-account.js';
import { createTestApp } from '../support/test-app.js';

const PARAMETERS = { seed: 20270115, numRuns: 20 };

/** The sheet holds a message's next occurrence in place of its `sendAt`. */
function selectRestorableData({ messages, ...records }: AccountRecords) {
  const futureMessages = messages.filter(({ state }) => state === 'scheduled');
  return { ...records, messages: futureMessages.map((message) => ({ ...message, sendAt: null })) };
}

describe('for any account', () => {
  it('a preview of an untouched backup has no changes and no rejections', async () => {
    const app = await createTestApp();

    const property = fc.asyncProperty(accountArbitrary, async (options) => {
      const account = await createBackupAccount({ app, ...options });
      const { run } = await account.backUp();

      const preview = await account.previewRestore();

      expect(preview).toMatchObject({ changes: [], rejections: [], unchangedCount: run.rows });
    });

    await fc.assert(property, PARAMETERS);
  });

  it('a second restore of an edited sheet changes nothing', async () => {
    const app = await createTestApp();

    const property = fc.asyncProperty(
      accountArbitrary,
      sheetEditsArbitrary,
      async (options, edits) => {
        const account = await createBackedUpAccount({ app, ...options });
        for (const { tab, cells } of edits.newRows) account.appendRow(tab, cells);
        for (const { tab, cells } of edits.cellEdits) account.editFirstRow(tab, cells);
        await account.restoreSheet();

        const preview = await account.previewRestore();

        expect(preview.changes).toEqual([]);
      },
    );

    await fc.assert(property, PARAMETERS);
  });

  it('a restore into an empty account brings back every group, template and future message', async () => {
    const app = await createTestApp();

    const property = fc.asyncProperty(accountArbitrary, async (options) => {
      const source = await createBackedUpAccount({ app, ...options });
      const target = await createBackupAccount({ app, user: options.user });
      app.sheetStore.setSpreadsheet(target.user.id, source.getTabs());

      await target.restoreSheet();

      expect(selectRestorableData(await target.readRecords())).toEqual(
        selectRestorableData(await source.readRecords()),
      );
    });

    await fc.assert(property, PARAMETERS);
  });
});
