import { indicatorsQuerySchema, indicatorsSchema } from '@dock-scheduling/domain';

import type { Routes } from '../http/routes';
import { readIndicators } from './read';

export const indicatorRoutes: Routes = (api, services) => {
  api.get(
    '/indicators',
    {
      schema: {
        tags: ['Indicators'],
        summary: 'Rates, response time, dock occupancy and efficiency',
        description: 'The range defaults to the last 30 days. A figure with nothing to divide by is null.',
        querystring: indicatorsQuerySchema,
        response: { 200: indicatorsSchema },
      },
    },
    ({ identity, query }) => readIndicators(services, identity, query),
  );
};
