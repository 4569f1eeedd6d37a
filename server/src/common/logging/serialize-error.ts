import { DrizzleQueryError } from 'drizzle-orm';
import { DatabaseError } from 'pg';

interface SerializedError {
  type: string;
  message?: string;
  code?: string;
  stack?: string;
  cause?: SerializedError;
}

const DATA_EXCEPTION_CLASS = '22';

/** Keeps the last 2 digits of anything that looks like a phone number. */
export function maskPhoneNumbers(text: string): string {
  return text.replace(/(?<![\w-])\+?\d{6,13}(\d{2})(?![\w-])/g, '***$1');
}

/**
 * Copies an allowlist of properties. The rest is unsafe to log: database errors carry query
 * parameters and row values, and Google's carry tokens and cell data.
 */
export function serializeError(error: unknown): SerializedError {
  if (!(error instanceof Error)) {
    return { type: typeof error };
  }
  return {
    type: error.constructor.name,
    message: maskPhoneNumbers(getSafeMessage(error)),
    code: 'code' in error ? String(error.code) : undefined,
    stack: getStackFrames(error),
    cause: error.cause instanceof Error ? serializeError(error.cause) : undefined,
  };
}

function getSafeMessage(error: Error): string {
  if (error instanceof DrizzleQueryError) {
    return `Failed query: ${error.query.slice(0, 1000)}`;
  }
  // These two quote the value that could not be parsed.
  if (error instanceof DatabaseError && error.code?.startsWith(DATA_EXCEPTION_CLASS)) {
    return 'Data exception';
  }
  return error instanceof SyntaxError ? 'Syntax error' : error.message;
}

/** A stack trace begins with the error's message, which may span several lines. */
function getStackFrames({ stack = '', message }: Error): string {
  return stack
    .replace(message, '')
    .split('\n')
    .filter((line) => line.startsWith('    at '))
    .join('\n');
}
