import { computeFirstRunAt, isOccurrence, isSameInstant, type Schedule } from './schedule.js';

type ScheduleFields = Omit<Schedule, 'timeZone'>;

export interface ScheduleEdit extends ScheduleFields {
  /** Null when `repeatUntil` leaves no occurrence, which `validateMessage` refuses. */
  nextRunAt: Date | null;
  /** Whether the user chose a new time, to which the minimum lead time applies. */
  isSendAtChanged: boolean;
}

export function computeNewSchedule(fields: ScheduleFields, timeZone: string): ScheduleEdit {
  const { sendAt, repeat } = fields;
  const repeatUntil = repeat === 'none' ? null : fields.repeatUntil;
  const nextRunAt = computeFirstRunAt({ sendAt, repeat, repeatUntil, timeZone });
  return { sendAt, repeat, repeatUntil, nextRunAt, isSendAtChanged: true };
}

/** Applies `changes` to the schedule of a message. An undefined field keeps its value. */
export function computeEditedSchedule(
  current: Schedule & { nextRunAt: Date | null },
  changes: Partial<ScheduleFields>,
  currentTime: Date,
): ScheduleEdit {
  const { sendAt, repeat = current.repeat, repeatUntil = current.repeatUntil } = changes;
  if (sendAt && isNewSendAt(current, sendAt, currentTime)) {
    return computeNewSchedule({ sendAt, repeat, repeatUntil }, current.timeZone);
  }

  const remaining = computeNewSchedule(
    { sendAt: current.nextRunAt ?? current.sendAt, repeat, repeatUntil },
    current.timeZone,
  );
  if (repeat !== current.repeat) return { ...remaining, isSendAtChanged: false };

  return {
    ...remaining,
    sendAt: current.sendAt,
    nextRunAt: repeatUntil === current.repeatUntil ? current.nextRunAt : remaining.nextRunAt,
    isSendAtChanged: false,
  };
}

/**
 * The editor shows `nextRunAt` as the send time, and that occurrence may have run before a queued
 * edit arrives. Neither value is a new time.
 */
function isNewSendAt(
  current: Schedule & { nextRunAt: Date | null },
  sendAt: Date,
  currentTime: Date,
): boolean {
  if (isSameInstant(sendAt, current.nextRunAt ?? current.sendAt)) return false;
  return (
    sendAt > currentTime ||
    !(isSameInstant(sendAt, current.sendAt) || isOccurrence(current, sendAt))
  );
}
