import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { buildMessageRecord, buildPersonRecord } from '../../../test/factories/account-records.js';
import { buildTab, type RowCells } from '../../../test/factories/sheet.js';
import { planSheet } from '../../../test/support/plan-sheet.js';
import type { MessageRecord } from '../../messages/message-write.repository.js';

const priya = buildPersonRecord({ name: 'Priya', phoneE164: '+14155550132' });
const tomas = buildPersonRecord({ name: 'Tomás', phoneE164: '+14155550133' });
const PRIYA_ROW = { id: priya.id, name: priya.name, phone: priya.phoneE164 };
const TOMAS_ROW = { id: tomas.id, name: tomas.name, phone: tomas.phoneE164 };
const NEW_ROW = { name: 'Noor', phone: '(415) 555-0134' };

function planRecipients(rows: RowCells<'Recipients'>[], overrides: Partial<MessageRecord> = {}) {
  const message = buildMessageRecord({ recipients: [priya, tomas], ...overrides });
  const tab = buildTab(
    'Recipients',
    rows.map((cells) => ({ messageId: message.id, ...cells })),
  );
  return planSheet([tab], { messages: [message] });
}

describe('planPeople', () => {
  it('appends a new person and keeps those that the sheet lacks', async () => {
    const { records } = await planRecipients([NEW_ROW]);

    expect(records.messages[0]?.recipients).toMatchObject([
      priya,
      tomas,
      { name: 'Noor', phoneE164: '+14155550134' },
    ]);
  });

  it('treats another spelling of the stored number as unchanged', async () => {
    const { report } = await planRecipients([{ ...PRIYA_ROW, phone: 14155550132 }]);

    expect(report.unchangedCount).toBe(1);
  });

  it('merges new rows that have one number', async () => {
    const { report } = await planRecipients([NEW_ROW, { phone: '415.555.0134' }]);

    expect(report).toMatchObject({ addCount: 1, unchangedCount: 1 });
  });

  it('updates the stored person with the number of a row that has no id', async () => {
    const { records } = await planRecipients([{ name: 'Priya Shah', phone: priya.phoneE164 }]);

    expect(records.messages[0]?.recipients).toEqual([{ ...priya, name: 'Priya Shah' }, tomas]);
  });

  it('prefers the row with the id over another row with the same number', async () => {
    const { report } = await planRecipients([{ name: 'Other', phone: priya.phoneE164 }, PRIYA_ROW]);

    expect(report.unchangedCount).toBe(2);
  });

  it('lets two people swap numbers', async () => {
    const { report } = await planRecipients([
      { ...PRIYA_ROW, phone: tomas.phoneE164 },
      { ...TOMAS_ROW, phone: priya.phoneE164 },
    ]);

    expect(report.updateCount).toBe(2);
  });

  it('rejects an update to the number of another person', async () => {
    const { report } = await planRecipients([{ ...PRIYA_ROW, phone: tomas.phoneE164 }, TOMAS_ROW]);

    expect(report.rejections).toMatchObject([
      { code: 'duplicate_phone', rowNumber: 2, otherRowNumber: 3 },
    ]);
  });

  it('rejects the rows beyond 200 people', async () => {
    const rows = Array.from({ length: 199 }, (_, index) => ({ phone: `+${12125551000 + index}` }));

    const { report } = await planRecipients(rows);

    expect(report.rejections).toMatchObject([
      { code: 'too_many_people', rowNumber: 200, limit: 200 },
    ]);
  });

  it.each([
    [{ messageId: '' }, 'required', 'messageId'],
    [{ messageId: 7 }, 'unknown_parent', 'messageId'],
    [{ sourceGroupId: 'Drivers' }, 'invalid_source_group', 'sourceGroupId'],
  ])('rejects %j as %s', async (cells, code, column) => {
    const { report } = await planRecipients([{ ...NEW_ROW, ...cells }]);

    expect(report.rejections).toMatchObject([{ code, column }]);
  });

  it('keeps the sourceGroupId of a deleted group', async () => {
    const sourceGroupId = randomUUID();

    const { records } = await planRecipients([{ ...NEW_ROW, sourceGroupId }]);

    expect(records.messages[0]?.recipients[2]?.sourceGroupId).toBe(sourceGroupId);
  });

  it('rejects only the changed recipients of a sent message', async () => {
    const { report } = await planRecipients([PRIYA_ROW, NEW_ROW], { state: 'sent' });

    expect(report.rejections).toMatchObject([{ code: 'message_not_editable', rowNumber: 3 }]);
  });

  it('rejects only the changed recipients of a rejected message', async () => {
    const message = buildMessageRecord({ recipients: [priya] });
    const tabs = [
      buildTab('Messages', [{ id: message.id, body: '' }]),
      buildTab(
        'Recipients',
        [PRIYA_ROW, NEW_ROW].map((cells) => ({ ...cells, messageId: message.id })),
      ),
    ];

    const { report } = await planSheet(tabs, { messages: [message] });

    expect(report.rejections).toMatchObject([
      { tab: 'Messages' },
      { code: 'parent_rejected', rowNumber: 3 },
    ]);
  });

  it('rejects moving a person to another parent', async () => {
    const source = buildMessageRecord({ recipients: [priya] });
    const target = buildMessageRecord({ recipients: [tomas] });
    const tab = buildTab('Recipients', [{ ...PRIYA_ROW, messageId: target.id }]);

    const { report } = await planSheet([tab], { messages: [source, target] });

    expect(report.rejections).toMatchObject([{ code: 'parent_changed', column: 'messageId' }]);
  });
});
