import { CONTACT_PAGE_SIZE } from '@/lib/contacts-service';
import { buildDeviceContact, createFakeContactsService } from '@/test/fake-contacts-service';

import type { ContactSection } from './contact-sections';
import { loadContactSections } from './load-contact-sections';

/** Names descend, so each page sorts before the previous one. */
function createService(contactCount: number) {
  const names = Array.from({ length: contactCount }, (_, index) => `Contact ${9999 - index}`);
  const contacts = names.map((name) => buildDeviceContact(name, '4155550132'));
  return { names, service: createFakeContactsService({ contacts }) };
}

function listNames(sections: ContactSection[]): string[] {
  return sections.flatMap((section) => section.entries.map((entry) => entry.name));
}

it('yields the first rows before the rest of the first page is parsed', async () => {
  const { service } = createService(5000);

  const { value: sections } = await loadContactSections(service, 'US').next();

  expect(listNames(sections)).toHaveLength(40);
});

it('sorts the contacts of all pages together', async () => {
  const { service, names } = createService(CONTACT_PAGE_SIZE + 30);
  let lastSections: ContactSection[] = [];

  for await (const sections of loadContactSections(service, 'US')) {
    lastSections = sections;
  }

  expect(listNames(lastSections)).toEqual([...names].reverse());
});

it('lets a timer run while a page is parsed', async () => {
  const sectionIterator = loadContactSections(createService(100).service, 'US');
  await sectionIterator.next();
  const timerCallback = jest.fn();
  setTimeout(timerCallback, 0);

  await sectionIterator.next();

  expect(timerCallback).toHaveBeenCalled();
});
