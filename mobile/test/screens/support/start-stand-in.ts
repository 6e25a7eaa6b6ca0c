import { resolve } from 'node:path';

import { startStandIn } from '../../../../e2e/support/stand-in';

export default async function setUp() {
  const { url, stop } = await startStandIn(resolve(__dirname, '../../../..'));
  process.env.EXPO_PUBLIC_API_URL = url;
  Object.assign(globalThis, { stopStandIn: stop });
}
