import { gaxios } from 'google-auth-library';
import { z } from 'zod';
import { ApiError } from '../../common/errors/api-error.js';

/** The token endpoint answers with a string, Sheets and Drive with an object. */
const errorBodySchema = z.object({
  error: z.union([
    z.string(),
    z.object({
      errors: z.array(z.object({ reason: z.string().optional() })).default([]),
      details: z.array(z.object({ reason: z.string().optional() })).default([]),
    }),
  ]),
});

const REAUTH_REASONS = [
  'invalid_grant',
  'insufficientPermissions',
  'ACCESS_TOKEN_SCOPE_INSUFFICIENT',
];
/** Drive reports an exceeded rate limit with status 403. */
const RATE_LIMIT_REASONS = ['rateLimitExceeded', 'userRateLimitExceeded'];

/** Whether the file was deleted, or this app's access to that one file was removed. */
export function isFileUnavailableError(error: unknown): boolean {
  if (!(error instanceof gaxios.GaxiosError)) return false;
  return error.status === 404 || listReasons(error).includes('appNotAuthorizedToFile');
}

export function isRetryableError(error: unknown): boolean {
  if (!(error instanceof gaxios.GaxiosError)) return false;
  const { status } = error;
  return (
    status === undefined ||
    status === 429 ||
    status >= 500 ||
    listReasons(error).some((reason) => RATE_LIMIT_REASONS.includes(reason))
  );
}

/** The result has no `cause`, because a GaxiosError holds the refresh token and the cell data. */
export function convertGoogleError(error: unknown): unknown {
  if (!(error instanceof gaxios.GaxiosError)) return error;

  const reasons = listReasons(error);
  if (error.status === 401 || reasons.some((reason) => REAUTH_REASONS.includes(reason))) {
    // A wrong client secret is also a 401, which signing in again would not fix.
    if (!reasons.includes('invalid_client')) {
      return new ApiError('reauth_required', 'The Google grant is expired or revoked');
    }
  }
  if (error.status === 404) return new ApiError('backup_not_found', 'The spreadsheet was deleted');

  const detail = error.status === undefined ? ['no response'] : [error.status, ...reasons];
  return new ApiError('google_unavailable', `Google request failed: ${detail.join(' ')}`);
}

function listReasons(error: gaxios.GaxiosError): string[] {
  const body = errorBodySchema.safeParse(error.response?.data).data?.error;
  if (body === undefined) return [];
  if (typeof body === 'string') return [body];
  return [...body.errors, ...body.details].flatMap(({ reason }) => reason ?? []);
}
