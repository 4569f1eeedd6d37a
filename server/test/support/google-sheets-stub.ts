import assert from 'node:assert';
import { GoogleSheetStore } from '../../src/backup/google/google-sheet-store.js';
import { startGoogleOAuthStub } from './google-oauth-stub.js';
import { sendJson, startHttpStub, type StubRequest } from './http-stub.js';
import { executeRequest, type StubFile } from './stub-drive.js';
import { getTabByRange } from './stub-spreadsheet.js';

/** Fails the next request whose path ends with `pathSuffix`. */
interface Fault {
  pathSuffix: string;
  /** Null sends no response. */
  statusCode: number | null;
  reason?: string;
  /** Whether the request takes effect although it fails. */
  isApplied?: boolean;
}

type Reply = [statusCode: number, body: object];

export const REFRESH_TOKEN = 'refresh-token';

/** Starts loopback stubs of Google's OAuth, Drive and Sheets APIs, and a real store that uses them. */
export async function startGoogleSheetsStub({ timeoutMs = 30_000 } = {}) {
  const files = new Map<string, StubFile>();
  const faults: Fault[] = [];

  const { url, requests } = await startHttpStub((request, response) => {
    const fault = faults.find(({ pathSuffix }) => request.url.pathname.endsWith(pathSuffix));
    if (fault) {
      faults.splice(faults.indexOf(fault), 1);
      if (fault.isApplied) executeRequest(files, request);
      if (fault.statusCode) sendJson(response, ...buildErrorReply(fault.statusCode, fault.reason));
    } else {
      sendJson(response, ...buildReply(files, request));
    }
  });
  const oauthStub = await startGoogleOAuthStub();
  const store = new GoogleSheetStore(oauthStub.settings, {
    rootUrl: url,
    timeoutMs,
    retryDelayMs: 1,
  });

  function getFile(fileId: string): StubFile {
    const file = files.get(fileId);
    assert(file, `The file ${fileId} does not exist`);
    return file;
  }

  return {
    store,
    client: store.createClient({ userId: 'user', refreshToken: REFRESH_TOKEN }),
    oauthStub,
    files,
    faults,
    requests,
    getFile,
    getTab: (fileId: string, title: string) => getTabByRange(getFile(fileId).tabs, `'${title}'`),
  };
}

function buildReply(files: Map<string, StubFile>, request: StubRequest): Reply {
  if (!request.headers.authorization?.startsWith('Bearer access-')) return buildErrorReply(401);
  try {
    const body = executeRequest(files, request);
    return body ? [200, body] : buildErrorReply(404, 'notFound');
  } catch (error) {
    return buildErrorReply(400, String(error));
  }
}

function buildErrorReply(code: number, reason = 'backendError'): Reply {
  return [code, { error: { code, message: reason, errors: [{ reason }] } }];
}
