import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { buildGroupRecord, buildPersonRecord } from '../../../test/factories/account-records.js';
import { buildTab, type RowCells } from '../../../test/factories/sheet.js';
import { planSheet } from '../../../test/support/plan-sheet.js';

const drivers = buildGroupRecord({ name: 'Drivers' });
const groups = [
  drivers,
  ...['Kitchen', 'Night', 'night'].map((name) => buildGroupRecord({ name })),
];

function planMember(cells: RowCells<'Members'>, groupRows: RowCells<'Groups'>[] = []) {
  const membersTab = buildTab('Members', [{ name: 'Noor', phone: '+14155550134', ...cells }]);
  return planSheet([buildTab('Groups', groupRows), membersTab], { groups });
}

describe("a member's group", () => {
  it.each([
    ['groupId', { groupId: drivers.id }],
    ['groupName in any letter case and spacing', { groupName: ' DRIVERS ' }],
    [
      'groupId in a backed-up row with a former groupName',
      { id: randomUUID(), groupId: drivers.id, groupName: 'Van team' },
    ],
  ])('is found by %s', async (_reference, cells) => {
    const { records } = await planMember(cells);

    expect(records.groups).toMatchObject([{ id: drivers.id, members: [{ name: 'Noor' }] }]);
  });

  it('can be added in the same restore', async () => {
    const { records } = await planMember({ groupName: 'Bar' }, [{ name: 'Bar' }]);

    expect(records.groups).toMatchObject([{ name: 'Bar', members: [{ name: 'Noor' }] }]);
  });

  it.each(['Drivers', 'Couriers'])('is found as %s while it is renamed', async (groupName) => {
    const { records } = await planMember({ groupName }, [{ id: drivers.id, name: 'Couriers' }]);

    expect(records.groups).toMatchObject([{ name: 'Couriers', members: [{ name: 'Noor' }] }]);
  });

  it('is found by groupId in the copy of a row with a former groupName', async () => {
    const member = buildPersonRecord();
    const group = buildGroupRecord({ members: [member] });
    const reference = { groupId: group.id, groupName: 'Van team' };
    const tab = buildTab('Members', [
      { ...reference, name: 'Noor', phone: '+14155550134' },
      { ...reference, id: member.id, name: member.name, phone: member.phoneE164 },
    ]);

    const { report } = await planSheet([tab], { groups: [group] });

    expect(report).toMatchObject({ addCount: 1, rejections: [] });
  });

  it('is written to a blank groupId cell', async () => {
    const { cellWrites } = await planMember({ groupName: 'Drivers' });

    expect(cellWrites).toContainEqual({
      tabTitle: 'Members',
      rowIndex: 1,
      columnIndex: 1,
      value: drivers.id,
    });
  });

  it.each([
    ['required', {}],
    ['unknown_parent', { groupName: 'Bar' }],
    ['ambiguous_group_name', { groupName: 'Night' }],
    ['group_mismatch', { groupId: drivers.id, groupName: 'Kitchen' }],
    ['group_mismatch', { groupId: drivers.id, groupName: 'Kitchn' }],
  ])('is rejected as %s for %j', async (code, cells) => {
    const { report } = await planMember(cells);

    expect(report.rejections).toMatchObject([{ code, column: 'groupName' }]);
  });
});
