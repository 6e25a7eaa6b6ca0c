import type { Schedule } from '@dock-scheduling/domain';
import type { Locator } from '@playwright/test';

import { ADMIN, COORDINATOR, slotAt } from '../support/stand-in';
import { audit, inLooks, lookByTurn } from './support/audit';
import { Endpoint } from './support/endpoint';
import { expect, test } from './support/fixtures';
import { PAPERS, pickPhoto } from './support/papers';
import type { Phone } from './support/phone';

test.describe.configure({ mode: 'parallel' });

const OFFLINE = 'No connection';
const FAILED = 'This could not be loaded';
const OUTDATED = /^Offline – /;
const NOT_REFRESHED = 'This could not be refreshed. Try again.';
const DETAIL_PATH = /^\/schedules\/[\w-]+$/;
const NEXT_WEEK = slotAt(7 * 24 * 60);

interface Screen {
  name: string;
  /** The route that fills it. */
  path: RegExp;
  /** What has to be done with a connection, to get one tap away from it. */
  approach?: (phone: Phone, truck: Schedule) => Promise<void>;
  open: (phone: Phone, truck: Schedule) => Promise<void>;
  content: (phone: Phone) => Locator;
  /** Once loaded, it cannot go out of date. */
  immutable?: boolean;
}

async function search(phone: Phone, type: string, hit: string): Promise<void> {
  await phone.openTab('Search');
  await phone.option(type).click();
  await expect(phone.text(hit)).toBeVisible();
}

const SCREENS: Screen[] = [
  {
    name: 'indicators',
    path: /^\/indicators$/,
    open: (phone) => phone.openTab('Indicators'),
    content: (phone) => phone.text('Total appointments'),
  },
  {
    name: 'inbox',
    path: /^\/notifications$/,
    open: (phone) => phone.tap(/^Notifications/),
    content: (phone) => phone.page.getByTestId('notification').first(),
  },
  {
    name: 'search',
    path: /^\/search$/,
    open: (phone) => phone.openTab('Search'),
    content: (phone) => phone.text('TRK0001'),
  },
  {
    name: 'order',
    path: /^\/orders\//,
    approach: (phone) => search(phone, 'Orders', 'PO-1001'),
    open: (phone) => phone.text('PO-1001').click(),
    content: (phone) => phone.text('Linked schedules'),
  },
  {
    name: 'invoice',
    path: /^\/invoices\//,
    approach: (phone) => search(phone, 'Invoices', 'INV-77'),
    open: (phone) => phone.text('INV-77').click(),
    content: (phone) => phone.text('Access key'),
  },
  {
    name: 'uncached-delivery',
    path: DETAIL_PATH,
    approach: (phone) => phone.tap(/^Notifications, /),
    open: (phone) =>
      phone
        .text(/^TRK0002/)
        .first()
        .click(),
    content: (phone) => phone.status,
  },
  {
    name: 'invoices-tab',
    path: DETAIL_PATH,
    open: (phone, truck) => phone.open(truck).then(() => phone.openTab('Invoices')),
    content: (phone) => phone.text('INV-77'),
  },
  {
    name: 'photo',
    path: /\/file$/,
    immutable: true,
    approach: async (phone, truck) => {
      await phone.open(truck);
      await phone.openTab('Attachments');
      await pickPhoto(phone, 0.2);
      await phone.tap('Add photo');
      await expect(phone.page.getByTestId('attachment')).toBeVisible();
    },
    open: (phone) => phone.page.getByTestId('attachment').click(),
    content: (phone) => phone.page.getByTestId('photo').locator('img'),
  },
];

for (const [turn, { name, path, approach, open, content, immutable }] of SCREENS.entries()) {
  inLooks(lookByTurn(turn), () => {
    test(`${name}: offline, loading on reconnect, failed, then loaded`, async ({ phone, standIn }) => {
      const truck = await standIn.book(PAPERS);
      await standIn.book(NEXT_WEEK);
      const endpoint = await Endpoint.intercept(phone.page, path);
      await endpoint.fail();
      await phone.signIn(COORDINATOR);
      await approach?.(phone, truck);

      await phone.goOffline();
      await endpoint.restore();
      await open(phone, truck);
      await expect(phone.text(OFFLINE)).toBeVisible();
      await audit(phone, `${name}-offline`);

      endpoint.hang();
      await phone.goOnline({ withSocket: false });
      await expect(phone.loading).toBeVisible();
      await audit(phone, `${name}-loading`);

      await endpoint.fail();
      await expect(phone.text(FAILED)).toBeVisible();
      await audit(phone, `${name}-failed`);

      endpoint.hang();
      await phone.retry('Try again', phone.loading);
      await endpoint.restore();
      await expect(content(phone)).toBeVisible();

      await phone.goOffline();
      await expect(phone.text(OUTDATED)).toBeVisible({ visible: !immutable });
      await expect(content(phone)).toBeVisible();
    });
  });
}

inLooks(lookByTurn(1), () => {
  test('the Panel and the docks: loading, failed, offline, then loaded', async ({ phone }) => {
    async function expectOnBoth(state: string, sign: Locator): Promise<void> {
      await expect(sign).toBeVisible();
      await expect(phone.offlineBanner).toBeHidden();
      await audit(phone, `panel-${state}`);
      await phone.openTab('Settings');
      await phone.text('Docks and spaces').click();
      await expect(sign).toBeVisible();
      await audit(phone, `bays-${state}`);
      await phone.tap('Back');
      await phone.openTab('Panel');
    }
    const endpoint = await Endpoint.intercept(phone.page, /^\/bays$/);
    endpoint.hang();
    await phone.submitSignIn(ADMIN);
    await expectOnBoth('loading', phone.loading);
    await endpoint.fail();
    await expectOnBoth('failed', phone.text(FAILED));
    await phone.goOffline();
    await expectOnBoth('unreachable', phone.text(OFFLINE));

    await endpoint.restore();
    await phone.goOnline();
    await expect(phone.text('No deliveries scheduled today')).toBeVisible();
    await phone.openTab('Settings');
    await phone.text('Docks and spaces').click();
    await expect(phone.button('Dock 1')).toBeVisible();
  });
});

inLooks(lookByTurn(2), () => {
  test('every tab of a loaded delivery says when it may be out of date', async ({ phone, standIn }) => {
    async function expectOnEveryTab(message: string | RegExp): Promise<void> {
      for (const tab of ['Delivery', 'Invoices', 'Attachments', 'Notes', 'History']) {
        await phone.openTab(tab);
        await expect(phone.text(message), tab).toBeVisible();
      }
    }
    const truck = await standIn.book(PAPERS);
    const endpoint = await Endpoint.intercept(phone.page, DETAIL_PATH);
    await phone.signIn(COORDINATOR);
    await phone.open(truck);
    await expect(phone.text('PO-1001')).toBeVisible();

    await phone.goOffline();
    await expectOnEveryTab(OUTDATED);
    await audit(phone, 'history-outdated');

    await endpoint.fail();
    await phone.goOnline({ withSocket: false });
    await expectOnEveryTab(NOT_REFRESHED);
    await audit(phone, 'history-not-refreshed');

    await standIn.call(COORDINATOR, 'POST', `/schedules/${truck.id}/notes`, { body: 'Running late' });
    await endpoint.restore();
    await phone.retry(NOT_REFRESHED, phone.text('Note added'));
    await expect(phone.text(NOT_REFRESHED)).toBeHidden();
  });
});

inLooks(lookByTurn(3), () => {
  test('empty screens say so', async ({ phone }) => {
    await phone.signIn(COORDINATOR);
    await phone.tap('Notifications');
    await expect(phone.text('No notifications yet')).toBeVisible();
    await audit(phone, 'inbox-empty');
    await phone.tap('Back');
    await phone.openTab('Search');
    await expect(phone.text('No schedules found')).toBeVisible();
    await audit(phone, 'search-empty');
    await phone.openTab('Indicators');
    await expect(phone.text(/^No appointments in this period/)).toBeVisible();
    await audit(phone, 'indicators-empty');
    await phone.openTab('Settings');
    await phone.text('Unsent changes').click();
    await expect(phone.text(/^Changes made without a connection wait here/)).toBeVisible();
    await audit(phone, 'queue-empty');
  });
});
