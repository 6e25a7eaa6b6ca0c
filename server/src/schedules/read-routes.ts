import { idParamsSchema, panelQuerySchema, panelSchema, scheduleDetailSchema } from '@dock-scheduling/domain';

import type { Routes } from '../http/routes';
import { readDetail } from './detail';
import { readPanel } from './panel';

const tags = ['Schedules'];

export const scheduleReadRoutes: Routes = (api, services) => {
  api.get(
    '/schedules',
    { schema: { tags, summary: "One day's Panel", querystring: panelQuerySchema, response: { 200: panelSchema } } },
    async ({ identity, query }, reply) => (await readPanel(services, identity, query)).send(reply),
  );

  api.get(
    '/schedules/:id',
    {
      schema: {
        tags,
        summary: 'A schedule with its invoices, photos, notes and history',
        params: idParamsSchema,
        response: { 200: scheduleDetailSchema },
      },
    },
    ({ identity, params }) => services.database.asUser(identity, (tx) => readDetail(tx, params.id)),
  );
};
