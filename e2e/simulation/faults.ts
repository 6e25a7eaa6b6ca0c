import { ERRORS, HOUR_MS, MINUTE_MS, toInstant } from '@dock-scheduling/domain';

import { CLOCK_KEY } from '../../mobile/src/lib/storage/layout';
import { CREW, type Operator, type Shift } from './operator';
import type { Backend } from './world/backend';
import { isWrite, keysIn, LATENCY_MS, PORTAL_PAGE, type Fate, type Sent } from './world/network';

/** Each fault's usual chance: for each request, storage operation, await or live event, or for each phone and second. */
const USUAL_CHANCES = {
  'request lost': 0.008,
  'request late': 0.01,
  'request repeated': 0.02,
  'reply lost': 0.015,
  'reply late': 0.01,
  '5xx before commit': 0.015,
  '5xx after commit': 0.015,
  '429': 0.005,
  'item that always fails': 0.004,
  'proxy page': 0.003,
  'event lost or late': 0.05,
  'storage write failed': 0.01,
  'killed at an await': 0.001,
  'no signal': 0.008,
  'captive portal': 0.002,
  'storage full': 0.001,
  'socket dropped': 0.002,
  'access token expired': 0.001,
  'session expired': 0.0005,
  'phone swapped': 0.002,
  'clock jumped': 0.002,
  'brought to the front': 0.003,
};

export type FaultName = keyof typeof USUAL_CHANCES;

export const FAULT_NAMES = Object.keys(USUAL_CHANCES) as FaultName[];

const QUICK_REPLY_MS = 1000;

/** Does to the phones and the server whatever the seed picks, until it is calmed. */
export class Faults {
  readonly counts: Partial<Record<FaultName, number>> = {};
  private readonly chances: Record<FaultName, number>;
  private readonly failingUntil = new Map<string, number>();
  private isCalm = false;

  constructor(
    private readonly backend: Backend,
    private readonly shift: Shift,
  ) {
    // Runs that leave some faults out and pile others on reach states that an even mix does not.
    const weigh = (name: FaultName): [FaultName, number] => [
      name,
      USUAL_CHANCES[name] * shift.random.pick([0, 1, 1, 3])!,
    ];
    this.chances = Object.fromEntries(FAULT_NAMES.map(weigh)) as Record<FaultName, number>;
  }

  calm(): void {
    this.isCalm = true;
  }

  beset(operator: Operator): void {
    const { random, timeline } = this.shift;
    const { phone } = operator;
    const { network } = phone;
    const spells = { signalUntil: 0, fullUntil: 0, jumpedAt: 0 };
    phone.clockErrorMs = this.clockError();
    phone.diskDelay = () => random.between(1, 12);
    phone.diskFails = ({ kind }) =>
      kind !== 'read' &&
      !this.isCalm &&
      ((kind === 'write' && timeline.now < spells.fullUntil) || this.strikes('storage write failed'));
    phone.onAwait = () => {
      if (!this.strikes('killed at an await')) return;
      phone.kill();
      timeline.after(random.between(100, 20_000), () => this.relaunch(operator));
    };
    network.fate = (request) => this.fateOf(request);
    network.eventDelay = () => {
      if (!this.strikes('event lost or late')) return LATENCY_MS;
      return random.chance(0.5) ? null : random.between(500, 20_000);
    };
    network.onReplied = ({ at }, { serverTime }) => {
      if (serverTime && at > spells.jumpedAt && timeline.now - at < QUICK_REPLY_MS) operator.knowsTime = true;
    };

    const eachSecond = async (): Promise<void> => {
      if (network.signal !== 'good' && (this.isCalm || timeline.now >= spells.signalUntil)) network.signal = 'good';
      for (const [fault, signal] of [
        ['no signal', 'none'],
        ['captive portal', 'portal'],
      ] as const) {
        if (network.signal !== 'good' || !this.strikes(fault)) continue;
        network.signal = signal;
        spells.signalUntil = timeline.now + random.between(2, random.chance(0.8) ? 40 : 240) * 1000;
      }
      if (this.strikes('storage full')) spells.fullUntil = timeline.now + random.between(1000, 20_000);
      if (this.strikes('socket dropped')) network.dropSockets();
      if (this.strikes('access token expired')) this.backend.expireAccessTokens();
      if (this.strikes('session expired')) await this.backend.endSessions(random.pick(CREW));
      if (this.strikes('phone swapped')) operator.wantsToSwap = true;
      if (this.strikes('clock jumped')) {
        const before = phone.clockErrorMs;
        phone.clockErrorMs = this.clockError();
        spells.jumpedAt = timeline.now;
        operator.clockBreaks += 1;
        // A running app can tell that its clock went back, but not that it went forward.
        if (phone.clockErrorMs > before) operator.knowsTime = false;
      }
      if (phone.isRunning && this.strikes('brought to the front')) void phone.engine.prompt();
      timeline.after(1000, eachSecond);
    };
    timeline.after(random.between(0, 999), eachSecond);
  }

  private relaunch(operator: Operator): void {
    const { disk, clockErrorMs } = operator.phone;
    const { offset = 0 } = JSON.parse(disk.get(CLOCK_KEY) ?? '{}') as { offset?: number };
    operator.knowsTime = Math.abs(offset + clockErrorMs) < 2 * QUICK_REPLY_MS;
    operator.clockBreaks += 1;
    operator.launch();
  }

  private clockError(): number {
    const { random } = this.shift;
    return random.pick([0, 0, -1, 1])! * random.pick([3 * MINUTE_MS, HOUR_MS, 24 * HOUR_MS, 400 * 24 * HOUR_MS])!;
  }

  private fateOf(request: Sent): Fate {
    const { random, timeline } = this.shift;
    const fate: Fate = { request: random.between(10, 150), reply: random.between(10, 150) };
    const loss = (): 'lost' | 'swallowed' => (random.chance(0.7) ? 'lost' : 'swallowed');
    if (this.strikes('request late')) fate.request = random.between(1000, 45_000);
    if (this.strikes('request lost')) fate.request = loss();
    if (this.strikes('request repeated')) fate.repeatAfterMs = random.between(0, 60_000);
    if (this.strikes('reply late')) fate.reply = random.between(1000, 45_000);
    if (this.strikes('reply lost')) fate.reply = loss();
    if (this.strikes('proxy page')) fate.impostor = { ...PORTAL_PAGE, status: random.pick([200, 401, 404, 409, 502])! };
    if (this.strikes('429')) {
      const body = { code: 'too_many_requests', message: ERRORS.too_many_requests.message };
      fate.impostor = { status: 429, serverTime: toInstant(timeline.now), body };
    }

    const keys = isWrite(request) ? keysIn(request) : [];
    const anyTransaction = (): number => random.between(0, Math.max(0, keys.length - 1));
    if (this.strikes('5xx before commit')) fate.breakdown = { transaction: anyTransaction(), afterCommit: false };
    if (this.strikes('5xx after commit')) fate.breakdown = { transaction: anyTransaction(), afterCommit: true };
    if (keys.length > 0 && this.strikes('item that always fails')) {
      this.failingUntil.set(random.pick(keys)!, timeline.now + random.between(20_000, 150_000));
    }
    const failing = this.isCalm ? -1 : keys.findIndex((key) => timeline.now < (this.failingUntil.get(key) ?? 0));
    if (failing >= 0) fate.breakdown = { transaction: failing, afterCommit: false };
    return fate;
  }

  private strikes(name: FaultName): boolean {
    if (this.isCalm || !this.shift.random.chance(this.chances[name])) return false;
    this.counts[name] = (this.counts[name] ?? 0) + 1;
    return true;
  }
}
