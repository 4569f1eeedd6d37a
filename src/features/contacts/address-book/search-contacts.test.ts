import type { CountryCode } from 'libphonenumber-js/max';

import type { DeviceContact } from '@/lib/contacts-service';
import { buildDeviceContact } from '@/test/fake-contacts-service';

import { buildContactEntries } from './contact-entries';
import { addToSections } from './contact-sections';
import { searchContacts } from './search-contacts';

function listItems(contacts: DeviceContact[], query = '', region: CountryCode = 'US') {
  const entries = contacts.flatMap((contact) => buildContactEntries(contact, region));
  return searchContacts(addToSections([], entries), query, region);
}

function listEntries(...parameters: Parameters<typeof listItems>) {
  return listItems(...parameters).filter((item) => typeof item !== 'string');
}

function listNames(...parameters: Parameters<typeof listItems>) {
  return listEntries(...parameters).map((entry) => entry.name);
}

function buildContacts(...names: string[]) {
  return names.map((name, index) => buildDeviceContact(name, `415 555 0${100 + index}`));
}

describe('sections', () => {
  it('sorts names without regard to case, accents or a leading symbol', () => {
    const contacts = buildContacts('Ezra', '⭐ Erin', 'Émile', 'eddie', 'Amara');

    expect(listNames(contacts)).toEqual(['Amara', 'eddie', 'Émile', '⭐ Erin', 'Ezra']);
  });

  it.each([
    ['Émile', 'E'],
    ['Łukasz', 'L'],
    ['🔧 Mike', 'M'],
    ['ирина', 'И'],
    ['王芳', '王'],
    ['24/7 Locksmith', '#'],
    ['❤️', '#'],
    ['', '#'],
  ])('lists "%s" under %s', (name, expectedTitle) => {
    expect(listItems(buildContacts(name))[0]).toBe(expectedTitle);
  });

  it('orders Latin sections before other alphabets, and # last', () => {
    const items = listItems(buildContacts('', 'Ирина', 'Zoë', 'Amara'));

    expect(items.filter((item) => typeof item === 'string')).toEqual(['A', 'Z', 'И', '#']);
  });

  it('omits a section that has no match', () => {
    expect(listItems(buildContacts('Amara', 'Zoë'), 'zoe')).not.toContain('A');
  });
});

describe('entries', () => {
  it('lists each number of a contact', () => {
    const entries = listEntries([buildDeviceContact('Amara', '415 555 0164', '628 555 0109')]);

    expect(entries.map((entry) => entry.key)).toEqual(['+14155550164', '+16285550109']);
  });

  it('merges one number that is stored in several formats and contacts', () => {
    const contacts = [
      buildDeviceContact('Amara', '(415) 555-0132', '415.555.0132', '\u202D+14155550132\u202C'),
      buildDeviceContact('Amara Obi', '1-415-555-0132', '415\u00A0555\u20110132'),
    ];

    expect(listNames(contacts)).toEqual(['Amara']);
  });

  it('prefers a named contact to a nameless duplicate', () => {
    const contacts = [
      buildDeviceContact('', '4155550132'),
      buildDeviceContact('Zoë', '4155550132'),
    ];

    expect(listNames(contacts)).toEqual(['Zoë']);
  });

  it('lists a shared number under the name that was searched for', () => {
    const contacts = [
      buildDeviceContact('Rosa', '5105550102'),
      buildDeviceContact('Victor', '5105550102'),
    ];

    expect(listNames(contacts, 'victor')).toEqual(['Victor']);
  });

  it('treats a contact that is named after its number as nameless', () => {
    expect(listNames([buildDeviceContact('(925) 555-0114', '(925) 555-0114')])).toEqual(['']);
  });

  it('keeps an invalid number with its error', () => {
    const [entry] = listEntries([buildDeviceContact('Deli', '555-0190')]);

    expect(entry?.phone).toEqual({ isValid: false, error: 'phone_missing_area_code' });
  });

  it('omits a contact without a number when the query is blank', () => {
    expect(listItems([buildDeviceContact('Ben Carter')], ' ')).toEqual([]);
  });

  it('finds a contact without a number by name', () => {
    expect(listNames([buildDeviceContact('Ben Carter')], 'ben')).toEqual(['Ben Carter']);
  });
});

describe('search', () => {
  it.each([
    ['TOMAS', 'Tomás Rivera'],
    ['tomás', 'Tomas Rivera'],
    ['iver', 'Tomás Rivera'],
    [' rivera  tom ', 'Tomás Rivera'],
    ["o'connor", 'Grace O’Connor'],
    ['oconnor', 'Grace O’Connor'],
    ['soren moller', 'Søren Møller'],
    ['strauss', 'Anna Strauß'],
    ['СОКОЛ', 'Ирина Соколова'],
    ['ΚΏΣ', 'Κώστας'],
    ['芳', '王芳'],
    ['منصور', 'ليلى منصور'],
    ['(van', 'Mike (van repairs)'],
    ['24/7', '24/7 Locksmith'],
  ])('matches "%s" to the name %s', (query, name) => {
    expect(listNames(buildContacts(name, 'Daniel Kim'), query)).toEqual([name]);
  });

  it.each([
    ['US', '0164', '(415) 555-0164'],
    ['US', '(415) 555', '+14155550164'],
    ['US', '+1 415', '415.555.0164'],
    ['US', '1415', '415.555.0164'],
    ['US', '011 44 20', '+44 20 7946 0123'],
    ['US', '020 7946', '+44 20 7946 0123'],
    ['DE', '0171', '+49 171 7654321'],
    ['DE', '0049 171', '0171 7654321'],
    ['DE', '+49171', '0171 7654321'],
    ['EG', '٠١٠٠', '+201001234567'],
  ] as const)('in %s, matches "%s" to the number %s', (region, query, number) => {
    const contacts = [
      buildDeviceContact('Match', number),
      buildDeviceContact('Other', '+15105550148'),
    ];

    expect(listNames(contacts, query, region)).toEqual(['Match']);
  });

  it.each([
    ['US', '+1 (415) 555-0164', '4155550164'],
    ['US', '(415) 555-0164', '+14155550164'],
    ['DE', '0171 7654321', '+491717654321'],
    ['DE', '0049 171 7654321', '+491717654321'],
  ] as const)('in %s, matches every prefix of "%s" to %s', (region, query, number) => {
    const contacts = [buildDeviceContact('Match', number)];
    const prefixes = Array.from(query, (_, index) => query.slice(0, index + 1));

    const unmatchedPrefixes = prefixes.filter(
      (prefix) => listItems(contacts, prefix, region).length === 0,
    );

    expect(unmatchedPrefixes).toEqual([]);
  });

  it('requires every word to match', () => {
    expect(listNames(buildContacts('Daniel Kim', 'Amara Obi'), 'daniel obi')).toEqual([]);
  });
});
