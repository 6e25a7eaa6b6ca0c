import { defineConfig } from '@playwright/test';

import browserTests from '../../playwright.config';

export default defineConfig({
  ...browserTests,
  testDir: '.',
  workers: 1,
  // Packing and installing count towards a test's time.
  timeout: 600_000,
});
