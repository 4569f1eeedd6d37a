import { formatPersonCount } from '@/lib/text';

const LISTED_NAME_COUNT = 5;

export function formatMemberCount(memberCount: number): string {
  return memberCount === 0 ? 'No members yet' : formatPersonCount(memberCount);
}

/** Returns "Amara, Daniel and Lena". A long list ends in a count: "… and 12 more". */
export function formatNameList(names: string[]): string {
  const hiddenCount = names.length - LISTED_NAME_COUNT;
  const parts =
    hiddenCount > 1 ? [...names.slice(0, LISTED_NAME_COUNT), `${hiddenCount} more`] : names;
  return [parts.slice(0, -1).join(', '), parts.at(-1)].filter(Boolean).join(' and ');
}
