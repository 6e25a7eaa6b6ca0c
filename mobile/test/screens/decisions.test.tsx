import { screen } from '@testing-library/react-native';

import { COORDINATOR, expectOnServer, finishWith, openNew, press, type } from './support/app';
import { pick } from './support/pick-date';

const status = () => screen.getByTestId('detail-status');

test('a request is rejected only with a reason', async () => {
  const truck = await openNew(COORDINATOR, { status: 'requested' });
  await press('Reject');
  await press('Reject request');
  expect(await screen.findByRole('alert')).toHaveTextContent('May not be blank');

  await type('Reason', 'No cold storage today');
  await finishWith('Reject request');

  await screen.findByText('Rejected: No cold storage today');
  await expectOnServer(truck, { status: 'rejected', rejectReason: 'No cold storage today' });
});

test('a request is confirmed, and then cancelled', async () => {
  const truck = await openNew(COORDINATOR, { status: 'requested' });
  await press('Confirm');
  await screen.findByRole('button', { name: 'Record arrival' });

  await press('Cancel appointment');
  await finishWith('Yes, cancel it');

  expect(status()).toHaveTextContent('Cancelled');
  await expectOnServer(truck, { status: 'cancelled' });
});

test("the system's pickers give a new slot on the location's clocks", async () => {
  const truck = await openNew(COORDINATOR, { status: 'requested' });
  await press('Reschedule');

  await pick('date', 'Start date', { from: '2027-01-06', to: '2027-02-01' });
  await pick('time', 'Start time', { from: '10:00', to: '23:30' });
  await pick('time', 'End time', { from: '00:30', to: '01:15' });
  await finishWith('Save new slot');

  expect(status()).toHaveTextContent('Rescheduled');
  await expectOnServer(truck, { slotStart: '2027-02-02T02:30:00.000Z', slotEnd: '2027-02-02T04:15:00.000Z' });
});
