import { createTemporaryDatabase, dropDatabase } from '../../../dev/backend/databaseAdmin.ts';
import { createLogger } from '../../src/config/logger.ts';
import { migrateDatabase } from '../../src/database/migrate.ts';

/** Migrates one database, of which each test file gets a copy. */
export default async function createTemplateDatabase(project) {
  const templateDatabaseUrl = await createTemporaryDatabase();
  await migrateDatabase(templateDatabaseUrl, createLogger('error'));
  project.provide('templateDatabaseUrl', templateDatabaseUrl);
  return () => dropDatabase(templateDatabaseUrl);
}
