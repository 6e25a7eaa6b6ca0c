import { randomUUID } from 'node:crypto';

import type { HistoryEvent, Schedule } from '@dock-scheduling/domain';
import { afterAll, beforeEach, expect } from 'vitest';

import type { SyncNotice } from '@/lib/sync/types';

import { Backend } from '../../../../e2e/simulation/world/backend';
import { isWrite, type Fate, type Sent } from '../../../../e2e/simulation/world/network';
import { Phone } from '../../../../e2e/simulation/world/phone';
import { accepted, bayId, booking, scheduleIn, type Client } from '../../../../server/test/support/client';

export { bayId, NORTH, SOUTH } from '../../../../server/test/support/client';
export { sampleId } from '../../../../server/src/sites/sample-site';
export { isWrite, keysIn } from '../../../../e2e/simulation/world/network';

export const SECOND = 1000;
/** 10:00 on 6 January 2027 at North DC. */
export const START = Date.parse('2027-01-06T13:00:00Z');

export const backend = await Backend.open();
/** The coordinator at a desk, who stands for a colleague. */
export let desk: Client;

export async function startAt(time: number) {
  await backend.restartAt(time);
  desk = await backend.deskOf('coordinator@acme.test');
}

beforeEach(() => startAt(START));
afterAll(() => backend.close());

export const now = () => backend.timeline.now;
export const pass = (ms: number) => backend.timeline.pass(ms);
export const finish = <T>(work: Promise<T>) => backend.timeline.finish(work);
export const until = (isDone: () => boolean, limitMs?: number) => backend.timeline.passUntil(isDone, limitMs);

export function truck(status: Parameters<typeof scheduleIn>[1], { bay = '', slot = now(), ...fields } = {}) {
  return scheduleIn(desk, status, booking(slot, fields), bay ? bayId(bay) : undefined);
}

/** A colleague's write, on the schedule as it stands. */
export async function colleague(schedule: Schedule, action: string, fields: object = {}): Promise<Schedule> {
  return accepted(await desk.write(await desk.detail(schedule), action, fields));
}

/** History after the booking and its confirmation. */
export async function historyOf(schedule: Schedule): Promise<HistoryEvent[]> {
  return (await desk.detail(schedule)).history.slice(2);
}

export async function typesOf(schedule: Schedule) {
  return (await historyOf(schedule)).map(({ type }) => type);
}

/** A phone running the real engine, as a test works it. */
export class Handset extends Phone {
  readonly sent: Sent[] = [];
  readonly notices: SyncNotice[] = [];

  constructor() {
    super(backend, randomUUID);
    this.network.onSent = (request) => this.sent.push(request);
  }

  get session() {
    return this.engine.views.session.getState();
  }

  get queue() {
    return this.engine.views.queue.getState();
  }

  get board() {
    return this.engine.views.board.getState();
  }

  get connection() {
    return this.engine.views.connection.getState();
  }

  get recorder() {
    return this.engine.workspace.recorder;
  }

  get writes() {
    return this.sent.filter(isWrite);
  }

  row({ id }: Pick<Schedule, 'id'>) {
    return this.board.rows.get(id);
  }

  stored(area: string) {
    return [...this.disk.keys()].filter((key) => key.startsWith(`dock/${area}/`));
  }

  async restart() {
    this.launch().notices.listen((notice) => this.notices.push(notice));
    await finish(this.engine.start());
  }

  async signIn(account = 'operator') {
    expect(await finish(this.engine.signIn({ email: `${account}@acme.test`, password: 'stand-in' }))).toBe('ok');
    await pass(2 * SECOND);
  }

  signOut() {
    return finish(this.engine.signOut());
  }

  step({ id }: Schedule) {
    return finish(this.recorder.recordStep(this.recorder.look(id)!));
  }

  assign({ id }: Schedule, code: string) {
    return finish(this.recorder.recordBay(this.recorder.look(id)!, bayId(code)));
  }

  note({ id }: Schedule, body: string) {
    return finish(this.recorder.recordNote(id, body));
  }

  /** Gives the next matching requests a fate. */
  doom(matches: (request: Sent) => boolean, fate: Fate, times = 1) {
    this.network.fate = (request) => (matches(request) && times-- > 0 ? fate : {});
  }

  loseSignal() {
    this.network.signal = 'none';
  }

  async regainSignal() {
    this.network.signal = 'good';
    await this.drained();
  }

  async drained() {
    await until(() => this.queue.waiting.length === 0 && !this.connection.offline);
    await pass(2 * SECOND);
  }
}

export async function handset(account: string | null = 'operator', setUp?: (phone: Handset) => void) {
  const phone = new Handset();
  setUp?.(phone);
  await phone.restart();
  if (account) await phone.signIn(account);
  return phone;
}
