import type { TestProject } from 'vitest/node';
import { migrateDatabase } from '../../src/database/migrate-database.js';
import { createDatabase, dropDatabase, generateDatabaseUrl } from './database-admin.js';

declare module 'vitest' {
  interface ProvidedContext {
    templateDatabaseUrl: string;
  }
}

/** Migrates one template database per run, which each test file copies. */
export default async function createTemplateDatabase(project: TestProject) {
  const templateDatabaseUrl = generateDatabaseUrl('sendcue_template');
  await createDatabase(templateDatabaseUrl);
  await migrateDatabase(templateDatabaseUrl);
  project.provide('templateDatabaseUrl', templateDatabaseUrl);
  return () => dropDatabase(templateDatabaseUrl);
}
