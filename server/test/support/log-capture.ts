import { Logger } from '@nestjs/common';
import { onTestFinished } from 'vitest';
import { PinoLogger } from '../../src/common/logging/pino-logger.js';

/** Collects what the production logger would write, from now until the test ends. */
export function captureLogs(): { getText: () => string } {
  const lines: string[] = [];
  Logger.overrideLogger(new PinoLogger('debug', { write: (line) => lines.push(line) }));
  onTestFinished(() => {
    Logger.overrideLogger(false);
  });
  return { getText: () => lines.join('') };
}
