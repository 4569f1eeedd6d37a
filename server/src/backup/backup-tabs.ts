import { Temporal } from 'temporal-polyfill';
import type { GroupRecord } from '../groups/groups.repository.js';
import type { MessageRecord } from '../messages/message-write.repository.js';
import { type AccountRecords, formatMessageLabel, getDisplayedSendAt } from './account-records.js';
import type { DeviceContact } from './backup.dto.js';
import { type ColumnName, TAB_COLUMNS, type TabName } from './sheet/sheet-format.js';
import type { TabContent } from './sheet/sheet-store.js';
import { forEachInSlices } from './time-slices.js';

/** Google refuses the whole write if one cell is longer. */
const MAX_CELL_LENGTH = 50_000;

type Cells<Name extends TabName> = Record<ColumnName<Name>, string | null | undefined>;

export async function buildDataTabs(
  { messages, groups, templates }: AccountRecords,
  timeZone: string,
): Promise<TabContent[]> {
  return [
    await buildTab('Messages', messages, (message) => [formatMessageCells(message, timeZone)]),
    await buildTab('Recipients', messages, formatRecipientRows),
    await buildTab('Groups', groups, (group) => [group]),
    await buildTab('Members', groups, formatMemberRows),
    await buildTab('Templates', templates, (template) => [template]),
  ];
}

export function buildContactsTab(contacts: readonly DeviceContact[]): Promise<TabContent> {
  return buildTab('Contacts', contacts, formatContactRows);
}

async function buildTab<Name extends TabName, Item>(
  title: Name,
  items: readonly Item[],
  formatRows: (item: Item) => Cells<Name>[],
): Promise<TabContent> {
  const columns: readonly ColumnName<Name>[] = TAB_COLUMNS[title];
  const rows: string[][] = [[...columns]];
  await forEachInSlices(items, (item) => {
    for (const cells of formatRows(item)) rows.push(columns.map((column) => cells[column] ?? ''));
  });
  return { title, rows };
}

function formatMessageCells(message: MessageRecord, timeZone: string): Cells<'Messages'> {
  const instant = Temporal.Instant.fromEpochMilliseconds(getDisplayedSendAt(message).getTime());
  // A repeat that is sending at this moment would otherwise be restored as cancelled.
  const state = message.nextRunAt ? 'scheduled' : message.state;
  return { ...message, sendAt: instant.toString({ timeZone }), state };
}

function formatRecipientRows(message: MessageRecord): Cells<'Recipients'>[] {
  const messagePreview = formatMessageLabel(message);
  return message.recipients.map(({ id, name, phoneE164, sourceGroupId }) => ({
    id,
    messageId: message.id,
    messagePreview,
    name,
    phone: phoneE164,
    sourceGroupId,
  }));
}

function formatMemberRows(group: GroupRecord): Cells<'Members'>[] {
  return group.members.map(({ id, name, phoneE164 }) => ({
    id,
    groupId: group.id,
    groupName: group.name,
    name,
    phone: phoneE164,
  }));
}

/** A contact without a number still gets a row, so that the tab lists the whole address book. */
function formatContactRows({ id, name, phones }: DeviceContact): Cells<'Contacts'>[] {
  return (phones.length > 0 ? phones : [{ number: '' }]).map(({ label, number }) => ({
    id: sanitizeDeviceText(id),
    name: sanitizeDeviceText(name),
    label: sanitizeDeviceText(label),
    phone: sanitizeDeviceText(number),
  }));
}

/** One malformed contact must not fail the backup of the others. */
function sanitizeDeviceText(text: string | null | undefined): string | undefined {
  return text?.replaceAll('\0', '').slice(0, MAX_CELL_LENGTH).toWellFormed();
}
