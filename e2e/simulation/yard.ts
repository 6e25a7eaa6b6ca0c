import crypto from 'node:crypto';
import { syncBuiltinESMExports } from 'node:module';

import { HOUR_MS, MINUTE_MS, newScheduleSchema, NO_SHOW_AFTER_MS } from '@dock-scheduling/domain';

import { insertSchedules } from '../../server/src/schedules/insert';
import { sampleId } from '../../server/src/sites/sample-site';
import { bayId, booking } from '../../server/test/support/client';
import type { Backend } from './world/backend';
import type { Random } from './world/random';

export const DOCK_IDS = ['Dock 1', 'Dock 2', 'Dock 3', 'Dock 4'].map((code) => bayId(code));

/** Books confirmed trucks at North DC. Their ids come from the seed, because the phone's cache is laid out by id. */
export async function bookTrucks(backend: Backend, random: Random, slotStarts: readonly number[]): Promise<void> {
  const inputs = slotStarts.map((slotStart, index) =>
    newScheduleSchema.parse(
      booking(slotStart, { ticketCode: `T${index}`, plate: `SIM${String(index).padStart(4, '0')}` }),
    ),
  );
  const booked = { companyId: sampleId('Acme'), actorId: null, changeKey: null, confirmed: true };
  const { randomUUID } = crypto;
  crypto.randomUUID = () => random.uuid();
  syncBuiltinESMExports();
  try {
    await backend.services.database.asOwner((tx) =>
      insertSchedules(tx, inputs, { ...booked, now: backend.timeline.now - HOUR_MS }),
    );
  } finally {
    crypto.randomUUID = randomUUID;
    syncBuiltinESMExports();
  }
}

/** A quarter of the trucks are so late that their no-show deadline falls in the first minutes of the run. */
export function pickSlots(random: Random, now: number, count: number): number[] {
  return Array.from({ length: count }, () =>
    random.chance(0.25)
      ? now - NO_SHOW_AFTER_MS - HOUR_MS + random.between(0, 4 * MINUTE_MS)
      : now - random.between(0, HOUR_MS),
  );
}
