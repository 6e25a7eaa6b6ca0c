import type { AddressInfo } from 'node:net';

import { HOUR_MS, MINUTE_MS } from '@dock-scheduling/domain';

import { AccessTokens } from '../auth/access-tokens';
import { forgetExpiredSessions } from '../auth/sessions';
import type { Database } from '../db/database';
import { openDatabase, type DatabaseTarget } from '../db/open';
import { buildApp, type AppOptions } from '../http/app';
import { LiveBus } from '../live/bus';
import { SharedBus } from '../live/shared-bus';
import { sweepNoShows } from '../schedules/no-show-sweep';
import type { ApiServices, Clock } from '../services';
import { repeat, type Chore } from './repeat';

const SWEEP_EVERY_MS = 30_000;
/** Requests that have not finished this long into a shutdown are cut off. Their phones send them again. */
const SHUTDOWN_GRACE_MS = 15_000;

export interface ListenOptions extends Omit<AppOptions, 'extend'> {
  port: number;
  host: string;
}

export interface ServerOptions extends ListenOptions, Pick<AppOptions, 'extend'> {
  target: DatabaseTarget;
  signingSecret?: string;
  now?: Clock;
  limitsSignIns?: boolean;
  /** Runs on the migrated database before the server listens. */
  prepare?: (services: ApiServices) => Promise<void>;
  chores?: (services: ApiServices) => Chore[];
}

export interface RunningServer {
  url: string;
  services: ApiServices;
  /** Finishes the requests under way, then closes the sockets and the database. */
  close: () => Promise<void>;
}

async function openBus(database: Database, target: DatabaseTarget): Promise<LiveBus> {
  if (target.kind !== 'postgres') return new LiveBus();
  const bus = new SharedBus(database);
  await bus.listen(target.url);
  return bus;
}

async function standingChores(services: ApiServices, target: DatabaseTarget): Promise<Chore[]> {
  const chores: Chore[] = [
    { name: 'The no-show sweep', everyMs: SWEEP_EVERY_MS, run: () => sweepNoShows(services) },
    { name: 'Session clean-up', everyMs: HOUR_MS, run: () => forgetExpiredSessions(services) },
  ];
  if (target.kind === 'postgres') return chores;
  const { maintainEmbedded } = await import('../db/embedded');
  return [
    ...chores,
    { name: 'Database maintenance', everyMs: MINUTE_MS, run: () => maintainEmbedded(services.database) },
  ];
}

export async function startServer(options: ServerOptions): Promise<RunningServer> {
  const { target, host, port, now = Date.now, limitsSignIns = true } = options;
  const closers: (() => Promise<void>)[] = [];
  const close = async (): Promise<void> => {
    for (const closer of closers.splice(0).reverse()) await closer();
  };

  try {
    const database = await openDatabase(target);
    closers.push(database.close);
    const bus = await openBus(database, target);
    closers.push(() => bus.close());
    // Sessions run on the real clock, so setting the stand-in's clock signs nobody out.
    const tokens = await AccessTokens.open(database, Date.now, options.signingSecret);
    const services = { database, bus, tokens, now, limitsSignIns };
    await options.prepare?.(services);

    const app = await buildApp(services, options);
    closers.push(async () => {
      const cutOff = setTimeout(() => app.server.closeAllConnections(), SHUTDOWN_GRACE_MS);
      await app.close();
      clearTimeout(cutOff);
    });
    await app.listen({ host, port });
    for (const chore of [...(await standingChores(services, target)), ...(options.chores?.(services) ?? [])]) {
      closers.push(repeat(chore, app.log));
    }
    const boundPort = (app.server.address() as AddressInfo).port;
    return { url: `http://${host.includes(':') ? `[${host}]` : host}:${boundPort}`, services, close };
  } catch (error) {
    await close();
    throw error;
  }
}
