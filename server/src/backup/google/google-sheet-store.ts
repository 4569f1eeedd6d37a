import { drive } from '@googleapis/drive';
import { sheets } from '@googleapis/sheets';
import { createOAuthClient, type GoogleSettings } from '../../auth/google/oauth-client.js';
import type { SheetAccount, SheetClient, SheetStore } from '../sheet/sheet-store.js';
import { GoogleSheetClient } from './google-sheet-client.js';

interface RequestOptions {
  timeoutMs: number;
  /** The delay before the first retry. It doubles with each further one. */
  retryDelayMs: number;
  /** Replaces the origin of the Sheets and Drive APIs. */
  rootUrl?: string;
}

const DEFAULT_REQUEST_OPTIONS: RequestOptions = { timeoutMs: 40_000, retryDelayMs: 500 };

export class GoogleSheetStore implements SheetStore {
  constructor(
    private readonly settings: GoogleSettings,
    private readonly requestOptions = DEFAULT_REQUEST_OPTIONS,
  ) {}

  createClient({ refreshToken }: SheetAccount): SheetClient {
    const { timeoutMs, retryDelayMs, rootUrl } = this.requestOptions;
    const auth = createOAuthClient({ ...this.settings, timeoutMs });
    auth.setCredentials({ refresh_token: refreshToken });

    // GoogleSheetClient retries whole steps; the libraries would retry only GET requests.
    const options = { auth, rootUrl, retry: false };
    return new GoogleSheetClient(
      sheets({ version: 'v4', ...options }).spreadsheets,
      drive({ version: 'v3', ...options }).files,
      retryDelayMs,
    );
  }

  getSpreadsheetUrl(spreadsheetId: string): string {
    return `https://docs.google.com/spreadsheets/d/${spreadsheetId}/edit`;
  }
}
