import { HOUR_MS, ROLES, STATUSES, STEPS, toInstant, type Status } from '@dock-scheduling/domain';
import { expect, test } from 'vitest';

import { bayId } from './support/client';
import { site } from './support/shared-site';
import { START } from './support/site';

const YARD = ['operator', 'coordinator'];
const DESK = ['coordinator'];
const newSlot = { slotStart: toInstant(START + 24 * HOUR_MS), slotEnd: toInstant(START + 25 * HOUR_MS) };

/** Written out by hand, so that it checks the domain's tables instead of repeating them. */
const ACTIONS: { route: string; fields?: object; who: string[]; from: readonly Status[]; to?: Status }[] = [
  { route: 'confirm', who: DESK, from: ['requested', 'rescheduled'], to: 'confirmed' },
  { route: 'reject', fields: { reason: 'No room' }, who: DESK, from: ['requested'], to: 'rejected' },
  { route: 'reschedule', fields: newSlot, who: DESK, from: ['requested'], to: 'rescheduled' },
  { route: 'cancel', who: DESK, from: ['requested', 'rescheduled', 'confirmed'], to: 'cancelled' },
  ...(['confirmed', 'arrived', 'unloading', 'verifying'] as const).map((from, index) => ({
    route: 'transition',
    fields: { step: STEPS[index] },
    who: YARD,
    from: [from],
    to: STEPS[index],
  })),
  { route: 'bay', fields: { bayId: bayId('P1') }, who: YARD, from: ['confirmed', 'arrived', 'unloading', 'verifying'] },
  { route: 'notes', fields: { body: 'Seal intact' }, who: YARD, from: STATUSES },
];

async function scheduleWith(status: Status) {
  if (status !== 'no_show') return site.schedule(status, {}, bayId('P2'));
  const longAgo = { slotStart: toInstant(START - 5 * HOUR_MS), slotEnd: toInstant(START - 4 * HOUR_MS) };
  const schedule = await site.schedule('confirmed', longAgo);
  await site.sweep();
  return schedule;
}

test.each(STATUSES)('every action by every role on a schedule that is %s', async (status) => {
  let before = await site.operator.detail(await scheduleWith(status));
  for (const role of ROLES) {
    const user = await site.as(role);
    for (const { route, fields, who, from, to } of ACTIONS) {
      const label = `${role}: ${route} ${JSON.stringify(fields)}`;
      expect(before.status).toBe(status);
      const reply = await user.write(before, route, fields);
      const after = await user.detail(before);
      if (who.includes(role) && from.includes(status)) {
        expect(reply.status, label).toBeLessThan(300);
        expect([after.status, after.history.length], label).toEqual([to ?? status, before.history.length + 1]);
        before = await user.detail(await scheduleWith(status));
      } else {
        expect([reply.status, reply.body.code], label).toEqual(
          who.includes(role) ? [422, 'invalid_step'] : [403, 'forbidden'],
        );
        expect(after, label).toEqual(before);
      }
    }
  }
});
