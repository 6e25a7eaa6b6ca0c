import {
  deviceTokenSchema,
  idParamsSchema,
  inboxSchema,
  pageQuerySchema,
  readInboxSchema,
  toInstant,
  type Instant,
} from '@dock-scheduling/domain';
import { z } from 'zod';

import { prepare } from '../db/query';
import { pageJson, readCursor, type PageRow } from '../http/paging';
import { noContent, sendJson, type Routes } from '../http/routes';
import { found } from '../refusal';
import { forgetDeviceToken, recordDeviceToken } from './device-tokens';

const tags = ['Notifications'];

const TOP = '9'.repeat(18);
const positionSchema = z.tuple([z.string().regex(/^\d{1,18}$/)]);

const selectInbox = prepare<[beforeSeq: string, limit: number], PageRow>(`
  select array[n.seq::text] as position, (
    select json_build_object(
      'id', n.id, 'userId', n.user_id, 'scheduleId', s.id, 'kind', n.kind, 'readAt', iso(n.read_at),
      'createdAt', iso(n.created_at), 'locationId', s.location_id, 'supplierName', s.supplier_name,
      'plate', s.plate, 'slotStart', iso(s.slot_start))::text
    from schedules s where s.id = n.schedule_id) as item
  from notifications n where n.user_id = (select app_user_id()) and n.seq < $1 order by n.seq desc limit $2`);

const countUnread = prepare<[], { unreadCount: number }>(
  'select count(*)::int as "unreadCount" from notifications where user_id = (select app_user_id()) and read_at is null',
);

const markRead = prepare<[id: string, now: Instant]>(
  'update notifications set read_at = coalesce(read_at, $2) where id = $1 returning id',
);

const markReadUpTo = prepare<[id: string, now: Instant]>(`
  with newest as (select seq from notifications where id = $1),
    marked as (
      update notifications set read_at = $2
      where user_id = (select app_user_id()) and read_at is null and seq <= (select seq from newest))
  select seq from newest`);

export const notificationRoutes: Routes = (api, { database, now }) => {
  api.get(
    '/notifications',
    {
      schema: {
        tags,
        summary: "The user's inbox, newest first",
        querystring: pageQuerySchema,
        response: { 200: inboxSchema },
      },
    },
    async ({ identity, query: { cursor, limit } }, reply) => {
      const [before] = readCursor(cursor, positionSchema) ?? [TOP];
      const [rows, [unread]] = await database.asUser(identity, (tx) =>
        Promise.all([tx.rows(selectInbox(before, limit + 1)), tx.finish(countUnread())]),
      );
      return sendJson(reply, pageJson(rows, limit, unread));
    },
  );

  api.post(
    '/notifications/:id/read',
    { schema: { tags, summary: 'Mark a notification as read', params: idParamsSchema, response: noContent } },
    async ({ identity, params }, reply) => {
      const [marked] = await database.asUser(identity, (tx) => tx.finish(markRead(params.id, toInstant(now()))));
      found(marked);
      return reply.code(204).send();
    },
  );

  api.post(
    '/notifications/read',
    {
      schema: {
        tags,
        summary: 'Mark a notification and all older ones as read',
        body: readInboxSchema,
        response: noContent,
      },
    },
    async ({ identity, body }, reply) => {
      const [newest] = await database.asUser(identity, (tx) => tx.finish(markReadUpTo(body.upTo, toInstant(now()))));
      found(newest);
      return reply.code(204).send();
    },
  );

  api.post(
    '/device-tokens',
    { schema: { tags, summary: "Record this phone's push token", body: deviceTokenSchema, response: noContent } },
    async ({ identity, body }, reply) => {
      await recordDeviceToken(database, identity, body);
      return reply.code(204).send();
    },
  );

  api.delete(
    '/device-tokens',
    { schema: { tags, summary: "Remove this phone's push token", body: deviceTokenSchema, response: noContent } },
    async ({ identity, body }, reply) => {
      await forgetDeviceToken(database, identity, body.token);
      return reply.code(204).send();
    },
  );
};
