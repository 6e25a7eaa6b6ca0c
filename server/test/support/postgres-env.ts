import { inject } from 'vitest';

// Through the environment, because the simulation uses the same support files outside Vitest.
process.env.TEST_POSTGRES_URL = inject('postgresAdminUrl');
