import type { TestProject } from 'vitest/node';
import { createTemporaryDatabase, dropDatabase } from '../../dev/database.js';

/** Migrating takes seconds, so the files of one worker share a database. */
export default async function createWorkerDatabases(project: TestProject) {
  const databaseUrls = await Promise.all(
    Array.from({ length: project.config.maxWorkers }, createTemporaryDatabase)
  );
  project.provide('databaseUrls', databaseUrls);
  return () => Promise.all(databaseUrls.map(dropDatabase));
}
