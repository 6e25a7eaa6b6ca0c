import { EventEmitter } from 'node:events';

import { LIVE_HEARTBEAT_MS, SERVER_TIME_HEADER } from '@dock-scheduling/domain';
import type { WebSocket } from '@fastify/websocket';

import type { HttpReply, HttpRequest } from '../../../mobile/src/lib/sync/ports';
import { AccessTokens } from '../../../server/src/auth/access-tokens';
import { openSession } from '../../../server/src/auth/sessions';
import { Database, DatabaseUnavailable } from '../../../server/src/db/database';
import { openDatabase } from '../../../server/src/db/open';
import { buildApp } from '../../../server/src/http/app';
import type { Api } from '../../../server/src/http/routes';
import { Audience, turnAway } from '../../../server/src/live/audience';
import { LiveBus, type BusMessage } from '../../../server/src/live/bus';
import { sweepNoShows } from '../../../server/src/schedules/no-show-sweep';
import type { ApiServices } from '../../../server/src/services';
import { sampleId } from '../../../server/src/sites/sample-site';
import { insertStandInAccounts, resetStandInData } from '../../../server/src/stand-in/accounts';
import { Client } from '../../../server/test/support/client';
import { Timeline } from './timeline';

export const SERVER = 'https://dock.test';

const ACCESS_TOKEN_OUTLIVED_MS = 16 * 60_000;

/** Makes a request's nth transaction fail, counting from 0. */
export interface Breakdown {
  transaction: number;
  afterCommit: boolean;
}

class FragileDatabase extends Database {
  breakdown: Breakdown | undefined;

  override async asUser<T>(...[identity, work]: Parameters<typeof Database.prototype.asUser<T>>): Promise<T> {
    const { breakdown } = this;
    if (!breakdown || breakdown.transaction-- !== 0) return super.asUser(identity, work);
    if (breakdown.afterCommit) await super.asUser(identity, work);
    throw new DatabaseUnavailable(new Error('Simulated'));
  }
}

/** The server's end of a simulated socket. */
export class ServerSocket extends EventEmitter {
  readonly OPEN = 1;
  readonly bufferedAmount = 0;
  readyState = 1;

  send(data: Buffer): void {
    this.emit('outgoing', data.toString());
  }

  close(code: number): void {
    this.readyState = 3;
    this.emit('close', code);
  }
}

/** The real API on an in-memory database. Only its clock, its timers and its sockets' wires are simulated. */
export class Backend {
  timeline = new Timeline(0);
  services!: ApiServices;
  private app!: Api;
  private audience!: Audience;
  private readonly news: BusMessage[] = [];
  private tokenClockAheadMs = 0;

  private constructor(private readonly database: FragileDatabase) {}

  static async open(): Promise<Backend> {
    const opened = await openDatabase({ kind: 'memory' });
    const database = new FragileDatabase(opened.pool, opened.close);
    await insertStandInAccounts(database);
    const backend = new Backend(database);
    const now = (): number => backend.timeline.now;
    const tokens = await AccessTokens.open(database, () => now() + backend.tokenClockAheadMs);
    backend.services = { database, tokens, now, bus: new LiveBus(), limitsSignIns: false };
    backend.services.bus.subscribe((message) => backend.news.push(message));
    backend.app = await buildApp(backend.services);
    return backend;
  }

  /** Empties the site, and starts a new timeline on which nothing of the last one happens. */
  async restartAt(time: number): Promise<Timeline> {
    this.timeline = new Timeline(time);
    this.tokenClockAheadMs = 0;
    this.audience = new Audience(this.database);
    await resetStandInData(this.database);
    await this.endSessions();
    await this.query('vacuum');
    this.beat();
    return this.timeline;
  }

  async answer(request: Omit<HttpRequest, 'signal'>, breakdown?: Breakdown): Promise<HttpReply> {
    this.database.breakdown = breakdown && { ...breakdown };
    const reply = await this.app.inject({
      method: request.method as 'GET',
      url: request.url.slice(SERVER.length),
      headers: request.headers,
      payload: request.body as object | undefined,
    });
    this.database.breakdown = undefined;
    await this.spreadNews();
    const serverTime = String(reply.headers[SERVER_TIME_HEADER]);
    return { status: reply.statusCode, serverTime, body: reply.body ? reply.json() : '' };
  }

  /** Someone at a desk, whose requests take no time and never fail. */
  async deskOf(email: string): Promise<Client> {
    const { tokens } = this.services;
    const identity = await tokens.verify((await openSession(this.services, sampleId(email))).accessToken);
    return new Client(async (method, path, body, extraHeaders) => {
      const headers = { ...extraHeaders, authorization: `Bearer ${await tokens.issue(identity)}` };
      return { ...(await this.answer({ method, url: SERVER + path, headers, body })), headers: {} };
    });
  }

  async admit(socket: ServerSocket, accessToken: string): Promise<void> {
    const identity = await this.services.tokens.verify(accessToken).catch(() => null);
    if (identity) await this.audience.admit(socket as unknown as WebSocket, identity.sessionId);
    else turnAway(socket as unknown as WebSocket);
  }

  async sweep(): Promise<void> {
    await sweepNoShows(this.services);
    // The sweep takes rows in whatever order the database has them.
    this.news.sort((a, b) => (JSON.stringify(a) < JSON.stringify(b) ? -1 : 1));
    await this.spreadNews();
  }

  expireAccessTokens(): void {
    this.tokenClockAheadMs += ACCESS_TOKEN_OUTLIVED_MS;
  }

  async endSessions(email?: string): Promise<void> {
    await this.query('delete from sessions where user_id = coalesce($1, user_id)', [email ? sampleId(email) : null]);
    await this.audience.recheck();
  }

  async query<Row>(text: string, values: unknown[] = []): Promise<Row[]> {
    return (await this.database.pool.query(text, values)).rows as Row[];
  }

  async recheckAccess(): Promise<void> {
    await this.audience.recheck();
  }

  async close(): Promise<void> {
    await this.app.close();
    await this.database.close();
  }

  private async spreadNews(): Promise<void> {
    for (const message of this.news.splice(0)) {
      if (message.kind === 'event') this.audience.tell(message);
      else await this.audience.recheck();
    }
  }

  private beat(): void {
    this.timeline.after(LIVE_HEARTBEAT_MS, () => {
      this.audience.tellEveryone({ type: 'heartbeat' });
      this.beat();
    });
  }
}
