import { errorBodySchema } from '@dock-scheduling/domain';
import type { z } from 'zod';

import { AccessTokens } from '../../src/auth/access-tokens';
import { openSession } from '../../src/auth/sessions';
import { openDatabase } from '../../src/db/open';
import { buildApp } from '../../src/http/app';
import type { Routes } from '../../src/http/routes';
import { LiveBus } from '../../src/live/bus';
import { sweepNoShows } from '../../src/schedules/no-show-sweep';
import type { ApiServices } from '../../src/services';
import { sampleId } from '../../src/sites/sample-site';
import { insertStandInAccounts, resetStandInData } from '../../src/stand-in/accounts';
import { booking, Client, scheduleIn, type Send } from './client';
import { emptyTarget } from './targets';

/** 10:00 on 6 January 2027 at North DC. */
export const START = Date.parse('2027-01-06T13:00:00Z');

export type TestSite = Awaited<ReturnType<typeof openTestSite>>;

/**
 * The real API in this process, with the stand-in's accounts and no timers of its own. Its clock stands still
 * unless a test moves `clock.time`. Given `now`, everything runs on that instead, token expiry included.
 */
export async function openTestSite({ now }: { now?: () => number } = {}) {
  const clock = { time: START };
  const database = await openDatabase(await emptyTarget());
  await insertStandInAccounts(database);
  const sessionClock = { time: START };
  const tokens = await AccessTokens.open(database, now ?? (() => sessionClock.time));
  const services: ApiServices = {
    database,
    tokens,
    bus: new LiveBus(),
    now: now ?? (() => clock.time),
    limitsSignIns: true,
  };

  const mismatches: string[] = [];
  const checkReplies: Routes = (api) =>
    void api.addHook('onSend', async (request, reply, payload) => {
      if (typeof payload !== 'string' || !String(reply.getHeader('content-type')).includes('json')) return;
      const documented = request.routeOptions.schema?.response as Record<number, z.ZodType> | undefined;
      const schema = reply.statusCode >= 400 ? errorBodySchema : documented?.[reply.statusCode];
      const problem = schema?.safeParse(JSON.parse(payload)).error;
      if (problem) mismatches.push(`${request.method} ${request.url} strays from its schema: ${problem.message}`);
    });
  const app = await buildApp(services, { extend: checkReplies, logger: { level: 'error' } });

  const transport: Send = async (method, url, body, headers) => {
    const response = await app.inject({ method, url, headers, payload: body as object | undefined });
    if (mismatches.length > 0) throw new Error(mismatches.splice(0).join('\n'));
    const isJson = String(response.headers['content-type']).includes('json');
    return {
      status: response.statusCode,
      body: isJson ? response.json() : response.rawPayload,
      headers: response.headers,
    };
  };

  /** Opens a new session without the cost of a password check. A bare name means `<name>@acme.test`. */
  async function as(account: string) {
    const email = account.includes('@') ? account : `${account}@acme.test`;
    const { accessToken, refreshToken } = await openSession(services, sampleId(email));
    return new Client(transport, accessToken, refreshToken);
  }

  const coordinator = await as('coordinator');
  return {
    app,
    services,
    clock,
    sessionClock,
    transport,
    as,
    anonymous: new Client(transport),
    coordinator,
    operator: await as('operator'),
    /** A North DC schedule in a status, whose slot starts now. */
    schedule: (status: Parameters<typeof scheduleIn>[1], overrides: object = {}, bay?: string) =>
      scheduleIn(coordinator, status, booking(services.now(), overrides), bay),
    sweep: () => sweepNoShows(services),
    /** Runs SQL as the database's owner. */
    sql: (text: string, values: unknown[] = []) => database.runAlone(text, values),
    async reset() {
      clock.time = sessionClock.time = START;
      await resetStandInData(database);
    },
    async close() {
      await app.close();
      await database.close();
    },
  };
}
