import { act, screen, waitFor, within } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import {
  expectOnServer,
  finishWith,
  openNew,
  OPERATOR,
  press,
  recordStep,
  setOnline,
  standIn,
  type,
  untilGone,
} from './support/app';
import { haptics } from './support/device/haptics';

test('a truck goes from gate to receipt, partly offline', async () => {
  await standIn.book({ status: 'unloading', bay: 'Dock 2' });
  const truck = await openNew(OPERATOR);

  await recordStep('Record arrival');
  await expectOnServer(truck, { status: 'arrived' });
  expect(haptics.notificationAsync.mock.calls).toEqual([['success']]);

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
  const truck = await openNew(OPERATOR);
  await press('Record arrival');
  expect(within(await screen.findByTestId('confirm-sheet')).getByText(truck.plate)).toBeOnTheScreen();

  // The latest listener is asked first.
  const [, onBack] = subscribe.mock.lastCall!;
  act(() => expect(onBack()).toBe(true));

  await untilGone(() => screen.queryByTestId('confirm-sheet'));
  expect(screen.getByTestId('detail-status')).toHaveTextContent('Confirmed');
});

test('a note is added, and leaving with one half typed asks first', async () => {
  const truck = await openNew(OPERATOR);
  await press('Notes', 'tab');
  await type('New note', 'Seal 4471 is intact');
  await press('Back');
  await finishWith('Keep editing');
  await press('Add note');
  await waitFor(() => expect(screen.getByTestId('note')).toHaveTextContent(/Seal 4471 is intact/));

  await type('New note', 'Pallet 3');
  await press('Back');
  await finishWith('Discard');

  await screen.findByRole('button', { name: 'Scan ticket' });
  await expectOnServer(truck, { notes: [{ body: 'Seal 4471 is intact' }] });
});
