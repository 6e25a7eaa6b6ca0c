import { render, screen } from '@testing-library/react-native';
import { Appearance } from 'react-native';

import { Root } from '@/app/root';
import { PALETTES } from '@/constants/palette';

import {
  expectOnServer,
  MANAGER,
  openNew,
  OPERATOR,
  press,
  recordStep,
  setOnline,
  signIn,
  standIn,
  submitSignIn,
  type,
} from './support/app';

test('Sign-in refuses a wrong password', async () => {
  render(<Root />);

  await submitSignIn(OPERATOR, 'wrong');

  expect(await screen.findByText('Invalid credentials')).toBeOnTheScreen();
});

test('the server address is a setting, checked before it is saved', async () => {
  render(<Root />);
  await press(`Server: ${standIn.url}`);

  await type('Server address', 'not an address');
  await press('Save');
  expect(await screen.findByRole('alert')).toBeOnTheScreen();
  await press('Close');
  await press('Keep editing');
  expect(screen.getByLabelText('Server address')).toHaveDisplayValue('not an address');

  await type('Server address', `${standIn.url}/elsewhere/`);
  await press('Save');
  await press(`Server: ${standIn.url}/elsewhere`);
  await type('Server address', standIn.url);
  await press('Save');
  expect(await screen.findByRole('button', { name: `Server: ${standIn.url}` })).toBeOnTheScreen();
});

test('a manager picks a location, a theme, and signs out', async () => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
  await signIn(MANAGER);
  expect(await screen.findByText('No deliveries scheduled today')).toBeOnTheScreen();

  await press(/^Location: /);
  await press('South DC', 'radio');
  expect(await screen.findByRole('button', { name: 'Location: South DC' })).toBeOnTheScreen();

  await press('Settings', 'tab');
  expect(screen.getByText('Acme Manager')).toHaveStyle({ color: PALETTES.light.ink });
  await press('Dark', 'radio');
  expect(screen.getByText('Acme Manager')).toHaveStyle({ color: PALETTES.dark.ink });
  expect(setColorScheme).toHaveBeenLastCalledWith('dark');

  await press('Sign out');
  await screen.findByText('Sign out?');
  await press('Sign out');
  expect(await screen.findByTestId('sign-in')).toBeOnTheScreen();
});

test('an expired session returns to Sign-in, and the unsent step syncs after it', async () => {
  const truck = await openNew(OPERATOR);
  setOnline(false);
  await recordStep('Record arrival');
  await standIn.inject({ expireSessions: true });

  setOnline(true);
  await screen.findByText(/^Your session has expired/);
  await submitSignIn(OPERATOR);

  await expectOnServer(truck, { status: 'arrived' });
});
