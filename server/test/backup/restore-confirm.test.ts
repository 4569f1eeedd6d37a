import pg from 'pg';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { DATA_TAB_NAMES } from '../../src/backup/sheet/sheet-format.js';
import { buildMessageRecord, buildTemplateRecord } from '../factories/account-records.js';
import { buildTab } from '../factories/sheet.js';
import { createBackedUpAccount, createBackupAccount } from '../support/backup-account.js';
import { runSchedulerFor } from '../support/run-scheduler.js';

const HOUR_MS = 3_600_000;
const DAY_MS = 24 * HOUR_MS;
const IN_ONE_HOUR = new Date('2027-01-15T09:00Z');

describe('POST /restore/confirm', () => {
  it('applies the update and the addition', async () => {
    const templates = ['A', 'B'].map((title) => buildTemplateRecord({ title, body: 'Original' }));
    const account = await createBackedUpAccount({ templates });
    account.editFirstRow('Templates', { body: 'Edited' });
    account.appendRow('Templates', { title: 'C', body: 'Added' });

    await account.restoreSheet();

    const response = await account.api.get('/templates');
    expect(response.body).toMatchObject({
      items: [{ body: 'Edited' }, { body: 'Original' }, { body: 'Added' }],
    });
  });

  it('sends a message that was typed in the sheet at its local time', async () => {
    const account = await createBackedUpAccount({ user: { timeZone: 'America/New_York' } });
    account.appendRow('Messages', {
      id: 1,
      body: 'Hi {first name}',
      sendAt: '15 Jan 2027 9:00 AM',
    });
    account.appendRow('Recipients', { messageId: 1, name: 'Priya Shah', phone: 4155550132 });

    await account.restoreSheet();
    await runSchedulerFor(account.app, DAY_MS);

    expect(account.app.smsSender.sentMessages).toMatchObject([
      { to: '+14155550132', body: 'Hi Priya\n- Dana Reyes', sentAt: new Date('2027-01-15T14:00Z') },
    ]);
  });

  it('writes the assigned ids to the id and parent cells and to no other cell', async () => {
    const account = await createBackedUpAccount();
    account.appendRow('Groups', { id: 1, name: ' Bar ' });
    account.appendRow('Members', { groupId: 1, phone: 4155550132 });

    await account.restoreSheet();

    const [group] = (await account.readRecords()).groups;
    expect([...account.readRows('Groups'), ...account.readRows('Members')]).toEqual([
      { id: group?.id, name: ' Bar ' },
      { id: group?.members[0]?.id, groupId: group?.id, groupName: '', name: '', phone: 4155550132 },
    ]);
  });

  it.each(['=1+1', '+1 for this', '007', '🎉', 'one\ntwo'])(
    'restores a deleted template with the body %j',
    async (body) => {
      const template = buildTemplateRecord({ body });
      const account = await createBackedUpAccount({ templates: [template] });
      await account.api.delete(`/templates/${template.id}`).expect(204);

      await account.restoreSheet();

      expect(await account.readRecords()).toMatchObject({ templates: [template] });
    },
  );

  it("does not touch another user's record that has the same id", async () => {
    const template = buildTemplateRecord();
    const owner = await createBackupAccount({ templates: [template] });
    const account = await createBackedUpAccount({ app: owner.app });
    account.appendRow('Templates', { ...template, body: 'Edited' });

    await account.restoreSheet();

    expect(await owner.readRecords()).toMatchObject({ templates: [template] });
  });

  it('does not resend a message that was sent after the backup', async () => {
    const account = await createBackedUpAccount({
      messages: [buildMessageRecord({ sendAt: IN_ONE_HOUR })],
    });
    await runSchedulerFor(account.app, DAY_MS);
    account.editFirstRow('Messages', { sendAt: '2027-01-16 12:00' });

    await account.restoreSheet();
    await runSchedulerFor(account.app, DAY_MS);

    expect(account.app.smsSender.sentMessages).toHaveLength(1);
  });

  it('does not resend an occurrence that a time zone change moved earlier', async () => {
    const account = await createBackedUpAccount({
      messages: [buildMessageRecord({ sendAt: new Date('2027-01-15T15:00Z'), repeat: 'weekly' })],
      user: { timeZone: 'America/Bogota' },
    });
    await account.api.patch('/me').send({ timeZone: 'Europe/Madrid' }).expect(200);
    await runSchedulerFor(account.app, 2 * HOUR_MS);

    await account.restoreSheet();
    await runSchedulerFor(account.app, DAY_MS);

    expect(account.app.smsSender.sentMessages).toHaveLength(1);
  });

  it('runs as many statements for 500 rows as for 5', async () => {
    const query = vi.spyOn(pg.Client.prototype, 'query');
    onTestFinished(() => query.mockRestore());
    const countStatements = async (rowsPerTab: number) => {
      const { app, user, restoreSheet } = await createBackupAccount();
      const cells = {
        name: 'Name',
        title: 'Title',
        body: 'Text',
        sendAt: '2027-03-04 09:00',
        phone: '+14155550132',
      };
      const rows = Array.from({ length: rowsPerTab }, (_, id) => ({
        ...cells,
        id,
        messageId: id,
        groupId: id,
      }));
      app.sheetStore.setSpreadsheet(
        user.id,
        DATA_TAB_NAMES.map((name) => buildTab(name, rows)),
      );
      query.mockClear();
      await restoreSheet();
      return query.mock.calls.length;
    };

    const expectedCount = await countStatements(1);
    const statementCount = await countStatements(100);

    expect(expectedCount).toBeGreaterThan(0);
    expect(statementCount).toBe(expectedCount);
  });

  it('does not send a message whose state cell cancels it', async () => {
    const account = await createBackedUpAccount({
      messages: [buildMessageRecord({ sendAt: IN_ONE_HOUR })],
    });
    account.editFirstRow('Messages', { state: 'cancelled' });

    await account.restoreSheet();
    await runSchedulerFor(account.app, DAY_MS);

    expect(account.app.smsSender.sentMessages).toEqual([]);
  });

  it('leaves nothing to restore after changing the repeat of a message that has run since the backup', async () => {
    const message = buildMessageRecord({ sendAt: IN_ONE_HOUR, repeat: 'daily' });
    const account = await createBackedUpAccount({ messages: [message] });
    await runSchedulerFor(account.app, DAY_MS);
    account.editFirstRow('Messages', { repeat: 'weekly' });

    await account.restoreSheet();

    expect(await account.previewRestore()).toMatchObject({ changes: [], rejections: [] });
  });
});
