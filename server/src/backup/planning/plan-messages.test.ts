import { describe, expect, it } from 'vitest';
import { buildTab, type RowCells } from '../../../test/factories/sheet.js';
import { planSheet } from '../../../test/support/plan-sheet.js';

function planNewMessage(cells: RowCells<'Messages'>, phones = ['+14155550132']) {
  return planSheet([
    buildTab('Messages', [{ id: 1, body: 'Stock count', sendAt: '2027-03-04 09:00', ...cells }]),
    buildTab(
      'Recipients',
      phones.map((phone) => ({ messageId: '1', phone })),
    ),
  ]);
}

describe('a new message', () => {
  it('reports when and to how many people it goes', async () => {
    const { report } = await planNewMessage({ repeat: 'Weekly' }, ['+14155550132', '+14155550133']);

    expect(report.changes[0]?.schedule).toEqual({
      nextRunAt: '2027-03-04T14:00:00.000Z',
      repeat: 'weekly',
      recipientCount: 2,
    });
  });

  it('starts a weekdays repeat on the Monday after a weekend sendAt', async () => {
    const { records } = await planNewMessage({ sendAt: '2027-03-06 09:00', repeat: 'weekdays' });

    expect(records.messages[0]?.nextRunAt).toEqual(new Date('2027-03-08T14:00Z'));
  });

  it.each([
    [{ sendAt: '2027-01-04 09:00' }, 'cancelled_send_at_passed'],
    [{ sendAt: '2027-01-04 09:00', repeat: 'daily' }, 'cancelled_send_at_passed'],
    [{ state: 'sent' }, 'cancelled_by_state'],
    [{ state: 'cancelled' }, 'cancelled_by_state'],
    [{ state: 'draft' }, 'cancelled_by_state'],
  ])('with %j is imported as cancelled', async (cells, warning) => {
    const { report, records } = await planNewMessage(cells);

    expect(records.messages).toMatchObject([{ state: 'cancelled', nextRunAt: null }]);
    expect(report.changes[0]).toMatchObject({ warning, schedule: null });
  });

  it.each([
    ['2027-03-20T09:00:00-05:00', 'utc_offset_differs'],
    ['2027-03-20T09:00:00-04:00', null],
  ])('at %s has the warning %s', async (sendAt, warning) => {
    const { report } = await planNewMessage({ sendAt });

    expect(report.changes[0]?.warning).toBe(warning);
  });

  it.each([
    [{ sendAt: '2027-01-15T08:01:00Z' }, 'send_at_too_soon', 'sendAt'],
    [{ body: 'Finish {Task}' }, 'placeholder_field_missing', 'taskTitle'],
    [{ repeat: 'daily', repeatUntil: '2027-03-03' }, 'repeat_until_before_send_at', 'repeatUntil'],
    [{ repeat: 'biweekly' }, 'invalid_repeat', 'repeat'],
    [{ deadline: '03/04/2027' }, 'ambiguous_date', 'deadline'],
  ])('with %j is rejected as %s', async (cells, code, column) => {
    const { report } = await planNewMessage(cells);

    expect(report.rejections[0]).toMatchObject({ tab: 'Messages', code, column });
  });

  it('rejects its recipients as parent_rejected when it is rejected', async () => {
    const { report } = await planNewMessage({ body: '' });

    expect(report).toMatchObject({
      addCount: 0,
      rejections: [{ code: 'required' }, { tab: 'Recipients', code: 'parent_rejected' }],
    });
  });

  it.each([[[]], [['415']]])('is rejected with the recipients %j', async (phones) => {
    const { report, records, cellWrites } = await planNewMessage({}, phones);

    expect(report.rejections[0]).toMatchObject({ tab: 'Messages', code: 'no_recipients' });
    expect([...records.messages, ...cellWrites]).toEqual([]);
  });
});
