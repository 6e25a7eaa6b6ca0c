import type { TestProject } from 'vitest/node';

import { startCluster } from './postgres-cluster';

/** Starts the PostgreSQL that the `postgres` test project shares. */
export default async function setUp(project: TestProject) {
  const cluster = await startCluster();
  project.provide('postgresAdminUrl', cluster.adminUrl);
  return () => cluster.remove();
}

declare module 'vitest' {
  interface ProvidedContext {
    postgresAdminUrl: string;
  }
}
