import type { MessageRecord } from '../../messages/message-write.repository.js';
import { formatMessageLabel, indexById } from '../account-records.js';
import type { Table } from '../parsing/table.js';
import { parseKeyCell } from '../parsing/text-cell.js';
import { forEachInSlices, mapInSlices } from '../time-slices.js';
import { findAlreadyScheduledPhones } from './duplicate-sends.js';
import { findParentById, indexParents } from './parents.js';
import { planMessageRow } from './plan-message-row.js';
import { type ParentPlan, planPeople } from './plan-people.js';
import { listChangedRecords, type PlanContext, planRows, type RowOutcome } from './planned-row.js';

export async function planMessages(
  tables: Record<'Messages' | 'Recipients', Table>,
  storedMessages: readonly MessageRecord[],
  context: PlanContext,
): Promise<ParentPlan<MessageRecord>> {
  const storedById = indexById(storedMessages);
  const messageRows = await planRows(tables.Messages, context, (row) =>
    planMessageRow(row, storedById.get(row.id), context),
  );
  const parents = indexParents(storedMessages, messageRows, (message) => ({
    id: message.id,
    label: formatMessageLabel(message),
    storedPeople: message.recipients,
    errorCode: message.state === 'scheduled' ? undefined : 'message_not_editable',
  }));
  const changedById = indexById(listChangedRecords(messageRows));
  const alreadyScheduledPhones = await findAlreadyScheduledPhones(storedById, changedById);
  const { personRows, peopleByParentId } = await planPeople(
    {
      table: tables.Recipients,
      parentTable: tables.Messages,
      parents,
      findParent: (cells) => findParentById(parents, cells, 'messageId'),
      alreadyScheduledPhones,
    },
    context,
  );

  await forEachInSlices(peopleByParentId, ([id, people]) => {
    const message = changedById.get(id) ?? storedById.get(id);
    const recipients = people.map((person) => ({ sourceGroupId: null, ...person }));
    if (message) changedById.set(id, { ...message, recipients, updatedAt: context.currentTime });
  });
  const alreadyScheduledKeys = new Set(
    personRows
      .filter(({ outcome }) => outcome.error?.code === 'already_scheduled')
      .map(({ row }) => parseKeyCell(row.cells.messageId)),
  );
  const parentRows = await mapInSlices(messageRows, ({ row, outcome }) => ({
    row,
    outcome: applyRecipientCount(
      outcome,
      changedById.get(row.id)?.recipients.length ?? 0,
      alreadyScheduledKeys.has(row.key),
    ),
  }));
  const records = [...changedById.values()].filter(({ recipients }) => recipients.length > 0);
  return { parentRows, personRows, records };
}

function applyRecipientCount(
  outcome: RowOutcome<MessageRecord>,
  recipientCount: number,
  isAlreadyScheduled: boolean,
): RowOutcome<MessageRecord> {
  if (!outcome.value) return outcome;
  if (recipientCount === 0) {
    return {
      error: { code: isAlreadyScheduled ? 'already_scheduled' : 'no_recipients', column: 'id' },
    };
  }

  const { nextRunAt, repeat } = outcome.value.record;
  const schedule = nextRunAt && { nextRunAt: nextRunAt.toISOString(), repeat, recipientCount };
  return { value: { ...outcome.value, schedule } };
}
