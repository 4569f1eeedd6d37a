import type { CountryCode } from 'libphonenumber-js/max';

import { type ContactsService, readContactPages } from '@/lib/contacts-service';

import { buildContactEntries } from './contact-entries';
import { addToSections, type ContactSection } from './contact-sections';

/** About one frame of parsing without a JIT. Android runs a timer at most once per frame. */
const BATCH_SIZE = 40;

/**
 * Yields all sections so far after the first batch of contacts, and again after each page. It
 * returns to the event loop between batches, so that typing and scrolling continue.
 */
export async function* loadContactSections(
  service: Pick<ContactsService, 'listContacts'>,
  region: CountryCode,
): AsyncGenerator<ContactSection[]> {
  let sections: ContactSection[] = [];

  for await (const contacts of readContactPages(service)) {
    for (let startIndex = 0; startIndex < contacts.length; startIndex += BATCH_SIZE) {
      const isFirstBatch = sections.length === 0;
      const entries = contacts
        .slice(startIndex, startIndex + BATCH_SIZE)
        .flatMap((contact) => buildContactEntries(contact, region));
      sections = addToSections(sections, entries);
      if (isFirstBatch) {
        yield sections;
      }
      await new Promise((resolve) => setTimeout(resolve, 0));
    }
    yield sections;
  }
}
