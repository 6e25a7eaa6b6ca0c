import { randomUUID } from 'node:crypto';

import {
  bayPatchSchema,
  baySchema,
  idParamsSchema,
  inYardOrder,
  listOf,
  locationQuerySchema,
  locationSchema,
  newBaySchema,
  toleranceSchema,
  type Bay,
} from '@dock-scheduling/domain';

import { requireAccess } from '../auth/permissions';
import { violatedConstraint, type Caller, type Identity } from '../db/database';
import { build } from '../db/query';
import type { Transaction } from '../db/transaction';
import type { Routes } from '../http/routes';
import { resync } from '../live/bus';
import { found, Refusal } from '../refusal';
import { selectBay, selectBaysAt } from './bays';
import { locationsInScope } from './locations';

const tags = ['Locations and bays'];

export const siteRoutes: Routes = (api, { database, bus }) => {
  async function writeBay(
    identity: Identity,
    bayId: string,
    write: (tx: Transaction, caller: Caller) => Promise<void>,
  ): Promise<Bay> {
    try {
      const bay = await database.asUser(identity, async (tx, caller) => {
        await write(tx, await caller);
        return found((await tx.finish(selectBay(bayId)))[0]);
      });
      bus.publish([resync(bay.locationId)]);
      return bay;
    } catch (error) {
      throw violatedConstraint(error) === 'bays_code' ? new Refusal('duplicate_bay') : error;
    }
  }

  api.get(
    '/locations',
    { schema: { tags, summary: "The user's locations", response: { 200: listOf(locationSchema) } } },
    ({ identity }) => database.asUser(identity, async (tx) => ({ items: await locationsInScope(tx, undefined) })),
  );

  api.patch(
    '/locations/:id/tolerance',
    {
      schema: {
        tags,
        summary: 'Set the agreed wait',
        params: idParamsSchema,
        body: toleranceSchema,
        response: { 200: locationSchema },
      },
    },
    async ({ identity, params: { id }, body }) => {
      const [location] = await database.asUser(identity, async (tx, caller) => {
        requireAccess(await caller, id, 'administer');
        tx.enqueue(
          build.updateTable('locations').set('wait_tolerance_min', body.waitToleranceMin).where('id', '=', id),
        );
        return locationsInScope(tx, id);
      });
      bus.publish([resync(id)]);
      return found(location);
    },
  );

  api.get(
    '/bays',
    {
      schema: {
        tags,
        summary: 'Docks and parking spaces',
        querystring: locationQuerySchema,
        response: { 200: listOf(baySchema) },
      },
    },
    ({ identity, query }) =>
      database.asUser(identity, async (tx) => {
        const locations = await locationsInScope(tx, query.locationId);
        const bays = await tx.finish(selectBaysAt(locations.map(({ id }) => id)));
        return { items: bays.sort(inYardOrder) };
      }),
  );

  api.post(
    '/bays',
    { schema: { tags, summary: 'Add a dock or space', body: newBaySchema, response: { 201: baySchema } } },
    async ({ identity, body: { locationId, code, kind } }, reply) => {
      const id = randomUUID();
      const bay = await writeBay(identity, id, async (tx, caller) => {
        requireAccess(caller, locationId, 'administer');
        tx.enqueue(build.insertInto('bays').values({ id, location_id: locationId, code, kind }));
      });
      return reply.code(201).send(bay);
    },
  );

  api.patch(
    '/bays/:id',
    {
      schema: {
        tags,
        summary: 'Rename, deactivate or reactivate a dock or space',
        params: idParamsSchema,
        body: bayPatchSchema,
        response: { 200: baySchema },
      },
    },
    ({ identity, params: { id }, body }) =>
      writeBay(identity, id, async (tx, caller) => {
        requireAccess(caller, found(await tx.first(selectBay(id))).locationId, 'administer');
        tx.enqueue(build.updateTable('bays').set(body).where('id', '=', id));
      }),
  );
};
