import { screen } from '@testing-library/react-native';

import {
  expectOnServer,
  finishWith,
  openNew,
  OPERATOR,
  OPERATOR_2,
  press,
  recordStep,
  setOnline,
  standIn,
} from './support/app';

async function assignOffline(bay: string) {
  setOnline(false);
  await press('Assign dock/parking');
  await finishWith(new RegExp(`^${bay}`), 'radio');
}

async function reconnectToConflict() {
  setOnline(true);
  await press('A change of yours was not applied');
  return screen.findByTestId('conflict');
}

test('a conflict names what a colleague did, and Try again asks whose dock stands', async () => {
  const truck = await openNew(OPERATOR);
  await assignOffline('Dock 1');
  await recordStep('Record arrival');
  await standIn.assignBay(truck, 'Dock 4', OPERATOR_2);

  expect(await reconnectToConflict()).toHaveTextContent(/Updated by someone else – reloaded.*Dock 4 assigned/);
  await press('Try again');
  await finishWith('Keep Dock 4');

  await screen.findByText('Everything is synced');
  await expectOnServer(truck, { status: 'arrived', bayId: (await standIn.bay(truck.locationId, 'Dock 4')).id });
});

test('a dock that was taken meanwhile is replaced, and the later step is kept', async () => {
  const truck = await openNew(OPERATOR, { status: 'arrived' });
  await assignOffline('Dock 1');
  await recordStep('Start unloading');
  await standIn.book({ status: 'unloading', bay: 'Dock 1' });

  await reconnectToConflict();
  await press('Try again');
  await finishWith(/^Dock 2/, 'radio');

  await screen.findByText('Everything is synced');
  await expectOnServer(truck, { status: 'unloading', bayId: (await standIn.bay(truck.locationId, 'Dock 2')).id });
});

test('a change to a cancelled delivery is dismissed after a question', async () => {
  const truck = await openNew(OPERATOR);
  setOnline(false);
  await recordStep('Record arrival');
  await standIn.write(truck, 'cancel');

  await reconnectToConflict();
  await press('Dismiss');
  await screen.findByText('Dismiss this change?');
  await finishWith('Dismiss');

  await screen.findByText('Everything is synced');
  await expectOnServer(truck, { status: 'cancelled', arrivedAt: null });
});
