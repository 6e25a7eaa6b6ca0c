import type { AccessTokens } from './auth/access-tokens';
import type { Database } from './db/database';
import type { LiveBus } from './live/bus';

export type Clock = () => number;

/** What reading and writing schedules needs. */
export interface Services {
  database: Database;
  bus: LiveBus;
  now: Clock;
}

export interface ApiServices extends Services {
  tokens: AccessTokens;
  /** False only on the stand-in. */
  limitsSignIns: boolean;
}
