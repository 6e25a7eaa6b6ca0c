import { afterAll, beforeEach } from 'vitest';

import { openTestSite } from './site';

/** One site for a test file, emptied before each test. */
export const site = await openTestSite();

beforeEach(() => site.reset());
afterAll(() => site.close());
