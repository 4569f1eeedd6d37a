import { compareStrings } from '@/lib/text';

import type { ContactEntry } from './contact-entries';

export type ContactSection = { title: string; entries: ContactEntry[] };

/** Holds the contacts that have no name, or one that starts with a digit. It comes last. */
const OTHER_TITLE = '#';

/** Returns `sections` with `entries` added. Only the sections that gain an entry are sorted again. */
export function addToSections(
  sections: ContactSection[],
  entries: ContactEntry[],
): ContactSection[] {
  const changedEntriesByTitle = new Map<string, ContactEntry[]>();
  for (const entry of entries) {
    const title = getSectionTitle(entry);
    const sectionEntries = changedEntriesByTitle.get(title) ?? [
      ...(sections.find((section) => section.title === title)?.entries ?? []),
    ];
    sectionEntries.push(entry);
    changedEntriesByTitle.set(title, sectionEntries);
  }

  const changedSections = Array.from(changedEntriesByTitle, ([title, sectionEntries]) => ({
    title,
    entries: sectionEntries.sort((left, right) => compareStrings(left.sortKey, right.sortKey)),
  }));
  return sections
    .filter((section) => !changedEntriesByTitle.has(section.title))
    .concat(changedSections)
    .sort(compareSections);
}

function getSectionTitle(entry: ContactEntry): string {
  return /^\p{L}/u.exec(entry.sortKey)?.[0].toUpperCase() ?? OTHER_TITLE;
}

function compareSections(left: ContactSection, right: ContactSection): number {
  return (
    Number(left.title === OTHER_TITLE) - Number(right.title === OTHER_TITLE) ||
    compareStrings(left.title, right.title)
  );
}
