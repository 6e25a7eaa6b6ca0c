import type { Bay, HistoryEvent, Schedule } from '../model/records';
import type { Step } from '../model/vocabulary';
import { toInstant, type Instant } from '../time';
import { acceptsBay, bayRefusal, type BayRefusal } from './bays';
import type { Permission } from './roles';
import { DECISION_FLOW, STEP_FLOW, statusWhenTapped } from './status-flow';

export type YardChange = { action: 'transition'; step: Step } | { action: 'bay'; bayId: string };

export type DecisionChange =
  | { action: 'confirm' | 'cancel' }
  | { action: 'reject'; reason: string }
  | { action: 'reschedule'; slotStart: Instant; slotEnd: Instant };

/** A write that moves `updatedAt`, and so needs a base. */
export type Change = YardChange | DecisionChange;

interface Times {
  /** When the user tapped, on the server's clock. */
  tappedAt: number;
  now: number;
}

export interface Circumstances extends Times {
  /** The bay that `bayConcerned` names, if the schedule's location has it. */
  bay: Bay | undefined;
}

export type HistoryDraft = Pick<HistoryEvent, 'type' | 'fromStatus' | 'toStatus' | 'payload' | 'at'>;

/** `updatedAt` is left as it was: only the server moves it, when it stores the result. */
export interface Applied {
  ok: true;
  schedule: Schedule;
  history: HistoryDraft[];
}

export interface Refused {
  ok: false;
  code: 'invalid_step' | 'bay_required' | 'not_found' | BayRefusal;
}

export type Outcome = Applied | Refused;

export function permissionFor(action: Change['action'] | 'notes' | 'attachments'): Permission {
  return action in DECISION_FLOW ? 'decide' : 'receive';
}

/** The bay whose state decides this change, if any. */
export function bayConcerned(schedule: Schedule, change: Change): string | null {
  return change.action === 'bay' ? change.bayId : schedule.bayId;
}

/** The status flow and then the bay rules. The server judges with this, and the phone draws pending changes with it. */
export function applyChange(schedule: Schedule, change: Change, circumstances: Circumstances): Outcome {
  switch (change.action) {
    case 'transition':
      return applyStep(schedule, change.step, circumstances);
    case 'bay':
      return applyBay(schedule, circumstances);
    default:
      return applyDecision(schedule, change, circumstances.now);
  }
}

export function applyNoShow(schedule: Schedule, now: number): Outcome {
  if (schedule.status !== 'confirmed' || statusWhenTapped(schedule, now) !== 'no_show') return refuse('invalid_step');
  return {
    ok: true,
    schedule: { ...schedule, status: 'no_show' },
    history: [{ type: 'no_show', fromStatus: 'confirmed', toStatus: 'no_show', payload: {}, at: toInstant(now) }],
  };
}

function refuse(code: Refused['code']): Refused {
  return { ok: false, code };
}

/** The lower bound wins, so steps stay in order even when the server's clock has stepped back. */
function stampBetween(earliest: Instant | null, { tappedAt, now }: Times): Instant {
  return toInstant(Math.max(Math.min(tappedAt, now), earliest === null ? 0 : Date.parse(earliest)));
}

/** The time that a note or photo is recorded at. */
export function annotationTime(schedule: Schedule, times: Times): Instant {
  return stampBetween(schedule.requestedAt ?? schedule.updatedAt, times);
}

function applyStep(schedule: Schedule, step: Step, circumstances: Circumstances): Outcome {
  const { from, stamps, notBefore } = STEP_FLOW[step];
  const { bay, tappedAt } = circumstances;
  if (statusWhenTapped(schedule, tappedAt) !== from) return refuse('invalid_step');
  if (step === 'unloading' && schedule.bayId === null) return refuse('bay_required');

  const at = stampBetween(schedule[notBefore], circumstances);
  const next: Schedule = { ...schedule, status: step, [stamps]: at };
  const history: HistoryDraft[] = [];
  if (schedule.status === 'no_show') {
    history.push({ type: 'no_show_withdrawn', fromStatus: 'no_show', toStatus: from, payload: {}, at });
  }
  history.push({ type: step, fromStatus: from, toStatus: step, payload: { tappedAt: toInstant(tappedAt) }, at });

  // An arrival is a fact, so an unusable planned bay gives way instead of refusing it.
  const clearedBecause = step === 'arrived' && bay ? bayRefusal(bay, schedule.id) : null;
  if (bay && clearedBecause) {
    next.bayId = null;
    const payload = { bayId: bay.id, bayCode: bay.code, clearedBecause };
    history.push({ type: 'bay_cleared', fromStatus: null, toStatus: null, payload, at });
  }
  return { ok: true, schedule: next, history };
}

function applyBay(schedule: Schedule, circumstances: Circumstances): Outcome {
  const { bay, tappedAt } = circumstances;
  if (!acceptsBay(statusWhenTapped(schedule, tappedAt))) return refuse('invalid_step');
  if (bay?.locationId !== schedule.locationId) return refuse('not_found');
  const refusal = bayRefusal(bay, schedule.id);
  if (refusal) return refuse(refusal);

  const previousStep = schedule.verifyStartAt ?? schedule.unloadStartAt ?? schedule.arrivedAt ?? schedule.confirmedAt;
  const payload = { bayId: bay.id, bayCode: bay.code, tappedAt: toInstant(tappedAt) };
  const at = stampBetween(previousStep, circumstances);
  return {
    ok: true,
    schedule: { ...schedule, bayId: bay.id },
    history: [{ type: 'bay_assigned', fromStatus: null, toStatus: null, payload, at }],
  };
}

function applyDecision(schedule: Schedule, change: DecisionChange, now: number): Outcome {
  const { from, to } = DECISION_FLOW[change.action];
  if (!from.includes(schedule.status)) return refuse('invalid_step');

  const at = stampBetween(schedule.requestedAt, { tappedAt: now, now });
  const next: Schedule = { ...schedule, status: to };
  const event: HistoryDraft = { type: to, fromStatus: schedule.status, toStatus: to, payload: {}, at };
  if (change.action !== 'cancel') next.respondedAt ??= at;
  if (change.action === 'confirm') next.confirmedAt = at;
  if (change.action === 'reject') {
    next.rejectReason = change.reason;
    event.payload = { reason: change.reason };
  }
  if (change.action === 'reschedule') {
    const slot = { slotStart: change.slotStart, slotEnd: change.slotEnd };
    Object.assign(next, slot);
    event.payload = { ...slot, previousSlotStart: schedule.slotStart, previousSlotEnd: schedule.slotEnd };
  }
  return { ok: true, schedule: next, history: [event] };
}
