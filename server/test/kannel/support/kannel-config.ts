import assert from 'node:assert';
import { readFile } from 'node:fs/promises';

export const SENDING_NUMBER = '+14155550000';
export const TEST_SECRET = '0123456789abcdef0123456789abcdef';

export interface KannelPorts {
  admin: number;
  smsbox: number;
  sendSms: number;
  carrier: number;
  server: number;
}

/** Returns kannel/kannel.conf with its placeholders filled in and its carrier replaced by a fake. */
export async function buildKannelConfig(
  ports: KannelPorts,
  spoolDirectory: string,
): Promise<string> {
  const replacements: [string | RegExp, string][] = [
    ['admin-port = 13000', `admin-port = ${ports.admin}`],
    ['smsbox-port = 13001', `smsbox-port = ${ports.smsbox}`],
    ['sendsms-port = 13013', `sendsms-port = ${ports.sendSms}`],
    ['127.0.0.1:3000', `127.0.0.1:${ports.server}`],
    ['/var/spool/kannel', spoolDirectory],
    ['CHANGE_SENDING_NUMBER', SENDING_NUMBER],
    [/CHANGE_(ADMIN_PASSWORD|KANNEL_PASSWORD|KANNEL_CALLBACK_SECRET)/g, TEST_SECRET],
    [
      /^smsc = smpp$.*/gms,
      `smsc = fake\nsmsc-id = carrier\nport = ${ports.carrier}\nour-host = 127.0.0.1\nconnect-allow-ip = 127.0.0.1\n`,
    ],
  ];
  let config = await readFile('kannel/kannel.conf', 'utf8');
  for (const [pattern, replacement] of replacements) {
    const updatedConfig = config.replaceAll(pattern, replacement);
    assert.notEqual(updatedConfig, config, `kannel.conf does not contain ${String(pattern)}`);
    config = updatedConfig;
  }
  return config;
}
