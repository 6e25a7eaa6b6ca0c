import type { Schedule } from '../model/records';
import type { Status } from '../model/vocabulary';
import { MINUTE_MS } from '../time';

const AMBER_BAND_MIN = 15;

const UNTIMED: readonly Status[] = ['requested', 'rescheduled', 'rejected', 'cancelled', 'no_show'];

/** What a chip shows. The words for each `reads` are in the app's text catalogue. */
export type TimerReading =
  | { tone: 'grey'; reads: 'status'; status: Status }
  | { tone: 'green'; reads: 'untilSlot' | 'wait'; minutes: number }
  | { tone: 'amber' | 'red'; reads: 'excess'; minutes: number };

type Timed = Pick<Schedule, 'status' | 'slotStart' | 'arrivedAt' | 'unloadStartAt'>;

export function readTimer(schedule: Timed, toleranceMin: number, now: number): TimerReading {
  if (UNTIMED.includes(schedule.status)) return { tone: 'grey', reads: 'status', status: schedule.status };

  const start = Date.parse(schedule.arrivedAt ?? schedule.slotStart);
  if (schedule.arrivedAt === null && now < start) {
    return { tone: 'green', reads: 'untilSlot', minutes: Math.ceil((start - now) / MINUTE_MS) };
  }
  const end = schedule.unloadStartAt === null ? now : Date.parse(schedule.unloadStartAt);
  const waitMin = Math.max(0, Math.floor((end - start) / MINUTE_MS));
  const excess = waitMin - toleranceMin;
  if (excess <= 0) return { tone: 'green', reads: 'wait', minutes: waitMin };
  return { tone: excess <= AMBER_BAND_MIN ? 'amber' : 'red', reads: 'excess', minutes: excess };
}
