import { toInstant, toLocalDateTime } from '../src/messages/schedule.js';
import type { MessageHistory } from '../test/factories/message-history.js';
import { GROUPS, PEOPLE } from './seed-people.js';

const MINUTE_MS = 60_000;

/** Returns messages in every state, with their dates relative to `currentTime`. */
export function buildDemoMessages(currentTime: Date, timeZone: string): MessageHistory[] {
  const calendar = createCalendar(currentTime, timeZone);
  return [
    ...buildUpcomingMessages(calendar),
    ...buildSentMessages(calendar),
    ...buildUnsentMessages(calendar),
  ];
}

type Calendar = ReturnType<typeof createCalendar>;

function createCalendar(currentTime: Date, timeZone: string) {
  const today = toLocalDateTime(currentTime, timeZone).toPlainDate();
  return {
    daysToMonday: 8 - today.dayOfWeek,
    daysToMonthEnd: Math.max(1, today.daysInMonth - today.day),
    addMinutes: (minutes: number) => new Date(currentTime.getTime() + minutes * MINUTE_MS),
    getDate: (days: number) => today.add({ days }).toString(),
    getInstant: (days: number, time: string) =>
      toInstant(today.add({ days }).toPlainDateTime(time), timeZone),
  };
}

function listRecipients(groupKey: keyof typeof GROUPS): MessageHistory['recipients'] {
  const { id, members } = GROUPS[groupKey];
  return members.map((member) => ({ ...member, sourceGroupId: id }));
}

function buildUpcomingMessages(calendar: Calendar): MessageHistory[] {
  const { addMinutes, getDate, getInstant, daysToMonday, daysToMonthEnd } = calendar;
  return [
    {
      state: 'sending',
      body: 'Stocktake starts at 2. Bring your scanner.',
      recipients: listRecipients('warehouse'),
      sendAt: addMinutes(-1),
      // Spaced far wider than sendDelaySec, so that the message stays in this state for 20 minutes.
      latestResults: {
        7: { dueAt: addMinutes(4) },
        8: { dueAt: addMinutes(8) },
        9: { dueAt: addMinutes(12) },
        10: { dueAt: addMinutes(16) },
        11: { dueAt: addMinutes(20) },
      },
    },
    {
      state: 'scheduled',
      taskTitle: 'Supplier report',
      deadline: getDate(3),
      body: 'Hi {first name}, the supplier report is due {deadline}. Call me if anything is in the way.',
      recipients: [PEOPLE.daniel],
      sendAt: getInstant(1, '16:30'),
    },
    {
      state: 'scheduled',
      taskTitle: 'Timesheets',
      body: 'Hi {first name}, timesheets are due by noon today, please.',
      recipients: listRecipients('frontDesk'),
      sendAt: getInstant(daysToMonday - 35, '09:00'),
      repeat: 'weekly',
      latestResults: { 1: 'sent', 2: 'undelivered' },
      hasUnacknowledgedFailures: true,
    },
    {
      state: 'scheduled',
      taskTitle: 'Renew the van insurance',
      body: 'Renew the van insurance',
      recipients: [PEOPLE.sam],
      sendAt: getInstant(daysToMonday, '18:00'),
      repeat: 'yearly',
    },
    {
      state: 'scheduled',
      taskTitle: 'Vehicle check',
      body: 'Morning {first name}! Check tires, lights and fuel before you head out.',
      recipients: listRecipients('drivers'),
      sendAt: getInstant(daysToMonday - 14, '08:15'),
      repeat: 'weekdays',
      repeatUntil: getDate(daysToMonday + 25),
    },
    {
      state: 'scheduled',
      body: 'Month end: please send the invoices to accounting today.',
      recipients: [PEOPLE.priya],
      sendAt: getInstant(daysToMonthEnd, '10:00'),
      repeat: 'monthly',
    },
  ];
}

function buildSentMessages({ getDate, getInstant }: Calendar): MessageHistory[] {
  return [
    {
      state: 'sent',
      body: 'Pick up the new keys from reception.',
      recipients: [PEOPLE.wei],
      sendAt: getInstant(-1, '13:00'),
    },
    {
      state: 'partial',
      taskTitle: 'Fire drill',
      body: 'Fire drill at 11 today. Meet at the north gate.',
      recipients: listRecipients('warehouse'),
      sendAt: getInstant(-2, '09:30'),
      latestResults: { 4: 'outcome_unknown', 9: 'opted_out' },
    },
    {
      state: 'sent',
      body: 'Five years with us today, {first name}. Thank you! 🎉',
      recipients: [PEOPLE.tomas],
      sendAt: getInstant(-6, '10:00'),
    },
    {
      state: 'sent',
      taskTitle: 'Forklift certificate',
      deadline: getDate(-7),
      body: 'Hi {first name}, your forklift certificate runs out {deadline}. Please renew it.',
      recipients: [PEOPLE.amara, PEOPLE.rosa],
      sendAt: getInstant(-9, '09:00'),
    },
  ];
}

function buildUnsentMessages({ getInstant }: Calendar): MessageHistory[] {
  return [
    {
      state: 'cancelled',
      body: 'Team lunch at 12:30 in the break room. Pizza is on me.',
      recipients: listRecipients('frontDesk'),
      sendAt: getInstant(4, '11:00'),
    },
    {
      state: 'failed',
      body: 'Hi {first name}, the dock door is stuck again. Could you come by today?',
      recipients: [PEOPLE.victor],
      sendAt: getInstant(-3, '08:30'),
      latestResults: { 0: 'gateway_rejected' },
    },
    {
      state: 'cancelled',
      body: 'The bridge is closed. Take Route 84 this afternoon.',
      recipients: listRecipients('drivers'),
      sendAt: getInstant(-5, '14:00'),
      latestResults: { 1: 'cancelled', 2: 'cancelled' },
    },
    {
      state: 'failed',
      body: 'Please open up at 9 tomorrow for the electrician.',
      recipients: [PEOPLE.noor],
      sendAt: getInstant(-12, '17:00'),
      latestResults: { 0: 'send_window_exceeded' },
    },
  ];
}
