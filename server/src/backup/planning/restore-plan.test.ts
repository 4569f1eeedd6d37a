import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { buildTemplateRecord } from '../../../test/factories/account-records.js';
import { buildTab } from '../../../test/factories/sheet.js';
import { planSheet } from '../../../test/support/plan-sheet.js';
import { applyCellWrites } from '../sheet/sheet-content.js';

const NEW_ROW = { title: 'Holiday hours', body: 'Closed on Monday' };

describe('ids', () => {
  it('updates the record with a known id, and reports the old and new values', async () => {
    const template = buildTemplateRecord();
    const tab = buildTab('Templates', [{ ...template, body: 'We close at 6' }]);

    const { report } = await planSheet([tab], { templates: [template] });

    expect(report.changes).toMatchObject([
      {
        action: 'update',
        kind: 'template',
        label: 'Hours',
        rowNumber: 2,
        fields: [{ column: 'body', oldValue: 'We close at 5', newValue: 'We close at 6' }],
      },
    ]);
  });

  it('matches an id in any letter case and spacing', async () => {
    const template = buildTemplateRecord();
    const tab = buildTab('Templates', [{ ...template, id: ` ${template.id.toUpperCase()} ` }]);

    const { report } = await planSheet([tab], { templates: [template] });

    expect(report).toMatchObject({ unchangedCount: 1, changes: [] });
  });

  it('keeps an unknown UUID as the id', async () => {
    const id = randomUUID();

    const plan = await planSheet([buildTab('Templates', [{ id, ...NEW_ROW }])]);

    expect(plan).toMatchObject({ records: { templates: [{ id }] }, cellWrites: [] });
  });

  it.each(['', 1, 'new'])('assigns a UUID for the id %j and writes it back', async (id) => {
    const { records, cellWrites } = await planSheet([buildTab('Templates', [{ id, ...NEW_ROW }])]);

    expect(cellWrites).toEqual([
      { tabTitle: 'Templates', rowIndex: 1, columnIndex: 0, value: records.templates[0]?.id },
    ]);
  });

  it('rejects the second row with one id, and names the first', async () => {
    const tab = buildTab('Templates', [
      { id: 1, ...NEW_ROW },
      { id: '1', ...NEW_ROW },
    ]);

    const { report } = await planSheet([tab]);

    expect(report.rejections).toMatchObject([
      { code: 'duplicate_id', rowNumber: 3, otherRowNumber: 2 },
    ]);
  });

  it('rejects an id that is a formula error', async () => {
    const { report } = await planSheet([buildTab('Templates', [{ id: '#REF!', ...NEW_ROW }])]);

    expect(report.rejections).toMatchObject([{ code: 'formula_error', column: 'id' }]);
  });

  it('replaces a temporary key in the parent cell of a rejected row', async () => {
    const tabs = [
      buildTab('Groups', [{ id: 1, name: 'Drivers' }]),
      buildTab('Members', [{ groupId: 1, phone: '415' }]),
    ];

    const { records, cellWrites } = await planSheet(tabs);

    const membersTab = applyCellWrites(tabs, cellWrites)[1];
    expect(membersTab?.rows[1]).toEqual(['', records.groups[0]?.id, '', '', '415']);
  });
});

describe('report', () => {
  it('plans the valid rows around a rejected one', async () => {
    const tab = buildTab('Templates', [NEW_ROW, { title: 'No body' }, NEW_ROW]);

    const { report } = await planSheet([tab]);

    expect(report).toMatchObject({
      addCount: 2,
      rejections: [{ tab: 'Templates', rowNumber: 3, code: 'required', column: 'body', value: '' }],
    });
  });

  it('plans the other tabs when one is rejected', async () => {
    const tabs = [
      buildTab('Groups', [{ name: 'Drivers' }], ['name']),
      buildTab('Templates', [NEW_ROW]),
    ];

    const { report } = await planSheet(tabs);

    expect(report).toMatchObject({
      addCount: 1,
      rejections: [{ tab: 'Groups', code: 'missing_column', column: 'id' }],
    });
  });

  it('reports a parent in a rejected tab as rejected, not as unknown', async () => {
    const tabs = [
      buildTab('Groups', [{ id: 1 }], ['id']),
      buildTab('Members', [{ groupId: 1, phone: '+14155550132' }]),
    ];

    const { report } = await planSheet(tabs);

    expect(report.rejections[1]).toMatchObject({ tab: 'Members', code: 'parent_rejected' });
  });

  it('truncates a long value between characters', async () => {
    const { report } = await planSheet([
      buildTab('Templates', [{ ...NEW_ROW, title: '😀'.repeat(99) }]),
    ]);

    expect(report.rejections[0]?.value).toBe(`${'😀'.repeat(39)}…`);
  });

  it('lists missing tabs and optional columns', async () => {
    const tabs = [
      buildTab('Messages', []),
      buildTab('Recipients', [], ['id', 'messageId', 'name', 'phone']),
      buildTab('Groups', []),
      buildTab('Members', []),
    ];

    const { report } = await planSheet(tabs);

    expect(report.missingParts).toEqual([
      { tab: 'Recipients', column: 'sourceGroupId' },
      { tab: 'Templates', column: null },
    ]);
  });

  it('changes planHash when a cell of an added row changes', async () => {
    const first = await planSheet([buildTab('Templates', [NEW_ROW])]);

    const second = await planSheet([buildTab('Templates', [{ ...NEW_ROW, body: 'Open' }])]);

    expect(second.report.planHash).not.toBe(first.report.planHash);
  });
});
