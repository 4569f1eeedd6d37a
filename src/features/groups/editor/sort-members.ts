import type { Person } from '@/features/contacts/person';
import { normalizeSearchText, compareStrings } from '@/lib/text';

/** Orders by name, nameless last. Unsaved members come first, so that an addition is visible. */
export function sortMembers(members: Person[], savedMembers: Person[] = []): Person[] {
  const savedPhones = new Set(savedMembers.map((member) => member.phoneE164));

  return members
    .map((member) => ({
      member,
      isSaved: savedPhones.has(member.phoneE164),
      sortKey: normalizeSearchText(member.name),
    }))
    .sort(
      (left, right) =>
        Number(left.isSaved) - Number(right.isSaved) ||
        Number(left.sortKey === '') - Number(right.sortKey === '') ||
        compareStrings(left.sortKey, right.sortKey),
    )
    .map(({ member }) => member);
}
