import { execFileSync } from 'node:child_process';
import { existsSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { expect, test, type Browser } from '@playwright/test';
import sharp from 'sharp';

import { packagePath } from '../../server/src/package-root';
import { Client, overHttp } from '../../server/test/support/client';
import { commandLine, passwordIn } from '../../server/test/support/command';
import { scratchDir } from '../../server/test/support/targets';
import { Phone } from '../browser/support/phone';
import { StandIn } from '../support/stand-in';

const home = scratchDir();
const cli = commandLine({
  program: [join(home, 'node_modules/.bin/dock-scheduling')],
  cwd: home,
  env: { DOCK_WEB_DIR: undefined },
});
const servers: Awaited<ReturnType<typeof cli.serve>>[] = [];

async function serve(...args: string[]) {
  servers.push(await cli.serve(...args));
  return servers.at(-1)!;
}

async function openApp(browser: Browser, url: string, email: string, password: string) {
  const phone = await Phone.attach(await browser.newPage(), new StandIn(url));
  await phone.submitSignIn(email, password);
  await expect(phone.button(/^Location: /)).toBeVisible();
  return phone;
}

async function openTicket(phone: Phone) {
  await phone.tap(/^Scan/);
  await phone.field('Ticket code').fill('SAMPLE-001');
  await phone.tap('Find ticket');
  await expect(phone.status).toBeVisible();
}

async function readDelivery(url: string, email: string, password: string) {
  const client = await Client.signIn(overHttp(url), email, password);
  const detail = await client.detail((await client.get('/tickets/SAMPLE-001')).body);
  const headers = { authorization: `Bearer ${client.accessToken}` };
  const download = async (photo: { url: string }) =>
    Buffer.from(await (await fetch(url + photo.url, { headers })).arrayBuffer());
  return { detail, photos: await Promise.all<Buffer>(detail.attachments.map(download)) };
}

test.beforeAll(() => {
  // Without what `npm run` has put in the environment, which would point npm back at the checkout.
  const env = Object.fromEntries(
    Object.entries(process.env).filter(([name]) => !/^npm_(?!config_)|prefix$/.test(name)),
  );
  execFileSync('npm', ['pack', '--pack-destination', home], { cwd: packagePath('.'), env, stdio: 'pipe' });
  const [tarball] = readdirSync(home);
  writeFileSync(join(home, 'package.json'), '{}');
  execFileSync('npm', ['install', '--prefer-offline', `./${tarball}`], { cwd: home, env, stdio: 'pipe' });
});

test.afterAll(async () => {
  await Promise.all(servers.map((server) => server.stop()));
  rmSync(home, { recursive: true });
});

test('the package brings none of the app’s build tools', () => {
  const tools = ['expo', 'react', 'react-native', 'metro', 'esbuild', 'tsx', 'typescript', '@babel'];
  expect(tools.filter((name) => existsSync(join(home, 'node_modules', name)))).toEqual([]);
});

test('the package holds the whole web build, whose fonts lie in folders that npm might leave out', () => {
  const filesIn = (dir: string) => readdirSync(dir, { recursive: true }).sort();
  expect(filesIn(join(home, 'node_modules/dock-scheduling/dist/web'))).toEqual(filesIn(packagePath('dist/web')));
});

test('the demo serves the API and the web app', async ({ page }) => {
  const demo = await serve('demo');
  const password = passwordIn(
    await cli.succeed('user', 'password', '--email', 'operator@sample.test', '--data', '.data/demo'),
  );
  const phone = await Phone.attach(page, new StandIn(demo.url));
  await phone.submitSignIn('operator@sample.test', password);
  await expect(page.getByTestId(/^schedule-row-/).first()).toBeVisible();
  expect(await demo.stop()).toBe(0);
});

test('a new site is set up, receives a truck partly offline, and is restored from its backup', async ({ browser }) => {
  const dock = (...args: string[]) => cli.succeed(...args, '--data', 'site');
  const addUser = async (role: string) =>
    passwordIn(
      await dock(
        'user',
        'add',
        '--email',
        `${role}@acme.test`,
        '--name',
        `Sample ${role}`,
        '--role',
        role,
        '--location',
        'North DC',
      ),
    );

  const site = await serve('serve', '--data', 'site');
  await dock('company', 'add', '--name', 'Acme');
  await dock('location', 'add', '--name', 'North DC', '--timezone', 'America/Sao_Paulo');
  const adminPassword = await addUser('admin');
  const operator = ['operator@acme.test', await addUser('operator')] as const;

  const admin = await openApp(browser, site.url, 'admin@acme.test', adminPassword);
  await admin.openTab('Settings');
  await admin.tap(/^Docks and spaces/);
  await admin.tap('Add dock or space');
  await admin.field('Name').fill('Dock 1');
  await admin.tap('Save');
  await expect(admin.sheet).toBeHidden();

  const sample = 'node_modules/dock-scheduling/samples/schedules.csv';
  expect(await dock('import', sample, '--location', 'North DC', '--confirmed')).toContain('Imported 4 schedules');

  const phone = await openApp(browser, site.url, ...operator);
  await openTicket(phone);
  await phone.recordStep('Record arrival');
  await phone.assignBay('Dock 1');
  await expect.poll(async () => (await readDelivery(site.url, ...operator)).detail.bayId).not.toBeNull();

  await phone.goOffline();
  for (const step of ['Start unloading', 'Start verification', 'Record receipt']) await phone.recordStep(step);
  await phone.openTab('Attachments');
  const buffer = await sharp({ create: { width: 800, height: 600, channels: 3, background: 'teal' } })
    .jpeg()
    .toBuffer();
  const [chooser] = await Promise.all([phone.page.waitForEvent('filechooser'), phone.tap('Gallery')]);
  await chooser.setFiles({ name: 'seal.jpg', mimeType: 'image/jpeg', buffer });
  await phone.field('Caption (optional)').fill('Seal intact');
  await phone.tap('Add photo');
  await expect(phone.page.getByTestId('queued-photo')).toBeVisible();
  expect((await readDelivery(site.url, ...operator)).detail.status).toBe('arrived');

  await phone.goOnline();
  await expect
    .poll(async () => (await readDelivery(site.url, ...operator)).detail)
    .toMatchObject({ status: 'received', attachments: [{ caption: 'Seal intact' }] });
  const before = await readDelivery(site.url, ...operator);
  expect(await sharp(before.photos[0]).metadata()).toMatchObject({ width: 800, height: 600 });

  expect(await dock('backup', 'site.backup')).toContain('4 schedules and 1 photo');
  expect(await site.stop()).toBe(0);
  await cli.succeed('restore', 'site.backup', '--data', 'restored');
  const restored = await serve('serve', '--data', 'restored');
  expect(await readDelivery(restored.url, ...operator)).toEqual(before);

  const later = await openApp(browser, restored.url, ...operator);
  await openTicket(later);
  await expect(later.status).toHaveText('Received');
  await later.openTab('Attachments');
  await expect(later.page.getByTestId('attachment')).toContainText('Seal intact');
});
