import { describe, expect, it } from 'vitest';
import { parseEnvironment } from './environment.js';
import { productionSettingsSchema } from './production-settings.js';

const REQUIRED_VARIABLES = {
  DATABASE_URL: 'postgres://sendcue:password@localhost/sendcue',
  ALLOWED_EMAILS: '@example.com',
  TOKEN_ENCRYPTION_KEY: 'ab'.repeat(32),
  GOOGLE_CLIENT_ID: 'client-id',
  GOOGLE_CLIENT_SECRET: 'client-secret',
  KANNEL_SEND_URL: 'http://127.0.0.1:13013/cgi-bin/sendsms',
  KANNEL_USERNAME: 'sendcue',
  KANNEL_PASSWORD: 'password',
  KANNEL_CALLBACK_BASE_URL: 'http://127.0.0.1:3000/',
  KANNEL_CALLBACK_SECRET: 'c'.repeat(32),
};

function parseSettings(overrides: Record<string, string | undefined> = {}) {
  return parseEnvironment(productionSettingsSchema, { ...REQUIRED_VARIABLES, ...overrides });
}

describe('production settings', () => {
  it('defaults to loopback, one send at a time and 1,000 texts a day', () => {
    expect(parseSettings().config).toMatchObject({
      host: '127.0.0.1',
      sendConcurrency: 1,
      dailySmsLimit: 1000,
    });
  });

  it.each(Object.keys(REQUIRED_VARIABLES))('requires %s', (name) => {
    expect(() => parseSettings({ [name]: undefined })).toThrow(`${name} is not set`);
  });

  it('reports all missing variables in one line', () => {
    const namesPattern = new RegExp(Object.keys(REQUIRED_VARIABLES).join('.*'));

    expect(() => parseEnvironment(productionSettingsSchema, {})).toThrow(namesPattern);
  });

  it.each([
    ['DATABASE_URL', 'mysql://localhost/sendcue'],
    ['ALLOWED_EMAILS', 'example.com'],
    ['ALLOWED_EMAILS', '*@example.com'],
    ['ALLOWED_EMAILS', ' , '],
    ['TOKEN_ENCRYPTION_KEY', 'abcdef'],
    ['DAILY_SMS_LIMIT', '0'],
    ['SEND_CONCURRENCY', '1.5'],
    ['TRUSTED_PROXIES', 'true'],
    ['KANNEL_SEND_URL', 'localhost:13013'],
    ['KANNEL_PASSWORD', 'pässword'],
    ['KANNEL_CALLBACK_SECRET', 'CHANGE_KANNEL_CALLBACK_SECRET'],
  ])('refuses %s=%s', (name, value) => {
    expect(() => parseSettings({ [name]: value })).toThrow(`${name}: `);
  });

  it('splits and lowercases ALLOWED_EMAILS', () => {
    const { config } = parseSettings({ ALLOWED_EMAILS: 'Dana@Example.com, @Example.org,' });

    expect(config.allowedEmails).toEqual(['dana@example.com', '@example.org']);
  });

  it('removes a trailing slash from KANNEL_CALLBACK_BASE_URL', () => {
    expect(parseSettings().kannelSettings.callbackBaseUrl).toBe('http://127.0.0.1:3000');
  });
});
