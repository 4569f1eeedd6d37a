import type { LoggerService } from '@nestjs/common';
import {
  type DestinationStream,
  type Level,
  type LevelWithSilent,
  type Logger,
  pino,
  stdTimeFunctions,
} from 'pino';
import { maskPhoneNumbers, serializeError } from './serialize-error.js';

/**
 * Writes the calls of Nest's `Logger` as JSON lines. A call takes a message, then optionally an
 * error and an object of fields: `logger.error('Send failed', error, { deliveryId })`.
 */
export class PinoLogger implements LoggerService {
  private readonly logger: Logger;

  constructor(level: LevelWithSilent, destination?: DestinationStream) {
    this.logger = pino(
      {
        level,
        timestamp: stdTimeFunctions.isoTime,
        formatters: { level: (label) => ({ level: label }) },
        serializers: { error: serializeError, err: serializeError },
      },
      destination,
    );
  }

  debug(...values: unknown[]): void {
    this.writeEntry('debug', values);
  }

  log(...values: unknown[]): void {
    this.writeEntry('info', values);
  }

  warn(...values: unknown[]): void {
    this.writeEntry('warn', values);
  }

  error(...values: unknown[]): void {
    this.writeEntry('error', values);
  }

  fatal(...values: unknown[]): void {
    this.writeEntry('fatal', values);
  }

  private writeEntry(level: Level, values: unknown[]): void {
    const [message] = values;
    // Nest's `Logger` appends its context as the last argument.
    const context = values.slice(1).findLast((value) => typeof value === 'string');
    const fields = { context };
    for (const value of values) {
      if (typeof value === 'object') {
        Object.assign(fields, value instanceof Error ? { error: value } : value);
      }
    }
    this.logger[level](fields, typeof message === 'string' ? maskPhoneNumbers(message) : '');
  }
}
