import { MAX_RECIPIENT_COUNT } from '../../rules/limits.js';
import { forEachInSlices } from '../time-slices.js';
import type { Parent, ParentColumn, Person } from './parents.js';
import { type PlannedRow, type RowOutcome, UNCHANGED } from './planned-row.js';

export interface PersonChange {
  parent: Parent;
  person: Person;
}

interface Candidate {
  rowNumber: number;
  isNew: boolean;
  person: Person;
}

/** The outcome of each candidate that is not applied, by row number. */
type Overrides = Map<number, RowOutcome<never>>;

/** Applies the rules that span the people of one parent: unique numbers and the size limit. */
export async function mergePeople(
  plannedRows: readonly PlannedRow<PersonChange>[],
  parentColumn: ParentColumn,
): Promise<{ personRows: PlannedRow<PersonChange>[]; peopleByParentId: Map<string, Person[]> }> {
  const rowNumbersById = new Map(
    plannedRows.toReversed().map(({ row }) => [row.id, row.rowNumber]),
  );
  const overrides: Overrides = new Map();
  const peopleByParentId = new Map<string, Person[]>();

  await forEachInSlices(groupByParent(plannedRows), ([parent, candidates]) => {
    const updates = candidates.filter(({ isNew }) => !isNew);
    const additions = candidates.filter(({ isNew }) => isNew);
    const updatedPeople = applyUpdates(parent.storedPeople, updates, rowNumbersById, overrides);
    const people = applyAdditions(updatedPeople, additions, overrides);

    for (const { rowNumber } of candidates) {
      if (overrides.has(rowNumber)) continue;
      if (parent.errorCode) {
        overrides.set(rowNumber, { error: { code: parent.errorCode, column: parentColumn } });
      } else {
        peopleByParentId.set(parent.id, people);
      }
    }
  });

  const personRows = plannedRows.map(({ row, outcome }) => ({
    row,
    outcome: overrides.get(row.rowNumber) ?? outcome,
  }));
  return { personRows, peopleByParentId };
}

function groupByParent(plannedRows: readonly PlannedRow<PersonChange>[]): Map<Parent, Candidate[]> {
  const candidatesByParent = new Map<Parent, Candidate[]>();
  for (const { row, outcome } of plannedRows) {
    if (!outcome.value) continue;
    const { parent, person } = outcome.value.record;
    const candidates = candidatesByParent.get(parent) ?? [];
    candidates.push({ rowNumber: row.rowNumber, isNew: !outcome.value.storedId, person });
    candidatesByParent.set(parent, candidates);
  }
  return candidatesByParent;
}

/**
 * Rejects an update to a number that another person keeps, since merging the two would delete a
 * record. Numbers are compared after all updates, so two people can swap theirs.
 */
function applyUpdates(
  storedPeople: readonly Person[],
  updates: readonly Candidate[],
  rowNumbersById: ReadonlyMap<string, number>,
  overrides: Overrides,
): Person[] {
  const updatesById = new Map(updates.map((update) => [update.person.id, update]));
  const people = storedPeople.map((stored) => updatesById.get(stored.id)?.person ?? stored);

  for (const stored of storedPeople.toReversed()) {
    const update = updatesById.get(stored.id);
    if (!update || update.person.phoneE164 === stored.phoneE164) continue;
    const other = people.find(
      ({ id, phoneE164 }) => phoneE164 === update.person.phoneE164 && id !== stored.id,
    );
    if (!other) continue;

    const otherRowNumber = rowNumbersById.get(other.id);
    overrides.set(update.rowNumber, {
      error: { code: 'duplicate_phone', column: 'phone', otherRowNumber },
    });
    const remainingUpdates = updates.filter((candidate) => candidate !== update);
    return applyUpdates(storedPeople, remainingUpdates, rowNumbersById, overrides);
  }
  return people;
}

/** An addition whose number the parent already has is merged, as in the API. */
function applyAdditions(
  people: readonly Person[],
  additions: readonly Candidate[],
  overrides: Overrides,
): Person[] {
  const peopleByPhone = new Map(people.map((person) => [person.phoneE164, person]));
  for (const { rowNumber, person } of additions) {
    if (peopleByPhone.has(person.phoneE164)) {
      overrides.set(rowNumber, UNCHANGED);
    } else if (peopleByPhone.size >= MAX_RECIPIENT_COUNT) {
      overrides.set(rowNumber, {
        error: { code: 'too_many_people', column: 'phone', limit: MAX_RECIPIENT_COUNT },
      });
    } else {
      peopleByPhone.set(person.phoneE164, person);
    }
  }
  return [...peopleByPhone.values()];
}
