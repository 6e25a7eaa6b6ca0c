import { HOUR_MS, readTimer, STATUSES } from '@dock-scheduling/domain';
import { expect, onTestFinished, test } from 'vitest';

import { DEMO_OPERATOR } from '../src/demo/company';
import { refreshSampleDay } from '../src/demo/sample-day';
import { claimForDemo } from '../src/demo/start';
import { startServer } from '../src/runtime/server';
import { Client, overHttp } from './support/client';

test('the sample day has every status and chip colour at any hour, also on later days', async () => {
  let time = Date.parse('2027-01-06T00:10:00Z');
  const { url, services, close } = await startServer({
    target: { kind: 'memory' },
    host: '127.0.0.1',
    port: 0,
    now: () => time,
  });
  onTestFinished(close);
  const password = await claimForDemo(services.database);
  expect(await claimForDemo(services.database)).toBe(password);
  const operator = await Client.signIn(overHttp(url), DEMO_OPERATOR, password);

  for (const hoursLater of [0, 29, 31, 7, 100]) {
    time += hoursLater * HOUR_MS;
    await refreshSampleDay(services);
    const panel = (await operator.get('/schedules')).body;
    expect(new Set(panel.items.map((schedule) => schedule.status))).toEqual(new Set(STATUSES));
    expect(new Set(panel.items.map((schedule) => readTimer(schedule, 30, time).tone))).toEqual(
      new Set(['grey', 'green', 'amber', 'red']),
    );
    expect((await operator.get('/bays')).body.items.filter((bay) => bay.heldBy)).toHaveLength(2);
    await refreshSampleDay(services);
    expect((await operator.get('/schedules')).body).toEqual(panel);
  }
});
