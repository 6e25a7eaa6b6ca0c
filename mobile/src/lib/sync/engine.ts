import { signedInSchema, type LiveEvent, type SignedIn } from '@dock-scheduling/domain';
import { z } from 'zod';

import { removeCaches } from '../cache/cache-files';
import { ApiError } from '../http/api-error';
import { createQueryClient } from '../http/query-client';
import { ServerLink } from '../http/server-link';
import { serverAddressField } from '../session/server-address';
import { Session } from '../session/session';
import { SessionKeeper } from '../session/session-keeper';
import { CLOCK_KEY, encodeRecord, SERVER_KEY } from '../storage/layout';
import { countOthersUnsent, readRecord } from '../storage/records';
import type { Cancel, Ports } from './ports';
import { RetryLoop } from './retry-loop';
import { createSerial, ignore } from './serial';
import { clockMemorySchema, ServerClock } from './server-clock';
import { Signal } from './signal';
import type { SignInResult, SyncNotice } from './types';
import { clearUserViews, createViews, publish, type Views } from './views';
import { Workspace } from './workspace';

const FAREWELL_LIMIT_MS = 2000;
const LONGEST_CLOCK_SAVE_PAUSE_MS = 30_000;

const SIGN_IN_FAILURES = [
  'invalid_credentials',
  'unknown_account',
  'too_many_requests',
  'timeout',
  'unreachable',
] as const;

const storedServerSchema = z.object({ address: z.string() });

/** The phone's side of the product without its screens: who is signed in, on which server, and their workspace. */
export class SyncEngine {
  readonly notices = new Signal<SyncNotice>();
  readonly liveEvents = new Signal<LiveEvent>();
  readonly queries = createQueryClient();
  readonly clock: ServerClock;
  readonly views: Views;
  private readonly keeper: SessionKeeper;
  /** Starting, signing in and signing out never overlap. */
  private readonly serial = createSerial();
  private readonly farewells = new Set<() => Promise<void>>();
  private link: ServerLink;
  private latest: Workspace | null = null;
  private started: Promise<void> | null = null;

  constructor(
    private readonly ports: Ports,
    defaultServer: string,
  ) {
    this.clock = new ServerClock(ports.time);
    this.views = createViews(this.clock.now());
    this.keeper = new SessionKeeper(ports);
    this.link = this.linkTo(defaultServer);

    const saveClock = new RetryLoop(ports.time, LONGEST_CLOCK_SAVE_PAUSE_MS, () =>
      ports.storage.write(CLOCK_KEY, encodeRecord(this.clock.memory)),
    );
    this.clock.changed.listen(() => {
      saveClock.wake();
      void Promise.resolve().then(() => this.tick());
    });
  }

  /** After a sign-out this is the closed one, which sends nothing, until the next user signs in. */
  get workspace(): Workspace {
    if (!this.latest) throw new ApiError('signed_out');
    return this.latest;
  }

  private get active(): Workspace | null {
    return this.latest?.session.hasEnded === false ? this.latest : null;
  }

  start(): Promise<void> {
    this.started ??= this.serial(async () => {
      const { storage } = this.ports;
      const [server, clock] = await Promise.all([
        readRecord(storage, SERVER_KEY, storedServerSchema).catch(ignore),
        readRecord(storage, CLOCK_KEY, clockMemorySchema).catch(ignore),
      ]);
      if (server) this.link = this.linkTo(server.address);
      this.clock.start(clock);
      this.tick();
      const signedIn = await this.keeper.read(this.link.server).catch(ignore);
      if (signedIn) return this.enter(signedIn);
      publish(this.views.session, { state: { status: 'signedOut', expired: false, lastEmail: '' } });
      await this.countColleagueBacklog();
    });
    return this.started;
  }

  setServer(typed: string): Promise<'ok' | 'invalid' | 'storage_failed'> {
    return this.serial(async () => {
      const address = serverAddressField.safeParse(typed).data;
      if (address === this.link.server) return 'ok';
      if (!address || this.active) return 'invalid';
      try {
        await this.ports.storage.write(SERVER_KEY, encodeRecord({ address }));
      } catch {
        return 'storage_failed';
      }
      this.link.close();
      this.link = this.linkTo(address);
      return 'ok';
    });
  }

  signIn(credentials: { email: string; password: string }): Promise<SignInResult> {
    return this.serial(async () => {
      if (this.active) return 'ok';
      const { link, keeper } = this;
      let signedIn: SignedIn;
      try {
        signedIn = await link.call({
          method: 'POST',
          path: '/auth/sign-in',
          body: credentials,
          schema: signedInSchema,
        });
      } catch (error) {
        return SIGN_IN_FAILURES.find((code) => error instanceof ApiError && error.code === code) ?? 'failed';
      }
      try {
        // What a crash during the last sign-out left of the cache is out of date, or someone else's.
        await removeCaches(this.ports.storage);
        await keeper.saveTokens(link.server, signedIn.user.id, signedIn);
        await keeper.saveUser(signedIn.user);
      } catch {
        await keeper.forget();
        return 'storage_failed';
      }
      await this.enter(signedIn);
      return 'ok';
    });
  }

  /** Works offline too. Unsent changes stay for this user's next sign-in. */
  signOut(): Promise<void> {
    return this.serial(async () => {
      const workspace = this.active;
      if (!workspace) return;
      await this.runFarewells();
      const body = { refreshToken: workspace.session.tokens.refreshToken };
      this.link.call({ method: 'POST', path: '/auth/sign-out', body }).catch(ignore);
      await this.leave(workspace, false);
    });
  }

  beforeSignOut(task: () => Promise<void>): Cancel {
    this.farewells.add(task);
    return () => void this.farewells.delete(task);
  }

  /** The app came to the front, or the system's network flag changed. Either only prompts an early attempt. */
  async prompt(): Promise<void> {
    this.tick();
    if (!this.active) return;
    await this.link.check();
    if (!this.link.offline) await this.active?.syncNow();
  }

  /** The app has left the front, and the system may end it at any moment. */
  suspend(): void {
    this.active?.storeCache();
  }

  tick(): void {
    publish(this.views.clock, { now: this.clock.now() });
    this.active?.tick();
  }

  private linkTo(server: string): ServerLink {
    const link = new ServerLink(server, this.ports, this.clock);
    link.changed.listen(() => publish(this.views.connection, { offline: this.link.offline }));
    publish(this.views.connection, { offline: false });
    publish(this.views.session, { server });
    return link;
  }

  private async enter(signedIn: SignedIn): Promise<void> {
    const { ports, link, clock, queries, views, notices, liveEvents } = this;
    const session = new Session(signedIn, link, this.keeper);
    const workspace = new Workspace(session, { ports, link, clock, queries, views, notices, liveEvents });
    const show = (): void => {
      const { user, tokens } = session;
      const { state, lastUser } = views.session.getState();
      const isShown = state.status === 'signedIn' && lastUser === user;
      publish(views.session, {
        state: isShown ? state : { status: 'signedIn', user },
        lastUser: user,
        accessToken: tokens.accessToken,
      });
    };
    session.expired.listen(() => {
      session.end();
      void this.serial(() => this.leave(workspace, true));
    });
    queries.clear();
    await workspace.open();
    this.latest = workspace;
    session.changed.listen(show);
    publish(views.session, { colleagueBacklog: 0 });
    show();
    await this.countColleagueBacklog();
  }

  /** Sign-in shows only once the session is gone from storage, so that a restart cannot bring the user back. */
  private async leave(workspace: Workspace, expired: boolean): Promise<void> {
    const { session } = workspace;
    if (workspace !== this.latest || this.views.session.getState().state.status !== 'signedIn') return;
    session.end();
    await this.keeper.forget();
    await workspace.close();
    const lastEmail = expired ? session.user.authSubject : '';
    publish(this.views.session, { state: { status: 'signedOut', expired, lastEmail }, accessToken: '' });
    clearUserViews(this.views);
    this.queries.clear();
    await this.countColleagueBacklog();
  }

  private runFarewells(): Promise<void> {
    return new Promise((resolve) => {
      const cancel = this.ports.time.after(FAREWELL_LIMIT_MS, resolve);
      void Promise.allSettled([...this.farewells].map(async (task) => task())).then(() => {
        cancel();
        resolve();
      });
    });
  }

  private async countColleagueBacklog(): Promise<void> {
    const owner = this.active?.session.owner ?? null;
    publish(this.views.session, {
      colleagueBacklog: await countOthersUnsent(this.ports.storage, owner).catch(() => 0),
    });
  }
}
