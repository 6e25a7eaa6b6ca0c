import { sql } from 'kysely';
import { z } from 'zod';

import type { Routes } from './routes';

const healthSchema = z.object({ status: z.literal('ok') });

export const healthRoutes: Routes = (api, { database }) => {
  api.get(
    '/health',
    { schema: { tags: ['Service'], summary: 'Answers once the database does', response: { 200: healthSchema } } },
    async () => {
      await database.asOwner((tx) => tx.finish(sql`select`));
      return { status: 'ok' as const };
    },
  );
};
