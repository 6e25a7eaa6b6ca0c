import type { HistoryPayload, HistoryType, Schedule, Status } from '@dock-scheduling/domain';

import { insist } from './violation';
import type { Backend } from './world/backend';

export interface Entry {
  seq: string;
  scheduleId: string;
  type: HistoryType;
  fromStatus: Status | null;
  toStatus: Status | null;
  payload: HistoryPayload;
  actorId: string | null;
  at: Date;
  recordedAt: Date;
  key: string | null;
}

/** One committed change to a schedule, with the `updatedAt` that it produced. */
export interface Write {
  key: string | null;
  version: number;
  isNoShow: boolean;
}

interface Story {
  status: Status | null;
  bayId: string | null;
  times: Partial<Record<HistoryType, number>>;
  writes: Write[];
}

/** Stated here again on purpose: the checks must not lean on the rules that they check. */
const VISIT: readonly (Status | null)[] = [
  null,
  'requested',
  'confirmed',
  'arrived',
  'unloading',
  'verifying',
  'received',
];
const ON_SITE: readonly (Status | null)[] = ['arrived', 'unloading', 'verifying'];
const SIDE_EFFECTS: readonly HistoryType[] = ['bay_cleared', 'no_show_withdrawn'];
const STEP_TIMES = {
  arrived: 'arrivedAt',
  unloading: 'unloadStartAt',
  verifying: 'verifyStartAt',
  received: 'receivedAt',
} as const;

/** Rebuilds every schedule from the database's History alone, as the entries are written. */
export class Chronicle {
  readonly stories = new Map<string, Story>();
  readonly counts: Partial<Record<HistoryType, number>> = {};
  private lastSeq = '0';

  constructor(
    private readonly backend: Backend,
    private readonly dockIds: readonly string[],
  ) {}

  /** Takes in what has been written since the last call. `onChange` sees each change before its story does. */
  async read(onChange: (entry: Entry, earlier: readonly Write[]) => void = () => undefined): Promise<void> {
    const entries = await this.backend.query<Entry>(
      `select seq, schedule_id as "scheduleId", type, from_status as "fromStatus", to_status as "toStatus", payload,
         actor_id as "actorId", at, recorded_at as "recordedAt", change_key as key
       from history_events where seq > $1 order by seq`,
      [this.lastSeq],
    );
    for (const [index, entry] of entries.entries()) {
      this.lastSeq = entry.seq;
      this.counts[entry.type] = (this.counts[entry.type] ?? 0) + 1;
      const story = this.stories.get(entry.scheduleId) ?? { status: null, bayId: null, times: {}, writes: [] };
      this.stories.set(entry.scheduleId, story);
      if (!SIDE_EFFECTS.includes(entry.type)) onChange(entry, story.writes);
      this.tell(story, entry);
      if (entries[index + 1]?.type !== 'bay_cleared') this.checkDock(story);
    }
  }

  /** Gives the schedules as the server would send them. */
  async checkAgainstTable(): Promise<Schedule[]> {
    const rows = await this.backend.query<{ schedule: Schedule }>('select document::json as schedule from schedules');
    for (const { schedule } of rows) {
      const story = this.stories.get(schedule.id);
      const explains =
        story?.status === schedule.status &&
        story.bayId === schedule.bayId &&
        story.writes.at(-1)?.version === Date.parse(schedule.updatedAt) &&
        Object.entries(STEP_TIMES).every(
          ([step, field]) =>
            story.times[step as HistoryType] === (schedule[field] ? Date.parse(schedule[field]) : undefined),
        );
      insist(explains, 'history explains the state', `${JSON.stringify(schedule)} from ${JSON.stringify(story)}`);
    }
    return rows.map(({ schedule }) => schedule);
  }

  private tell(story: Story, entry: Entry): void {
    const { type, fromStatus, toStatus, payload, scheduleId } = entry;
    if (toStatus) {
      const isNext = VISIT.indexOf(toStatus) === VISIT.indexOf(fromStatus) + 1;
      const isDetour = [fromStatus, toStatus].includes('confirmed') && !ON_SITE.includes(toStatus);
      const follows = fromStatus === story.status && (isNext || isDetour) && (type !== 'unloading' || story.bayId);
      insist(follows, 'history explains the state', `${scheduleId} went from ${story.status} by ${type}`);
      const previousStep = story.times[fromStatus ?? type] ?? 0;
      insist(!(type in STEP_TIMES) || +entry.at >= previousStep, 'in order', `${scheduleId} has ${type} too early`);
      story.status = toStatus;
      story.times[type] = +entry.at;
    }
    if (type === 'bay_assigned') story.bayId = payload.bayId ?? null;
    if (type === 'bay_cleared') story.bayId = null;
    const isWrite =
      !SIDE_EFFECTS.includes(type) && type !== 'note_added' && (type !== 'confirmed' || entry.key !== null);
    if (!isWrite) return;
    const version = Math.max(+entry.recordedAt, (story.writes.at(-1)?.version ?? 0) + 1);
    story.writes.push({ key: entry.key, version, isNoShow: type === 'no_show' });
  }

  private checkDock({ bayId }: Story): void {
    if (bayId === null || !this.dockIds.includes(bayId)) return;
    const holders = [...this.stories].filter(([, story]) => story.bayId === bayId && ON_SITE.includes(story.status));
    insist(holders.length <= 1, 'one holder per dock', `${bayId} is held by ${holders.map(([id]) => id).join(', ')}`);
  }
}
