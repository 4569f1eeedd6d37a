import { type CountryCode, parseDigits } from 'libphonenumber-js/max';

import type { DeviceContact } from '@/lib/contacts-service';
import { sanitizeName } from '@/lib/names';
import { normalizeSearchText } from '@/lib/text';
import { normalizePhoneNumber, type PhoneNumberResult } from '@rules/phone-number';

/** One number of one contact. */
export type ContactEntry = {
  /** Equal for entries that the picker merges: the E.164 number, where there is one. */
  key: string;
  name: string;
  label: string;
  /** As the device stores it. Empty for a contact that has no number. */
  rawNumber: string;
  phone: PhoneNumberResult;
  sortKey: string;
  /** The normalized name, then the number's digits as stored and in E.164. */
  searchText: string;
};

const MISSING_PHONE = { label: '', number: '' };

export function buildContactEntries(contact: DeviceContact, region: CountryCode): ContactEntry[] {
  // Android names a nameless contact after its number.
  const isNameless = contact.phones.some(({ number }) => number === contact.name);
  const name = isNameless ? '' : sanitizeName(contact.name);
  const searchName = isNameless ? '' : normalizeSearchText(contact.name);
  const sortKey = searchName.replace(/^[^\p{L}\p{N}]+/u, '');
  const phones = contact.phones.length === 0 && name !== '' ? [MISSING_PHONE] : contact.phones;

  return phones.map(({ label, number }) => {
    const phone = normalizePhoneNumber(number, region);
    return {
      key: phone.isValid ? phone.phoneE164 : `${name}:${number}`,
      name,
      label,
      rawNumber: number,
      phone,
      sortKey,
      searchText: [searchName, parseDigits(number), phone.isValid ? phone.phoneE164 : ''].join(' '),
    };
  });
}
