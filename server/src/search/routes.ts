import {
  cleanScannedCode,
  idParamsSchema,
  invoiceDetailSchema,
  locationQuerySchema,
  matchKey,
  orderDetailSchema,
  orderSchema,
  pageOf,
  scheduleSchema,
  searchQuerySchema,
  TICKET_NOT_FOUND,
} from '@dock-scheduling/domain';
import { z } from 'zod';

import type { Identity } from '../db/database';
import { prepare, type Query } from '../db/query';
import { sendJson, type Routes } from '../http/routes';
import { found } from '../refusal';
import { INVOICE_DETAIL_JSON, ORDER_JSON } from '../schedules/record-json';
import { search } from './search';

const tags = ['Search'];

interface JsonRow {
  json: string;
}

const selectTicket = prepare<[ticketKey: string, locationId: string | null], JsonRow>(`
  select document as json from schedules
  where company_id = (select app_company_id()) and ticket_key = $1 and ($2::uuid is null or location_id = $2)`);

const selectOrder = prepare<[orderId: string], JsonRow>(`
  select (${ORDER_JSON}::jsonb || jsonb_build_object('schedules', array(
    select s.document::jsonb from schedule_orders link join schedules s on s.id = link.schedule_id
    where link.order_id = o.id order by s.slot_start, s.id)))::text as json
  from purchase_orders o where o.id = $1`);

const selectInvoice = prepare<[invoiceId: string], JsonRow>(
  `select ${INVOICE_DETAIL_JSON}::text as json from invoices i join schedules s on s.id = i.schedule_id where i.id = $1`,
);

export const searchRoutes: Routes = (api, services) => {
  async function readOne(identity: Identity, query: Query<JsonRow>, whenMissing?: string): Promise<string> {
    const [row] = await services.database.asUser(identity, (tx) => tx.finish(query));
    return found(row, whenMissing).json;
  }

  api.get(
    '/tickets/:code',
    {
      schema: {
        tags,
        summary: 'The schedule that a scanned or typed ticket code stands for',
        params: z.object({ code: z.string() }),
        querystring: locationQuerySchema,
        response: { 200: scheduleSchema },
      },
    },
    async ({ identity, params, query }, reply) => {
      const ticket = selectTicket(matchKey(cleanScannedCode(params.code)), query.locationId ?? null);
      return sendJson(reply, await readOne(identity, ticket, TICKET_NOT_FOUND));
    },
  );

  api.get(
    '/search',
    {
      schema: {
        tags,
        summary: 'Schedules, orders or invoices, latest slot first',
        description:
          '`q` matches the start of a plate, ticket, order number or invoice number. Orders and invoices are ' +
          'filtered by the location and slot of their schedules, and invoices also by their status.',
        querystring: searchQuerySchema,
        response: { 200: pageOf(z.union([scheduleSchema, orderSchema, invoiceDetailSchema])) },
      },
    },
    async ({ identity, query }, reply) => sendJson(reply, await search(services, identity, query)),
  );

  api.get(
    '/orders/:id',
    {
      schema: {
        tags,
        summary: 'An order with those of its schedules that the user may see',
        params: idParamsSchema,
        response: { 200: orderDetailSchema },
      },
    },
    async ({ identity, params }, reply) => sendJson(reply, await readOne(identity, selectOrder(params.id))),
  );

  api.get(
    '/invoices/:id',
    {
      schema: {
        tags,
        summary: 'An invoice with its schedule',
        params: idParamsSchema,
        response: { 200: invoiceDetailSchema },
      },
    },
    async ({ identity, params }, reply) => sendJson(reply, await readOne(identity, selectInvoice(params.id))),
  );
};
