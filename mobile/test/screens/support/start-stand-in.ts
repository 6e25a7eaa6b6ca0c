import { resolve } from 'node:path';

import { startStandIn } from '../../../../e2e/support/stand-in';

/** Each worker has its own, since every test resets it. */
export default async function setUp({ maxWorkers }: { maxWorkers: number }) {
  const repository = resolve(__dirname, '../../../..');
  const standIns = await Promise.all(Array.from({ length: maxWorkers }, () => startStandIn(repository)));
  standIns.forEach(({ url }, index) => (process.env[`STAND_IN_${index + 1}`] = url));
  Object.assign(globalThis, { stopStandIns: () => Promise.all(standIns.map(({ stop }) => stop())) });
}
