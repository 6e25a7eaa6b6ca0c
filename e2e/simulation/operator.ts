import { acceptsBay, isOnSite, type Schedule } from '@dock-scheduling/domain';

import type { Recorder } from '../../mobile/src/lib/outbox/recorder';
import type { Conflict, RetryAnswers } from '../../mobile/src/lib/sync/types';
import { STAND_IN_PASSWORD } from '../../server/src/stand-in/accounts';
import type { Intent, Ledger } from './ledger';
import { insist } from './violation';
import type { Phone } from './world/phone';
import type { Random } from './world/random';
import type { Timeline } from './world/timeline';

export const CREW = ['operator@acme.test', 'operator2@acme.test', 'coordinator@acme.test'];

/** Everyone picks among the first few trucks in line, so they get in each other's way. */
const TRUCKS_IN_SIGHT = 5;

export interface Shift {
  timeline: Timeline;
  random: Random;
  ledger: Ledger;
  /** For a check that fails where throwing would be caught by the app. */
  report: (error: unknown) => void;
}

type Tap = Pick<Intent, 'scheduleId' | 'seenVersion' | 'trueTapTime'>;

/** Whoever holds one phone. They act on what its screen shows, one thing at a time. */
export class Operator {
  /** Whether the phone could know the true time, were its user to tap now. */
  knowsTime = false;
  /** Counts restarts and jumps of the clock. With none since a tap, the next reply reveals its time. */
  clockBreaks = 0;
  wantsToSwap = false;
  private isBusy = false;
  private tap: Tap | undefined;
  private retrying: Conflict | undefined;

  constructor(
    readonly name: string,
    readonly phone: Phone,
    private readonly shift: Shift,
  ) {
    phone.newKey = () => this.newKey();
  }

  get userId(): string | undefined {
    const { state } = this.phone.engine.views.session.getState();
    return this.phone.isRunning && state.status === 'signedIn' ? state.user.id : undefined;
  }

  get owner(): string {
    return `${this.name}/${this.userId}`;
  }

  get isIdle(): boolean {
    return !this.isBusy;
  }

  launch(): void {
    const engine = this.phone.launch();
    const watch = (): void => {
      if (engine !== this.phone.engine || !this.userId) return;
      try {
        this.shift.ledger.see(this.owner, engine.views.queue.getState());
      } catch (error) {
        this.shift.report(error);
      }
    };
    engine.views.queue.subscribe(watch);
    engine.views.session.subscribe(watch);
    this.isBusy = false;
    this.do(() => engine.start());
  }

  do(action: () => Promise<unknown>): void {
    if (this.isBusy || !this.phone.isRunning) return;
    const { engine } = this.phone;
    this.isBusy = true;
    action()
      .catch((error: Error) => {
        // A failed save is shown to the user, and promises nothing.
        if (error.message !== 'Storage failed') this.shift.report(error);
      })
      .finally(() => {
        if (engine === this.phone.engine) this.isBusy = false;
      });
  }

  async signInAs(email: string): Promise<void> {
    await this.phone.engine.signOut();
    await this.phone.engine.signIn({ email, password: STAND_IN_PASSWORD });
  }

  async work(): Promise<void> {
    const { random } = this.shift;
    const { views } = this.phone.engine;
    if (!this.userId || this.wantsToSwap) {
      this.wantsToSwap = false;
      return this.signInAs(random.pick(CREW) ?? '');
    }
    const conflict = random.pick(views.queue.getState().conflicts);
    if (conflict && random.chance(0.5)) return this.dealWith(conflict);

    const { sections, rows } = views.board.getState();
    const shown = sections.flatMap(({ ids }) => ids.flatMap((id) => rows.get(id)?.schedule ?? []));
    const onSite = shown.filter(({ status }) => isOnSite(status));
    const expected = shown.filter(({ status }) => status === 'confirmed').slice(0, TRUCKS_IN_SIGHT);
    const truck =
      random.pick(random.chance(onSite.length / (onSite.length + 3)) ? onSite : expected) ?? random.pick(shown);
    if (truck) await this.attendTo(truck);
  }

  private async attendTo({ id, status, updatedAt }: Schedule): Promise<void> {
    const { random, timeline } = this.shift;
    const { recorder } = this.phone.engine.workspace;
    if (!acceptsBay(status) || random.chance(0.15)) {
      this.noteTap(id, updatedAt);
      return recorder.recordNote(id, `Sample note ${random.between(0, 9999)}`);
    }
    const seen = recorder.look(id);
    if (!seen) return;
    const { owner } = this;
    const bayId = seen.needsBay || random.chance(0.15) ? this.pickBay(id) : undefined;
    // The sheet stays open for a while, and the yard moves on behind it.
    await new Promise<void>((resolve) => timeline.after(random.between(100, 1500), resolve));
    if (owner !== this.owner || recorder !== this.recorderNow()) return;

    this.noteTap(id, seen.schedule.updatedAt);
    const confirm = (): Promise<string> => (bayId ? recorder.recordBay(seen, bayId) : recorder.recordStep(seen));
    const results = await Promise.allSettled(random.chance(0.1) ? [confirm(), confirm()] : [confirm()]);
    const saves = results.filter((result) => result.status === 'fulfilled' && result.value === 'saved');
    insist(saves.length <= 1, 'applied once', `a double tap on ${id} was saved twice`);
  }

  private async dealWith(conflict: Conflict): Promise<void> {
    const { random, ledger } = this.shift;
    const { recorder } = this.phone.engine.workspace;
    const answers: RetryAnswers = {};
    let wantsRetry = random.chance(0.7);
    this.retrying = conflict;
    this.tap = undefined;
    for (let question = 0; wantsRetry && question < 3; question++) {
      ledger.setDealtWith(conflict, true);
      const outcome = await recorder.tryAgain(conflict.id, answers);
      // Until the user has answered what they are asked, the conflict must stay.
      ledger.setDealtWith(conflict, outcome.type === 'done');
      if (recorder !== this.recorderNow() || this.phone.engine.workspace.session.hasEnded) return;
      if (outcome.type === 'done') return ledger.checkRetried(conflict);
      if (outcome.type === 'needsBay') answers.bayId = this.pickBay(outcome.scheduleId);
      if (outcome.type === 'askReplaceBay') answers.replaceBay = random.chance(0.5);
      wantsRetry = outcome.type !== 'impossible';
    }
    ledger.setDealtWith(conflict, true);
    await recorder.dismiss(conflict.id);
  }

  private recorderNow(): Recorder | undefined {
    return this.userId ? this.phone.engine.workspace.recorder : undefined;
  }

  private pickBay(scheduleId: string): string | undefined {
    const { random } = this.shift;
    const options = this.phone.engine.views.board.getState().projection.bayOptions(scheduleId);
    const free = options.filter(({ refusal }) => refusal === null).map(({ bay }) => bay);
    const docks = free.filter(({ kind }) => kind === 'dock');
    return random.pick(docks.length > 0 && random.chance(0.9) ? docks : free)?.id;
  }

  private noteTap(scheduleId: string, seenUpdatedAt: string): void {
    const { knowsTime, clockBreaks } = this;
    const { now } = this.shift.timeline;
    const trueTapTime = (): number | null => (knowsTime || clockBreaks === this.clockBreaks ? now : null);
    this.tap = { scheduleId, seenVersion: Date.parse(seenUpdatedAt), trueTapTime };
    this.retrying = undefined;
  }

  /** The engine asks for a key as it makes an item, which ties the item to what the user was doing. */
  private newKey(): string {
    const key = this.shift.random.uuid();
    const { session, cache } = this.phone.engine.workspace;
    const { userId } = session.owner;
    const scheduleId = this.retrying?.refused.scheduleId ?? '';
    const tap = this.tap ?? {
      scheduleId,
      seenVersion: Date.parse(cache.schedules.get(scheduleId)?.updatedAt ?? ''),
      trueTapTime: () => null,
    };
    this.shift.ledger.intend(key, { owner: `${this.name}/${userId}`, userId, ...tap }, this.retrying);
    return key;
  }
}
