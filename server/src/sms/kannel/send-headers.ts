import type { CharacterSet } from 'split-sms';
import { signReference } from './callback-signature.js';
import type { KannelSettings } from './kannel-settings.js';

const CODING_BY_CHARACTER_SET = { GSM: '0', Unicode: '2' };
/** Requests every kind of receipt: 1 | 2 | 4 | 8 | 16. */
const RECEIPT_MASK = '31';
/** The carrier stops trying after 6 hours, the same limit that the scheduler has for a late text. */
const VALIDITY_MINUTES = '360';

interface OutboundSms {
  to: string;
  characterSet: CharacterSet;
  reference: string;
}

export function buildSendHeaders(
  { to, characterSet, reference }: OutboundSms,
  settings: KannelSettings,
): Record<string, string> {
  return {
    // If Kannel closed an idle connection just as it was reused, the outcome would be unknown.
    Connection: 'close',
    'Content-Type': 'text/plain; charset=UTF-8',
    'X-Kannel-Username': settings.username,
    'X-Kannel-Password': settings.password,
    'X-Kannel-To': to,
    // Kannel defaults to GSM, and replaces each character outside it with "?".
    'X-Kannel-Coding': CODING_BY_CHARACTER_SET[characterSet],
    'X-Kannel-Validity': VALIDITY_MINUTES,
    'X-Kannel-DLR-Mask': RECEIPT_MASK,
    'X-Kannel-DLR-URL': buildReceiptUrl(reference, settings),
  };
}

/** Kannel replaces `%d` with the receipt's status. */
function buildReceiptUrl(reference: string, settings: KannelSettings): string {
  const signature = signReference(reference, settings.callbackSecret);
  const query = new URLSearchParams({ reference, signature }).toString();
  return `${settings.callbackBaseUrl}/kannel/receipts?${query}&status=%d`;
}
