import { slotSchema, type Schedule } from '@dock-scheduling/domain';
import { z } from 'zod';

import { t } from './text';
import { wallClockField, type WallClock } from './wall-clock';

export type Slot = Pick<Schedule, 'slotStart' | 'slotEnd'>;
export type SlotReadings = Record<keyof Slot, WallClock>;

/** A slot to move `current` to, read off the location's clocks. */
export function newSlotSchema(current: Slot, timezone: string, now: () => number): z.ZodType<Slot, SlotReadings> {
  const slot = slotSchema
    .refine(({ slotEnd }) => Date.parse(slotEnd) > now(), { path: ['slotEnd'], error: t('decisions.slotOver') })
    .refine(({ slotStart, slotEnd }) => slotStart !== current.slotStart || slotEnd !== current.slotEnd, {
      path: ['slotStart'],
      error: t('decisions.sameSlot'),
    });
  return z.object({ slotStart: wallClockField(timezone), slotEnd: wallClockField(timezone) }).pipe(slot);
}
