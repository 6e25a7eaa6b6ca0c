import { createHash } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';

import { dayAt, MINUTE_MS, panelGroupOf, spanOfDays, type Schedule } from '@dock-scheduling/domain';

import { areaPrefix } from '../../mobile/src/lib/storage/layout';
import { sampleId } from '../../server/src/sites/sample-site';
import { Chronicle } from './chronicle';
import { Faults } from './faults';
import { Ledger } from './ledger';
import { CREW, Operator, type Shift } from './operator';
import { insist, Violation } from './violation';
import type { Backend } from './world/backend';
import { isWrite } from './world/network';
import { Phone } from './world/phone';
import { Random } from './world/random';
import { bookTrucks, DOCK_IDS, pickSlots } from './yard';

const TIMEZONE = 'America/Sao_Paulo';
/** Mid-morning, and four minutes to midnight. */
const STARTS = [Date.parse('2027-01-06T13:00:00Z'), Date.parse('2027-01-07T02:56:00Z')];
const TRUCKS = 50;
const CHANGES_PER_RUN = 300;
const SWEEP_EVERY_MS = 30_000;
const LONGEST_SHIFT_MS = 60 * MINUTE_MS;
const LONGEST_DRAIN_MS = 5 * MINUTE_MS;
/** Long enough for the last late request to land, and then for every phone's slow refresh. */
const QUIET_MS = 5 * MINUTE_MS;

export interface RunReport {
  seed: number;
  /** Sums, by name, such as `saved` or `fault: reply lost`. */
  counts: Record<string, number>;
  worstTapErrorMs: number;
  /** Of every request and its time. Two runs of one seed have the same. */
  fingerprint: string;
  failure?: { invariant: string; message: string };
}

function prefixed(prefix: string, counts: Record<string, number | undefined>): Record<string, number> {
  return Object.fromEntries(Object.entries(counts).map(([name, count]) => [`${prefix}: ${name}`, count ?? 0]));
}

/** One shift under faults, then calm, with the invariants checked as each thing happens. */
class Run {
  private readonly chronicle: Chronicle;
  private readonly shift: Shift;
  private readonly faults: Faults;
  private readonly operators: Operator[];
  private readonly fingerprint = createHash('sha256');
  private requests = 0;
  private isWorking = true;
  private failure: unknown;

  constructor(
    private readonly backend: Backend,
    random: Random,
    private readonly log?: (line: string) => void,
  ) {
    this.chronicle = new Chronicle(backend, DOCK_IDS);
    const report = (error: unknown): void => void (this.failure ??= error);
    this.shift = { timeline: backend.timeline, random, ledger: new Ledger(this.chronicle), report };
    this.faults = new Faults(backend, this.shift);
    this.operators = Array.from(
      { length: random.between(2, 4) },
      (_, index) => new Operator(`phone${index + 1}`, new Phone(backend, () => ''), this.shift),
    );
  }

  async play(): Promise<void> {
    const { timeline, random, ledger } = this.shift;
    await bookTrucks(this.backend, new Random(random.uuid()), pickSlots(random, timeline.now, TRUCKS));
    await this.chronicle.read();
    for (const operator of this.operators) this.employ(operator);
    this.runOffice();
    const closingTime = timeline.now + LONGEST_SHIFT_MS;
    await this.passUntil(() => ledger.saved >= CHANGES_PER_RUN || timeline.now >= closingTime, Infinity);

    this.isWorking = false;
    this.faults.calm();
    // First with whoever holds each phone and no new sign-in, so that each cache has to put itself right.
    for (const operator of this.operators) await this.drain(operator);
    await this.checkAgreementAfterQuiet();
    for (const operator of this.operators) {
      for (const email of CREW) if (this.hasLeftWork(email, operator)) await this.drain(operator, email);
    }
    await this.checkAgreementAfterQuiet();
  }

  summary(seed: number): RunReport {
    const { saved, applied, setAside, tapTimesChecked, worstTapErrorMs, refusals } = this.shift.ledger;
    const { no_show, no_show_withdrawn, bay_cleared } = this.chronicle.counts;
    const counts = {
      saved,
      applied,
      'set aside': setAside,
      'tap times checked': tapTimesChecked,
      requests: this.requests,
      ...prefixed('conflict', refusals),
      ...prefixed('history', { no_show, no_show_withdrawn, bay_cleared }),
      ...prefixed('fault', this.faults.counts),
    };
    return { seed, counts, worstTapErrorMs, fingerprint: this.fingerprint.digest('hex').slice(0, 12) };
  }

  private employ(operator: Operator): void {
    const { timeline, random, ledger } = this.shift;
    const { phone, name } = operator;
    phone.network.onSent = (request) => {
      const line = `${new Date(request.at).toISOString()} ${name} ${request.path}`;
      const content = isWrite(request)
        ? ` ${request.headers['idempotency-key'] ?? ''} ${JSON.stringify(request.body)}`
        : '';
      this.requests += 1;
      this.fingerprint.update(line + content);
      this.log?.(line + content);
    };
    phone.network.onServed = async (request) => {
      if (!isWrite(request)) return;
      await this.chronicle.read((entry, earlier) => {
        this.log?.(`${entry.recordedAt.toISOString()} server ${entry.type} on ${entry.scheduleId} by ${entry.key}`);
        ledger.apply(entry, earlier, timeline.now - request.at);
      });
    };
    this.faults.beset(operator);
    operator.launch();
    const act = (): void => {
      if (phone.isRunning) phone.engine.tick();
      if (this.isWorking) operator.do(() => operator.work());
      timeline.after(this.isWorking ? random.between(200, 2500) : 5000, act);
    };
    act();
  }

  /** The no-show sweep, a coordinator who now and then cancels a truck, and an administrator who closes a dock. */
  private runOffice(): void {
    const { timeline, random } = this.shift;
    timeline.after(SWEEP_EVERY_MS, async () => {
      await this.backend.sweep();
      await this.chronicle.read();
      const schedules = await this.chronicle.checkAgainstTable();
      if (this.isWorking && random.chance(0.3)) {
        const expected = schedules
          .filter(({ status }) => status === 'confirmed')
          .sort((a, b) => (a.id < b.id ? -1 : 1));
        const truck = random.pick(expected);
        if (truck) await (await this.backend.deskOf('coordinator@acme.test')).write(truck, 'cancel', {}, random.uuid());
        await this.chronicle.read();
      }
      if (this.isWorking && random.chance(0.3)) {
        const admin = await this.backend.deskOf('admin@acme.test');
        await admin.patch(`/bays/${DOCK_IDS[0]}`, { active: random.chance(0.5) });
      }
      this.runOffice();
    });
  }

  private hasLeftWork(email: string, { name, phone }: Operator): boolean {
    const userId = sampleId(email);
    return (
      this.shift.ledger.hasOpenChanges(`${name}/${userId}`) ||
      [...phone.disk.keys()].some((key) => key.startsWith(areaPrefix('outbox')) && key.includes(userId))
    );
  }

  /** Waits until a user, or else anyone, is signed in with nothing waiting. Conflicts may stay, as they are shown. */
  private drain(operator: Operator, email?: string): Promise<void> {
    const isDrained = (): boolean => {
      const isSignedIn = email ? operator.userId === sampleId(email) : operator.userId !== undefined;
      if (!isSignedIn) operator.do(() => operator.signInAs(email ?? CREW[0]!));
      const { waiting, setAside } = operator.phone.engine.views.queue.getState();
      return isSignedIn && operator.isIdle && waiting.length + setAside.length === 0;
    };
    return this.passUntil(isDrained, LONGEST_DRAIN_MS, `the queue on ${operator.name} does not empty`);
  }

  private async checkAgreementAfterQuiet(): Promise<void> {
    const { timeline } = this.shift;
    const quietUntil = timeline.now + QUIET_MS;
    await this.passUntil(() => {
      // A session that was ended before the calm may only be noticed now.
      for (const operator of this.operators) if (!operator.userId) operator.do(() => operator.signInAs(CREW[0]!));
      return timeline.now >= quietUntil;
    }, Infinity);
    const schedules = await this.chronicle.checkAgainstTable();
    for (const operator of this.operators) this.checkAgreement(operator, schedules);
  }

  private checkAgreement({ name, phone }: Operator, schedules: readonly Schedule[]): void {
    const { views } = phone.engine;
    const { rows, sections } = views.board.getState();
    const today = dayAt(this.shift.timeline.now, TIMEZONE);
    const span = spanOfDays(today, today, TIMEZONE);
    const { offline, behind } = views.connection.getState();
    insist(!offline && !behind, 'everything settles', `${name} still shows the offline banner`);
    for (const schedule of schedules) {
      const row = rows.get(schedule.id);
      const group = sections.find(({ ids }) => ids.includes(schedule.id))?.group ?? null;
      insist(
        isDeepStrictEqual(row?.schedule, schedule) && !row?.pending && group === panelGroupOf(schedule, span),
        'phones agree with the server',
        `${name} shows ${JSON.stringify(row)} under ${group} for ${JSON.stringify(schedule)}`,
      );
    }
  }

  private async passUntil(isDone: () => boolean, limitMs: number, complaint = ''): Promise<void> {
    const { timeline } = this.shift;
    const deadline = timeline.now + limitMs;
    await timeline.passUntil(() => this.failure !== undefined || timeline.now > deadline || isDone(), Infinity);
    if (this.failure !== undefined) throw this.failure;
    insist(timeline.now <= deadline, 'everything settles', complaint);
  }
}

export async function runSeed(backend: Backend, seed: number, log?: (line: string) => void): Promise<RunReport> {
  const random = new Random(seed);
  await backend.restartAt(random.pick(STARTS)!);
  const run = new Run(backend, random, log);
  try {
    await run.play();
    return run.summary(seed);
  } catch (error) {
    const isViolation = error instanceof Violation;
    const message = isViolation ? error.message : String((error as Error).stack);
    return { ...run.summary(seed), failure: { invariant: isViolation ? error.invariant : 'no crash', message } };
  }
}
