import { MAX_NAME_LENGTH } from '@rules/limits';

/** A recipient or group member. `name` is empty when it is unknown. */
export type Person = { name: string; phoneE164: string };

/** Returns a single-line name that the API accepts. Truncation never splits a surrogate pair. */
export function sanitizePersonName(name: string): string {
  return name
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim()
    .slice(0, MAX_NAME_LENGTH)
    .replace(/\p{Cs}/gu, '')
    .trim();
}

/** Compares two lists of people by number. */
export function diffPeople(previous: Person[], next: Person[]) {
  return { added: excludePeople(next, previous), removed: excludePeople(previous, next) };
}

export function excludePeople(people: Person[], excluded: Person[]): Person[] {
  const excludedPhones = new Set(excluded.map((person) => person.phoneE164));
  return people.filter((person) => !excludedPhones.has(person.phoneE164));
}

/** Returns the first word of the name, or the whole name when another of `people` shares it. */
export function getShortName({ name }: Person, people: Person[]): string {
  const getFirstWord = (text: string) => text.replace(/\s.*/, '');
  const firstWord = getFirstWord(name);
  const isShared = people.filter((person) => getFirstWord(person.name) === firstWord).length > 1;
  // A title such as "Dr." or an emoji does not identify a person.
  return isShared || !/[\p{L}\p{M}]$/u.test(firstWord) ? name : firstWord;
}
