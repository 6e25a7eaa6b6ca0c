import { MANAGER, OPERATOR, OPERATOR_2 } from '../support/stand-in';
import { expect, test } from './support/fixtures';

test('Acceptance check 1: Sign-in', async ({ phone }) => {
  await phone.signIn(OPERATOR);

  await expect(phone.button('Location: North DC')).toBeVisible();
  await expect(phone.text('No deliveries scheduled today')).toBeVisible();
});

test('a wrong password and an unknown account each get their message, and keep what was typed', async ({ phone }) => {
  await phone.submitSignIn(OPERATOR, 'wrong');
  await expect(phone.text('Invalid credentials')).toBeVisible();
  await expect(phone.field('Company e-mail')).toHaveValue(OPERATOR);

  await phone.submitSignIn('nobody@acme.test');
  await expect(phone.text(/Contact your company administrator/)).toBeVisible();
  await expect(phone.text('Invalid credentials')).toBeHidden();
});

test('blank fields are refused beside each field', async ({ phone }) => {
  await phone.submitSignIn('  ', '');

  await expect(phone.text('May not be blank')).toHaveCount(2);
});

test('an unreachable server asks for a retry, which then works', async ({ phone }) => {
  await phone.launch();
  await phone.goOffline();
  await phone.submitSignIn(' Operator@Acme.test ');
  await expect(phone.text(/could not be reached.*try again/)).toBeVisible();

  await phone.goOnline();
  await phone.tap('Sign in');
  await expect(phone.button('Location: North DC')).toBeVisible();
});

test('a server that takes over 10 s asks for a retry', async ({ phone, standIn }) => {
  await standIn.inject({ path: '/auth/sign-in', times: 1, delayMs: 13_000 });
  await phone.submitSignIn(OPERATOR);

  await expect(phone.text('The server took too long to answer. Try again.')).toBeVisible();
  await expect(phone.button('Sign in')).toBeEnabled();
});

test('an expired session returns to Sign-in and keeps the queue', async ({ phone, standIn }) => {
  const truck = await standIn.book({ bay: 'Dock 1' });
  await phone.signIn(OPERATOR);
  await phone.open(truck);
  await phone.goOffline();
  await phone.recordStep('Record arrival');
  await phone.recordStep('Start unloading');

  await standIn.inject({ expireSessions: true });
  await phone.goOnline();
  await expect(phone.text(/Your session has expired/)).toBeVisible();
  await expect(phone.field('Company e-mail')).toHaveValue(OPERATOR);
  expect((await standIn.detail(truck)).status).toBe('confirmed');

  await phone.signIn(OPERATOR);
  await expect.poll(async () => (await standIn.detail(truck)).status).toBe('unloading');
});

test("on a shared phone, a colleague's unsent change waits for that colleague", async ({ phone, standIn }) => {
  const truck = await standIn.book();
  await phone.signIn(OPERATOR);
  await phone.open(truck);
  await phone.goOffline();
  await phone.recordStep('Record arrival');
  await phone.tap('Back');
  await phone.openTab('Settings');
  await phone.tap('Sign out');
  await expect(phone.sheet).toContainText('1 change has not been sent');
  await phone.tap('Sign out anyway');
  await expect(phone.text(/^1 unsent change is saved on this phone/)).toBeVisible();

  await phone.goOnline();
  await phone.signIn(OPERATOR_2);
  await expect(phone.text(/^A colleague has unsent changes/)).toBeVisible();
  await phone.open(truck);
  await expect(phone.status).toHaveText('Confirmed');
  await phone.tap('Back');
  await phone.openTab('Settings');
  await phone.tap('Sign out');
  await phone.tap('Sign out');
  await expect(phone.button('Sign in')).toBeVisible();
  expect((await standIn.detail(truck)).status).toBe('confirmed');

  await phone.signIn(OPERATOR);
  const { user } = await standIn.session(OPERATOR);
  await expect
    .poll(async () => (await standIn.detail(truck)).history.at(-1))
    .toMatchObject({ type: 'arrived', actorId: user.id });
});

test('the session, the location and the theme outlast a restart', async ({ phone, standIn }) => {
  const north = await standIn.book();
  const south = await standIn.book({ by: 'south-coordinator@acme.test' });
  await phone.signIn(MANAGER);
  await phone.tap(/^Location: /);
  await phone.option('All locations').click();
  await expect(phone.row(north)).toContainText('10:00–11:00 · North DC');
  await expect(phone.row(south)).toContainText('08:00–09:00 · South DC');
  await phone.tap(/^Location: /);
  await phone.option('South DC').click();
  await phone.openTab('Settings');
  await phone.option('Dark').click();

  await phone.launch();
  await expect(phone.row(south)).toBeVisible();
  await expect(phone.row(north)).toBeHidden();
  await expect(phone.page.getByTestId('panel')).toHaveCSS('background-color', 'rgb(9, 9, 11)');
});
