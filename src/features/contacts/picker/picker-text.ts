import type { CountryCode } from 'libphonenumber-js/max';

import { formatPhoneNumber } from '@/lib/phone-numbers';
import { formatPersonCount } from '@/lib/text';
import { MAX_RECIPIENT_COUNT } from '@rules/limits';
import type { PhoneNumberError } from '@rules/phone-number';

import type { ContactEntry } from '../address-book/contact-entries';

export const PICKER_TITLE = 'Add from contacts';
export const SELECTION_LIMIT_MESSAGE = `The limit is ${MAX_RECIPIENT_COUNT} people. Remove one to add another.`;

const PHONE_ERROR_REASONS: Record<PhoneNumberError, string> = {
  phone_required: 'No phone number',
  phone_too_short: 'too short',
  phone_missing_area_code: 'needs an area code',
  phone_too_long: 'too long',
  phone_short_code: 'can’t get texts',
  phone_has_extension: 'has an extension',
  phone_multiple: 'more than one number',
  phone_invalid: 'not a valid number',
};

/** The system labels of iOS and Android that capitalizing does not make readable. */
const PHONE_LABELS = new Map([
  ['appleWatch', 'Apple Watch'],
  ['companyMain', 'Company'],
  ['faxHome', 'Home fax'],
  ['faxWork', 'Work fax'],
  ['iPhone', 'iPhone'],
  ['isdn', 'ISDN'],
  ['mms', 'MMS'],
  ['otherFax', 'Fax'],
  ['ttyTdd', 'TTY'],
  ['workMobile', 'Work mobile'],
  ['workPager', 'Work pager'],
]);

export function describeEntry(
  { name, label, rawNumber, phone }: ContactEntry,
  region: CountryCode,
) {
  const number = phone.isValid ? formatPhoneNumber(phone.phoneE164, region) : rawNumber;
  const subtitleNumber = name ? number : '';
  const subtitleParts = phone.isValid
    ? [formatPhoneLabel(label), subtitleNumber]
    : [subtitleNumber, PHONE_ERROR_REASONS[phone.error]];

  return {
    title: name || number,
    subtitle: subtitleParts.filter(Boolean).join(' · ') || 'No name',
  };
}

/** Replaces the spaces and hyphens inside a phone number with their no-break forms. */
export function preventNumberWrap(text: string): string {
  return text.replace(/([\d)]) (?=\d)/g, '$1\u00A0').replace(/-(?=\d)/g, '\u2011');
}

export function formatConfirmLabel(addedCount: number, removedCount: number): string {
  if (addedCount > 0 && removedCount > 0) {
    return `Add ${addedCount}, remove ${removedCount}`;
  }
  if (removedCount > 0) {
    return `Remove ${formatPersonCount(removedCount)}`;
  }
  return addedCount > 0 ? `Add ${formatPersonCount(addedCount)}` : 'Done';
}

function formatPhoneLabel(label: string): string {
  return PHONE_LABELS.get(label) ?? label.charAt(0).toUpperCase() + label.slice(1);
}
