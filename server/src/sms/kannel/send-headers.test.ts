import { describe, expect, it } from 'vitest';
import { buildKannelSettings } from '../../../test/factories/kannel-settings.js';
import { signReference } from './callback-signature.js';
import { buildSendHeaders } from './send-headers.js';

const SETTINGS = buildKannelSettings();
const SMS = { to: '+14155550132', body: 'Hello', reference: 'reference-1' };

describe('buildSendHeaders', () => {
  it.each([
    ['Hello\n- Dana', '0'],
    ['Café €5 {ok}', '0'],
    ['Don’t', '2'],
    ['Привет', '2'],
    ['😀', '2'],
  ])('sends %j with coding %s', (body, expectedCoding) => {
    const headers = buildSendHeaders({ ...SMS, body }, SETTINGS);

    expect(headers['X-Kannel-Coding']).toBe(expectedCoding);
  });

  it('requests receipts at a signed URL with an unescaped status placeholder', () => {
    const signature = signReference('reference-1', SETTINGS.callbackSecret);

    const headers = buildSendHeaders(SMS, SETTINGS);

    expect(headers['X-Kannel-DLR-URL']).toBe(
      `http://127.0.0.1:3000/kannel/receipts?reference=reference-1&signature=${signature}&status=%d`,
    );
  });
});
