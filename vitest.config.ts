import { fileURLToPath } from 'node:url';

import { defineConfig, type TestProjectConfiguration } from 'vitest/config';

import { findPostgresBin } from './server/test/support/postgres-cluster.ts';

const SERVER_TESTS = 'server/test/**/*.test.ts';
const POSTGRES_ONLY = '**/*.postgres.test.ts';
const EMBEDDED_ONLY = '**/*.embedded.test.ts';

const projects: TestProjectConfiguration[] = [
  {
    extends: true,
    test: {
      name: 'embedded',
      include: [SERVER_TESTS, 'domain/test/**/*.test.ts', 'mobile/test/lib/**/*.test.ts', 'e2e/**/*.test.ts'],
      exclude: [POSTGRES_ONLY, '**/node_modules/**'],
    },
  },
];

// In CI a missing PostgreSQL fails the run instead of shortening it.
if (findPostgresBin() || process.env.CI) {
  projects.push({
    extends: true,
    test: {
      name: 'postgres',
      include: [SERVER_TESTS],
      exclude: [EMBEDDED_ONLY],
      globalSetup: 'server/test/support/postgres-setup.ts',
      setupFiles: 'server/test/support/postgres-env.ts',
    },
  });
} else {
  console.warn('PostgreSQL is not installed, so the server is tested on the embedded database only.');
}

export default defineConfig({
  resolve: { alias: { '@/': fileURLToPath(new URL('./mobile/src/', import.meta.url)) } },
  test: { projects, testTimeout: 120_000, hookTimeout: 120_000 },
});
