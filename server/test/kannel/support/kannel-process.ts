import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { delimiter } from 'node:path';
import { createInterface } from 'node:readline';

/** Debian installs bearerbox and smsbox (`kannel`) and fakesmsc (`kannel-extras`) outside PATH. */
const SEARCH_PATH = [process.env.PATH, '/usr/sbin', '/usr/lib/kannel/test'].join(delimiter);

export interface KannelProcess {
  logLines: string[];
  stop: () => Promise<void>;
}

export async function startKannelProcess(
  command: 'bearerbox' | 'smsbox' | 'fakesmsc',
  args: string[],
): Promise<KannelProcess> {
  const child = spawn(command, args, {
    env: { PATH: SEARCH_PATH },
    stdio: ['ignore', 'ignore', 'pipe'],
  });
  await once(child, 'spawn');
  const closePromise = once(child, 'close');
  const logLines: string[] = [];
  createInterface(child.stderr).on('line', (line) => logLines.push(line));
  return {
    logLines,
    stop: async () => {
      child.kill('SIGKILL');
      await closePromise;
    },
  };
}
