import fc from 'fast-check';
import type { AccountRecords } from '../../src/backup/account-records.js';
import { DATA_TAB_NAMES } from '../../src/backup/sheet/sheet-format.js';
import { computeNewSchedule } from '../../src/messages/schedule-edit.js';
import { REPEATS } from '../../src/messages/schedule.js';
import { buildGroupRecord, buildMessageRecord, buildTemplateRecord } from './account-records.js';

const TIME_ZONES = ['UTC', 'America/New_York', 'Asia/Kolkata', 'Australia/Lord_Howe'];
const PHONES = ['+14155550132', '+14155550133', '+16592345678', '+6592345678', '+491717654321'];

const text = fc.oneof(
  fc.constantFrom('=1+1', '+1 for this', '007', "'quoted", 'one\ntwo', 'id', 'TRUE', 'Drivers'),
  fc.string({ unit: 'grapheme', maxLength: 4 }).map((value) => `a${value}z`),
);
const id = fc.noBias(fc.uuid());

function createPeopleArbitrary(minLength: number) {
  const person = fc.record({
    id,
    name: fc.option(text, { nil: '' }),
    phoneE164: fc.constantFrom(...PHONES),
    sourceGroupId: fc.option(id),
  });
  return fc.uniqueArray(person, {
    minLength,
    maxLength: 3,
    selector: ({ phoneE164 }) => phoneE164,
  });
}

function createRecordsArbitrary(timeZone: string): fc.Arbitrary<AccountRecords> {
  const message = fc
    .record({
      id,
      taskTitle: fc.option(text),
      body: text,
      sendAt: fc.date({
        min: new Date('2027-01-16'),
        max: new Date('2028-03-01'),
        noInvalidDate: true,
      }),
      repeat: fc.constantFrom(...REPEATS),
      repeatUntil: fc.option(fc.constant('2028-06-30')),
      deadline: fc.option(fc.constant('2028-02-29')),
      state: fc.constantFrom('scheduled', 'scheduled', 'scheduled', 'sent', 'cancelled'),
      recipients: createPeopleArbitrary(1),
    })
    .map((fields) => {
      const { repeatUntil, nextRunAt } = computeNewSchedule(fields, timeZone);
      const isScheduled = fields.state === 'scheduled';
      return buildMessageRecord({
        ...fields,
        repeatUntil,
        nextRunAt: isScheduled ? nextRunAt : null,
      });
    });
  const group = fc.record({ id, name: text, members: createPeopleArbitrary(0) });
  const template = fc.record({ id, title: text, body: text });

  return fc.record({
    messages: fc.array(message, { maxLength: 6 }),
    groups: fc.array(group.map(buildGroupRecord), { maxLength: 3 }),
    templates: fc.array(template.map(buildTemplateRecord), { maxLength: 3 }),
  });
}

export const accountArbitrary = fc
  .constantFrom(...TIME_ZONES)
  .chain((timeZone) =>
    createRecordsArbitrary(timeZone).map((records) => ({ ...records, user: { timeZone } })),
  );

const key = fc.constantFrom('', 1, '1', 2, 'A');
const typedCells = {
  id: key,
  messageId: key,
  groupId: key,
  groupName: fc.constantFrom('', 'drivers', 'Bar'),
  name: fc.constantFrom('Drivers', 'Bar', 'Noor'),
  title: text,
  body: text,
  phone: fc.constantFrom(...PHONES, 4155550132, '(415) 555-0134', '415'),
  sendAt: fc.constantFrom(
    '2027-03-14 02:30',
    '6 Mar 2027 9am',
    46450.375,
    '2026-12-01 09:00',
    '3/4/2027',
  ),
  repeat: fc.constantFrom('', ...REPEATS),
  repeatUntil: fc.constantFrom('', '2027-12-31'),
  state: fc.constantFrom('', '', 'cancelled', 'sent'),
};

/** Valid and invalid rows to append, and cells to change in the first row of a tab. */
export const sheetEditsArbitrary = fc.record({
  newRows: fc.array(
    fc.record({ tab: fc.constantFrom(...DATA_TAB_NAMES), cells: fc.record(typedCells) }),
    { minLength: 10, maxLength: 25 },
  ),
  cellEdits: fc.array(
    fc.record({
      tab: fc.constantFrom(...DATA_TAB_NAMES),
      cells: fc.record(typedCells, { requiredKeys: [] }),
    }),
  ),
});
