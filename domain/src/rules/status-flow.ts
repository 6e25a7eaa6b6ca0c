import type { Schedule } from '../model/records';
import { DECISIONS, STEPS, type Decision, type Status, type Step } from '../model/vocabulary';
import { HOUR_MS } from '../time';

type TimeField = Extract<keyof Schedule, `${string}At`>;

/** For each step: the status it starts from, the time it stamps, and the time it may not precede. */
export const STEP_FLOW = {
  arrived: { from: 'confirmed', stamps: 'arrivedAt', notBefore: 'confirmedAt' },
  unloading: { from: 'arrived', stamps: 'unloadStartAt', notBefore: 'arrivedAt' },
  verifying: { from: 'unloading', stamps: 'verifyStartAt', notBefore: 'unloadStartAt' },
  received: { from: 'verifying', stamps: 'receivedAt', notBefore: 'verifyStartAt' },
} as const satisfies Record<Step, { from: Status; stamps: TimeField; notBefore: TimeField }>;

export const DECISION_FLOW: Record<Decision, { from: readonly Status[]; to: Status }> = {
  confirm: { from: ['requested', 'rescheduled'], to: 'confirmed' },
  reject: { from: ['requested'], to: 'rejected' },
  reschedule: { from: ['requested'], to: 'rescheduled' },
  cancel: { from: ['requested', 'rescheduled', 'confirmed'], to: 'cancelled' },
};

export const ON_SITE_STATUSES: readonly Status[] = ['arrived', 'unloading', 'verifying'];

export const NO_SHOW_AFTER_MS = 2 * HOUR_MS;

export function isOnSite(status: Status): boolean {
  return ON_SITE_STATUSES.includes(status);
}

export function nextStep(status: Status): Step | null {
  return STEPS.find((step) => STEP_FLOW[step].from === status) ?? null;
}

export function hasRecordedStep(schedule: Schedule, step: Step): boolean {
  return schedule[STEP_FLOW[step].stamps] !== null;
}

export function openDecisions(status: Status): Decision[] {
  return DECISIONS.filter((decision) => DECISION_FLOW[decision].from.includes(status));
}

export function noShowDeadline(schedule: Pick<Schedule, 'slotEnd'>): number {
  return Date.parse(schedule.slotEnd) + NO_SHOW_AFTER_MS;
}

/**
 * The status that a step or bay change tapped at `time` is judged against. Only the deadline separates
 * confirmed from no-show here, so the verdict does not depend on when the sweep ran or the phone synced.
 */
export function statusWhenTapped(schedule: Pick<Schedule, 'status' | 'slotEnd'>, time: number): Status {
  if (schedule.status !== 'confirmed' && schedule.status !== 'no_show') return schedule.status;
  return time < noShowDeadline(schedule) ? 'confirmed' : 'no_show';
}
