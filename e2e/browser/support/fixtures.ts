import { fileURLToPath } from 'node:url';

import { test as base, expect, type Page } from '@playwright/test';

import { StandIn, startStandIn } from '../../support/stand-in';
import { Phone } from './phone';

export { expect };

const REPOSITORY = fileURLToPath(new URL('../../..', import.meta.url));

interface Fixtures {
  /** Reset, with its clock at START. */
  standIn: StandIn;
  phone: Phone;
  /** A second browser, with storage of its own. */
  otherPhone: Phone;
}

/** Fails the test if the page throws, breaks its security policy, or asks any other host for anything. */
async function runWithPhone(page: Page, standIn: StandIn, run: (phone: Phone) => Promise<void>): Promise<void> {
  const faults: string[] = [];
  const context = page.context();
  const isForeign = ({ protocol, host }: URL): boolean =>
    /^(http|ws)/.test(protocol) && host !== new URL(standIn.url).host;

  page.on('pageerror', (error) => faults.push(error.stack ?? error.message));
  page.on('console', (message) => {
    if (message.type() === 'error' && !/^(Failed to load resource|WebSocket connection)/.test(message.text())) {
      faults.push(message.text());
    }
  });
  await context.route(isForeign, (route) => {
    faults.push(`Request to ${route.request().url()}`);
    return route.abort();
  });
  await context.routeWebSocket(isForeign, (socket) => {
    faults.push(`Socket to ${socket.url()}`);
    return socket.close();
  });

  await run(await Phone.attach(page, standIn));
  expect(faults).toEqual([]);
}

export const test = base.extend<Fixtures, { standInUrl: string }>({
  standInUrl: [
    async ({}, provide) => {
      const { url, stop } = await startStandIn(REPOSITORY);
      await provide(url);
      await stop();
    },
    { scope: 'worker', timeout: 120_000 },
  ],
  standIn: async ({ standInUrl }, provide) => {
    const standIn = new StandIn(standInUrl);
    await standIn.reset();
    await provide(standIn);
  },
  phone: ({ page, standIn }, provide) => runWithPhone(page, standIn, provide),
  otherPhone: async ({ browser, standIn }, provide) => {
    const context = await browser.newContext();
    await runWithPhone(await context.newPage(), standIn, provide);
    await context.close();
  },
});
