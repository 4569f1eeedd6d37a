/** A recipient or group member. `name` is empty when it is unknown. */
export type Person = { name: string; phoneE164: string };

export function hasPhoneNumber(people: Person[], phoneE164: string): boolean {
  return people.some((person) => person.phoneE164 === phoneE164);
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
