import type { KannelSettings } from '../../src/sms/kannel/kannel-settings.js';

export function buildKannelSettings(gatewayUrl = 'http://127.0.0.1:13013'): KannelSettings {
  return {
    sendUrl: `${gatewayUrl}/cgi-bin/sendsms`,
    username: 'sendcue',
    password: 'kannel-password',
    callbackBaseUrl: 'http://127.0.0.1:3000',
    callbackSecret: 'callback-secret',
  };
}
