import { readFileSync } from 'node:fs';

import {
  attachmentSchema,
  baySchema,
  errorBodySchema,
  historyEventSchema,
  invoiceSchema,
  locationSchema,
  noteSchema,
  notificationSchema,
  orderSchema,
  scheduleDetailSchema,
  scheduleSchema,
  supplierSchema,
  userSchema,
} from '@dock-scheduling/domain';
import swagger from '@fastify/swagger';
import type { RouteOptions } from 'fastify';
import { createJsonSchemaTransform, createJsonSchemaTransformObject } from 'fastify-type-provider-zod';
import { z } from 'zod';

import { packagePath } from '../package-root';
import type { Api } from './routes';

const NAMED_SCHEMAS = {
  Attachment: attachmentSchema,
  Bay: baySchema,
  Error: errorBodySchema,
  HistoryEvent: historyEventSchema,
  Invoice: invoiceSchema,
  Location: locationSchema,
  Note: noteSchema,
  Notification: notificationSchema,
  Order: orderSchema,
  Schedule: scheduleSchema,
  ScheduleDetail: scheduleDetailSchema,
  Supplier: supplierSchema,
  User: userSchema,
};

/** Documents that a route needs no token. */
export function markOpen(route: RouteOptions): void {
  route.schema = { ...route.schema, security: [] };
}

/** Serves `/openapi.json`, generated from the schemas of the routes that are declared after this call. */
export async function serveOpenApi(app: Api): Promise<void> {
  const schemaRegistry = z.registry<{ id: string }>();
  for (const [id, schema] of Object.entries(NAMED_SCHEMAS)) schemaRegistry.add(schema, { id });
  const toJsonSchema = createJsonSchemaTransform({ schemaRegistry });
  const { version } = JSON.parse(readFileSync(packagePath('package.json'), 'utf8')) as { version: string };

  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Dock Scheduling', version },
      components: { securitySchemes: { accessToken: { type: 'http', scheme: 'bearer' } } },
      security: [{ accessToken: [] }],
    },
    transform: (route) => {
      const response = { ...(route.schema?.response as object | undefined), default: errorBodySchema };
      // Routes without a summary, such as the web app's files, are no part of the API.
      return toJsonSchema({ ...route, schema: { hide: !route.schema?.summary, ...route.schema, response } });
    },
    transformObject: createJsonSchemaTransformObject({ schemaRegistry }),
  });
  app.get('/openapi.json', () => app.swagger());
}
