import { existsSync } from 'node:fs';
import type { z } from 'zod';

type Variables = Record<string, string | undefined>;

/** Returns the process's variables, completed by `.env`. An empty value counts as unset. */
function loadVariables(): Variables {
  if (existsSync('.env')) {
    process.loadEnvFile('.env');
  }
  return Object.fromEntries(Object.entries(process.env).filter(([, value]) => value !== ''));
}

/** Throws a one-line error that names every missing or invalid variable, but never its value. */
export function parseEnvironment<Output>(schema: z.ZodType<Output>, variables: Variables): Output {
  const result = schema.safeParse(variables);
  if (result.success) {
    return result.data;
  }
  const problems = result.error.issues.map((issue) => {
    const name = String(issue.path[0]);
    return variables[name] === undefined ? `${name} is not set` : `${name}: ${issue.message}`;
  });
  throw new Error(`${problems.join('; ')}. Set variables in the environment or in server/.env.`);
}

/** For entry points: prints the error without a stack trace and exits with status 1. */
export function readEnvironmentOrExit<Output>(
  schema: z.ZodType<Output>,
  defaults: Variables = {},
): Output {
  try {
    return parseEnvironment(schema, { ...defaults, ...loadVariables() });
  } catch (error) {
    exitWithError(error instanceof Error ? error.message : String(error));
  }
}

export function exitWithError(message: string): never {
  process.stderr.write(`${message}\n`);
  process.exit(1);
}
