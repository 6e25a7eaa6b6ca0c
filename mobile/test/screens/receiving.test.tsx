import { act, screen, waitFor, within } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { OPERATOR, OPERATOR_2, open, press, recordStep, setOnline, signIn, standIn, type } from './support/app';

test('a truck goes from gate to receipt, partly offline', async () => {
  await standIn.book({ status: 'unloading', bay: 'Dock 2' });
  const truck = await standIn.book();
  await signIn(OPERATOR);
  await open(truck);

  await recordStep('Record arrival');
  await waitFor(async () => expect((await standIn.detail(truck)).status).toBe('arrived'));

  setOnline(false);
  await press('Start unloading');
  expect(await screen.findByText('Assign a dock or parking space before unloading')).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: /^Dock 2/ })).toBeDisabled();
  await press(/^Dock 3/, 'radio');
  await recordStep('Start unloading');
  await recordStep('Start verification');
  await recordStep('Record receipt');
  expect(screen.getByTestId('detail-status')).toHaveTextContent('Received');
  expect(screen.getByText(/^Offline – last updated 09:3\d$/)).toBeOnTheScreen();
  expect((await standIn.detail(truck)).status).toBe('arrived');

  await press('Saved on this phone, waiting to sync');
  expect(await screen.findAllByTestId('waiting-change')).toHaveLength(4);
  setOnline(true);
  await screen.findByText('Everything is synced');

  const { history } = await standIn.detail(truck);
  expect(history.slice(2).map((event) => event.type)).toEqual([
    'arrived',
    'bay_assigned',
    'unloading',
    'verifying',
    'received',
  ]);
  await press('Back');
  await press('History', 'tab');
  await waitFor(() => expect(screen.getByText('Dock 3 assigned')).toBeOnTheScreen());
});

test("the system's Back closes the confirmation, records nothing and stays on the delivery", async () => {
  const subscribe = jest.spyOn(BackHandler, 'addEventListener');
  const truck = await standIn.book();
  await signIn(OPERATOR);
  await open(truck);
  await press('Record arrival');
  expect(within(await screen.findByTestId('confirm-sheet')).getByText(truck.plate)).toBeOnTheScreen();

  // The latest listener is asked first.
  const [, onBack] = subscribe.mock.lastCall!;
  act(() => expect(onBack()).toBe(true));

  await waitFor(() => expect(screen.queryByTestId('confirm-sheet')).toBeNull());
  expect(screen.getByTestId('detail-status')).toHaveTextContent('Confirmed');
});

test('a note is added', async () => {
  const truck = await standIn.book();
  await signIn(OPERATOR);
  await open(truck);
  await press('Notes', 'tab');

  await type('New note', 'Seal 4471 is intact');
  await press('Add note');

  await waitFor(() => expect(screen.getByTestId('note')).toHaveTextContent(/Seal 4471 is intact/));
  await waitFor(async () => expect((await standIn.detail(truck)).notes).toHaveLength(1));
});

test('a conflict names what a colleague did, and Try again records the step', async () => {
  const truck = await standIn.book();
  await signIn(OPERATOR);
  await open(truck);
  setOnline(false);
  await recordStep('Record arrival');
  await standIn.assignBay(truck, 'Dock 4', OPERATOR_2);

  setOnline(true);
  await press('A change of yours was not applied');
  expect(await screen.findByTestId('conflict')).toHaveTextContent(
    /Updated by someone else – reloaded.*Dock 4 assigned/,
  );
  await press('Try again');

  await screen.findByText('Everything is synced');
  expect((await standIn.detail(truck)).status).toBe('arrived');
});
