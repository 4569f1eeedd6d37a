import { describe, expect, it } from 'vitest';
import { buildMessageRecord } from '../../../test/factories/account-records.js';
import { buildTab, type RowCells } from '../../../test/factories/sheet.js';
import { planSheet } from '../../../test/support/plan-sheet.js';
import type { MessageRecord } from '../../messages/message-write.repository.js';

/** Mondays at 09:00 in New York, having run twice. */
const RUNNING_REPEAT: Partial<MessageRecord> = {
  repeat: 'weekly',
  sendAt: new Date('2027-01-04T14:00Z'),
  nextRunAt: new Date('2027-01-18T14:00Z'),
};

function planEdit(overrides: Partial<MessageRecord>, cells: RowCells<'Messages'>) {
  const message = buildMessageRecord(overrides);
  const { id, body, repeat, state } = message;
  const sendAt = (message.nextRunAt ?? message.sendAt).toISOString();
  const tab = buildTab('Messages', [{ id, body, sendAt, repeat, state, ...cells }]);
  return planSheet([tab], { messages: [message] });
}

describe('a scheduled message', () => {
  it('is rescheduled by a new sendAt', async () => {
    const { records } = await planEdit({}, { sendAt: '2027-03-04 08:30' });

    expect(records.messages[0]?.nextRunAt).toEqual(new Date('2027-03-04T13:30Z'));
  });

  it('is rescheduled by a new offset', async () => {
    const { records } = await planEdit({}, { sendAt: '2027-03-04T09:00:00-08:00' });

    expect(records.messages[0]?.nextRunAt).toEqual(new Date('2027-03-04T17:00Z'));
  });

  it.each([
    [{ sendAt: '2027-01-04 09:00' }, 'cancelled_send_at_passed'],
    [{ state: 'Cancelled' }, 'cancelled_by_state'],
  ])('is cancelled by %j', async (cells, warning) => {
    const { report, records } = await planEdit({}, cells);

    expect(records.messages).toMatchObject([{ state: 'cancelled', nextRunAt: null }]);
    expect(report.changes).toMatchObject([{ warning }]);
  });

  it.each(['sent', '', 'draft'])('ignores the state %j', async (state) => {
    const { report } = await planEdit({}, { state });

    expect(report.unchangedCount).toBe(1);
  });

  it('loses an optional value whose cell is blank', async () => {
    const { records } = await planEdit({ taskTitle: 'Payroll' }, { taskTitle: '' });

    expect(records.messages[0]?.taskTitle).toBeNull();
  });

  it('keeps the values whose columns and tabs are missing', async () => {
    const message = buildMessageRecord({
      taskTitle: 'Payroll',
      deadline: '2027-03-05',
      repeat: 'daily',
      repeatUntil: '2027-04-01',
    });
    const cells = { id: message.id, body: 'Edited', sendAt: message.sendAt.toISOString() };

    const { records } = await planSheet([buildTab('Messages', [cells], ['id', 'body', 'sendAt'])], {
      messages: [message],
    });

    expect(records.messages).toEqual([{ ...message, body: 'Edited' }]);
  });
});

describe('a running repeat', () => {
  it.each(['2027-01-04 09:00', '2027-01-11 09:00', '2027-01-18 09:00', '2027-03-15 09:00'])(
    'is unchanged by the occurrence %s',
    async (sendAt) => {
      const { report } = await planEdit(RUNNING_REPEAT, { sendAt });

      expect(report.unchangedCount).toBe(1);
    },
  );

  it.each(['2027-01-11T09:00:00+01:00', '2027-01-18T09:00:00-08:00'])(
    'is unchanged by %s, which was backed up in another time zone',
    async (sendAt) => {
      const { report } = await planEdit(RUNNING_REPEAT, { sendAt });

      expect(report.unchangedCount).toBe(1);
    },
  );

  it('keeps its schedule when only the text is edited', async () => {
    const { records } = await planEdit(RUNNING_REPEAT, {
      body: 'Edited',
      sendAt: '2027-01-11 09:00',
    });

    expect(records.messages).toMatchObject([{ ...RUNNING_REPEAT, state: 'scheduled' }]);
  });

  it('restarts from its next occurrence when only repeat is edited', async () => {
    const { records } = await planEdit(RUNNING_REPEAT, { repeat: 'monthly' });

    expect(records.messages[0]?.sendAt).toEqual(RUNNING_REPEAT.nextRunAt);
  });

  it('moves to a later occurrence when repeat is edited too', async () => {
    const { records } = await planEdit(RUNNING_REPEAT, {
      repeat: 'none',
      sendAt: '2027-02-01 09:00',
    });

    expect(records.messages[0]?.nextRunAt).toEqual(new Date('2027-02-01T14:00Z'));
  });
});

describe.each(['sending', 'sent', 'partial', 'failed', 'cancelled'] as const)(
  'a %s message',
  (state) => {
    it('is not rescheduled by a row that still says scheduled', async () => {
      const { report } = await planEdit({ state }, { state: 'scheduled' });

      expect(report.unchangedCount).toBe(1);
    });

    it('rejects an edit, and names the edited column', async () => {
      const { report } = await planEdit({ state }, { sendAt: '2027-06-01 09:00' });

      expect(report.rejections).toMatchObject([{ code: 'message_not_editable', column: 'sendAt' }]);
    });
  },
);
