import { bodySchema, taskTitleSchema } from '../../messages/message-field-schemas.js';
import type { MessageRecord } from '../../messages/message-write.repository.js';
import { parseDateCell, type ParsedInstant, parseInstantCell } from './date-cell.js';
import { parseRepeatCell, parseStateCell } from './enum-cell.js';
import { combineCellResults, type RowResult } from './rejection.js';
import type { TableRow } from './table.js';
import { parseTextCell } from './text-cell.js';

export interface MessageCells extends Pick<
  MessageRecord,
  'taskTitle' | 'body' | 'sendAt' | 'repeat' | 'repeatUntil' | 'deadline'
> {
  offsetMinutes: ParsedInstant['offsetMinutes'];
  state: ReturnType<typeof parseStateCell>;
}

/** A column that the tab lacks takes its value from `stored`. */
export function parseMessageCells(
  cells: TableRow['cells'],
  stored: MessageRecord | undefined,
  timeZone: string,
): RowResult<MessageCells> {
  const { value: values, error } = combineCellResults({
    taskTitle: parseTextCell(cells.taskTitle, taskTitleSchema, stored?.taskTitle),
    body: parseTextCell(cells.body, bodySchema, stored?.body),
    sendAt: parseInstantCell(cells.sendAt, timeZone),
    repeat: parseRepeatCell(cells.repeat ?? stored?.repeat),
    repeatUntil: parseDateCell(cells.repeatUntil ?? stored?.repeatUntil ?? ''),
    deadline: parseDateCell(cells.deadline ?? stored?.deadline ?? ''),
  });
  if (error) return { error };

  const { taskTitle, body, sendAt, repeat, repeatUntil, deadline } = values;
  return {
    value: {
      taskTitle,
      body,
      sendAt: sendAt.instant,
      offsetMinutes: sendAt.offsetMinutes,
      repeat,
      repeatUntil: repeat === 'none' ? null : repeatUntil,
      deadline,
      state: parseStateCell(cells.state),
    },
  };
}
