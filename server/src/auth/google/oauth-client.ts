import { OAuth2Client, type OAuth2ClientOptions } from 'google-auth-library';
import { z } from 'zod';

const DEFAULT_TIMEOUT_MS = 10_000;

export interface GoogleSettings {
  /** The OAuth client of type "Web application", which the app passes as `webClientId`. */
  clientId: string;
  clientSecret: string;
  /** Per HTTP request. The library has no default timeout. */
  timeoutMs: number;
  endpoints?: OAuth2ClientOptions['endpoints'];
}

export const googleSettingsSchema = z
  .object({ GOOGLE_CLIENT_ID: z.string(), GOOGLE_CLIENT_SECRET: z.string() })
  .transform((variables): GoogleSettings => ({
    clientId: variables.GOOGLE_CLIENT_ID,
    clientSecret: variables.GOOGLE_CLIENT_SECRET,
    timeoutMs: DEFAULT_TIMEOUT_MS,
  }));

export function createOAuthClient(settings: GoogleSettings): OAuth2Client {
  return new OAuth2Client({
    clientId: settings.clientId,
    clientSecret: settings.clientSecret,
    // A code from a phone is exchanged with an empty redirect_uri; `redirectUri: ''` is dropped.
    redirect_uris: [''],
    endpoints: settings.endpoints,
    transporterOptions: { timeout: settings.timeoutMs },
  });
}
