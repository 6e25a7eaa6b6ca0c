import { once } from 'node:events';
import { existsSync, rmSync, statSync } from 'node:fs';
import { join } from 'node:path';

import { LIVE_CLOSE_UNAUTHORIZED } from '@dock-scheduling/domain';
import { afterAll, expect, test } from 'vitest';
import WebSocket from 'ws';

import { Client, overHttp } from '../support/client';
import { commandLine, passwordIn } from '../support/command';
import { emptyTarget, scratchDir } from '../support/targets';

const scratch = scratchDir();
// Longer than a socket's path may be.
const dataDir = join(scratch, 'long-'.repeat(25));
const target = await emptyTarget();
const isEmbedded = target.kind !== 'postgres';
const where = isEmbedded ? ['--data', dataDir] : [];
const cli = commandLine({ env: isEmbedded ? {} : { DATABASE_URL: target.url } });
const dock = (line: string) => cli.succeed(...line.split(' '), ...where);

const beforeSetUp = await cli.run(['user', 'list', ...where]);
const madeFolder = existsSync(dataDir);
await dock('company add --name Acme');
// These meet each other, and a server that is just starting.
let [server] = await Promise.all([
  cli.serve('serve', ...where),
  dock('location add --name North --timezone america/sao_paulo'),
  dock('location add --company ACME --name South --timezone UTC'),
]);
afterAll(async () => {
  await server.stop();
  rmSync(scratch, { recursive: true });
});

const signIn = (email: string, password: string) => Client.signIn(overHttp(server.url), email, password);
const addUser = async (email: string) =>
  passwordIn(await dock(`user add --email ${email} --name Sample --role operator --location north`));

test('a mistyped folder or database is refused, not created', () => {
  expect(beforeSetUp).toMatchObject({
    status: 1,
    stderr: expect.stringMatching(/no database|no dock-scheduling site/),
  });
  expect(madeFolder).toBe(false);
});

test('a user who is added or changed during a shift has that access at once', async () => {
  const user = await signIn('one@sample.test', await addUser('One@Sample.test'));
  expect((await user.get('/locations')).body.items).toMatchObject([{ name: 'North', timezone: 'America/Sao_Paulo' }]);
  await dock('user update --email one@sample.test --role manager --location North --location South');
  expect((await user.get('/me')).body).toMatchObject({ role: 'manager', name: 'Sample', locationIds: { length: 2 } });
});

test('disabling ends sessions and sockets, and enabling allows only a new sign-in', async () => {
  const password = await addUser('two@sample.test');
  const user = await signIn('two@sample.test', password);
  const socket = new WebSocket(`${server.url.replace('http', 'ws')}/live`);
  await once(socket, 'open');
  socket.send(JSON.stringify({ type: 'auth', accessToken: user.accessToken }));
  await once(socket, 'message');
  const [[code]] = await Promise.all([once(socket, 'close'), dock('user disable --email two@sample.test')]);
  expect(code).toBe(LIVE_CLOSE_UNAUTHORIZED);
  await dock('user enable --email two@sample.test');
  expect((await user.get('/me')).status).toBe(401);
  expect((await (await signIn('two@sample.test', password)).get('/me')).status).toBe(200);
});

test('a new password ends the sessions and is not printed', async () => {
  const user = await signIn('three@sample.test', await addUser('three@sample.test'));
  const args = ['user', 'password', '--email', 'three@sample.test', '--password-stdin', ...where];
  expect((await cli.run(args, 'a sample phrase\r\n')).stdout).not.toContain('phrase');
  expect((await user.get('/me')).status).toBe(401);
  expect((await (await signIn('three@sample.test', 'a sample phrase')).get('/me')).status).toBe(200);
});

test.each([
  ['company add --name acme', /"Acme" exists already/],
  ['location add --name East --timezone EST', /IANA timezone/],
  ['user add --email x@sample.test --name X --role admin --location West', /no location "West".*"North", "South"/],
  ['user password --email x@sample.test', /There is no user x@sample.test/],
  ['user password --email x@sample.test --password-stdin', /8 to 200 characters/],
  ['import missing.csv --location North', /There is no file/],
])('%s is refused with its cause', async (line, message) => {
  const refusal = { status: 1, stdout: '', stderr: expect.stringMatching(message) };
  expect(await cli.run([...line.split(' '), ...where])).toEqual(refusal);
});

test.runIf(isEmbedded)('the socket is private, and one left by a crash is in nobody’s way', async () => {
  expect(statSync(join(dataDir, 'control')).mode & 0o777).toBe(0o700);
  await server.stop('SIGKILL');
  expect(await dock('company list')).toContain('Acme');
  server = await cli.serve('serve', ...where);
  expect(JSON.parse(await dock('location list --json')).items).toHaveLength(2);
});
