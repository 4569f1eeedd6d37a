import { describe, expect, it } from 'vitest';
import { buildMessageRecord } from '../../../test/factories/account-records.js';
import { buildTab, type RowCells } from '../../../test/factories/sheet.js';
import { planSheet } from '../../../test/support/plan-sheet.js';

const stored = buildMessageRecord();
const STORED_CELLS = { body: stored.body, sendAt: stored.sendAt.toISOString() };
const STORED_PHONE = '(415) 555-0132';

function planNewMessage(messageRows: RowCells<'Messages'>[], phones = [STORED_PHONE]) {
  const tabs = [
    buildTab(
      'Messages',
      messageRows.map((cells) => ({ ...STORED_CELLS, ...cells })),
    ),
    buildTab(
      'Recipients',
      phones.map((phone) => ({ messageId: 1, phone })),
    ),
  ];
  return planSheet(tabs, { messages: [stored] });
}

describe('a new message with the text and time of a scheduled one', () => {
  it('is rejected when all of its recipients already get that text', async () => {
    const { report } = await planNewMessage([{ id: 1 }]);

    expect(report).toMatchObject({
      addCount: 0,
      rejections: [{ code: 'already_scheduled' }, { code: 'already_scheduled' }],
    });
  });

  it('is added for its other recipients only', async () => {
    const { records } = await planNewMessage([{ id: 1 }], [STORED_PHONE, '+14155550133']);

    expect(records.messages).toMatchObject([{ recipients: [{ phoneE164: '+14155550133' }] }]);
  });

  it('is added when the same restore cancels the scheduled one', async () => {
    const { report } = await planNewMessage([{ id: 1 }, { id: stored.id, state: 'cancelled' }]);

    expect(report).toMatchObject({ addCount: 2, rejections: [] });
  });
});

describe('a new message to a recipient of a scheduled one', () => {
  it.each([{ body: 'Stock count' }, { taskTitle: 'Payroll' }, { sendAt: '2027-03-05 09:00' }])(
    'is added when it differs in %j',
    async (cells) => {
      const { report } = await planNewMessage([{ id: 1, ...cells }]);

      expect(report).toMatchObject({ addCount: 2, rejections: [] });
    },
  );
});
