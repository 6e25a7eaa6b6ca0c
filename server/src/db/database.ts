import type { Role } from '@dock-scheduling/domain';
import type pg from 'pg';

import { Refusal } from '../refusal';
import { prepare } from './query';
import { Transaction } from './transaction';

/** Who a request claims to be, from its verified access token. */
export interface Identity {
  sessionId: string;
}

/** The user behind a request, as the database knows them at this moment. */
export interface Caller {
  id: string;
  companyId: string;
  name: string;
  role: Role;
  locationIds: string[];
}

const enterSession = prepare<[sessionId: string], { caller: Caller }>('select enter_session($1) as caller');

const SESSION_ENDED = 'DS401';
const DEADLOCK = '40P01';
/** Losing a race for one of these means that the work was judged on old facts. Judged again, it sees the winner. */
const RACED_CONSTRAINTS = ['one_holder_per_dock', 'one_verdict_per_key'];
const MAX_ATTEMPTS = 10;

/** The database cannot be reached. Whether the work committed is unknown. */
export class DatabaseUnavailable extends Error {
  constructor(cause: unknown) {
    const { message, code } = cause as { message?: string; code?: string };
    super(`The database cannot be reached: ${message || code}`, { cause });
  }
}

export function violatedConstraint(error: unknown): string | undefined {
  return (error as Partial<pg.DatabaseError> | undefined)?.constraint;
}

function sqlState(error: unknown): string | undefined {
  return (error as Partial<pg.DatabaseError> | undefined)?.code;
}

/** The same code for the embedded database and PostgreSQL. Work may run more than once, so it has no other effects. */
export class Database {
  constructor(
    readonly pool: pg.Pool,
    readonly close: () => Promise<void>,
  ) {}

  /** Runs under row-level security as the session's user. Await `caller` together with the first query. */
  async asUser<T>(identity: Identity, work: (tx: Transaction, caller: Promise<Caller>) => Promise<T>): Promise<T> {
    try {
      return await this.asOwner(async (tx) => {
        const caller = tx.rows(enterSession(identity.sessionId)).then((rows) => rows[0]!.caller);
        const [, result] = await Promise.all([caller, work(tx, caller)]);
        return result;
      });
    } catch (error) {
      throw sqlState(error) === SESSION_ENDED ? new Refusal('session_expired') : error;
    }
  }

  /** Sees every company's rows. Never call it inside another transaction: the embedded database has one connection. */
  async asOwner<T>(work: (tx: Transaction) => Promise<T>): Promise<T> {
    for (let attempt = 1; ; attempt++) {
      try {
        return await this.#attempt(work);
      } catch (error) {
        const lostRace = sqlState(error) === DEADLOCK || RACED_CONSTRAINTS.includes(violatedConstraint(error) ?? '');
        if (!lostRace || attempt === MAX_ATTEMPTS) throw error;
      }
    }
  }

  /**
   * Runs a statement as the owner, outside any transaction. Use it in place of `pool.query`, which discards the
   * connection after an error: the embedded database would never get another.
   */
  async runAlone<Row extends pg.QueryResultRow>(
    statement: string | pg.QueryConfig,
    values?: unknown[],
  ): Promise<Row[]> {
    const client = await this.#connect();
    try {
      return (await client.query<Row>(statement, values)).rows;
    } finally {
      client.release();
    }
  }

  #connect(): Promise<pg.PoolClient> {
    return this.pool.connect().catch((error: unknown) => {
      throw new DatabaseUnavailable(error);
    });
  }

  async #attempt<T>(work: (tx: Transaction) => Promise<T>): Promise<T> {
    const client = await this.#connect();
    const tx = new Transaction(client);
    let usable = true;
    try {
      const result = await work(tx);
      await tx.commit();
      return result;
    } catch (error) {
      usable = await tx.abandon();
      throw usable ? error : new DatabaseUnavailable(error);
    } finally {
      client.release(!usable);
    }
  }
}
