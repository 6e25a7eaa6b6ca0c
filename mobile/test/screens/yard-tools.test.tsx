import { createReadStream } from 'node:fs';
import { join } from 'node:path';

import axios from 'axios';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { ADMIN, COORDINATOR, layOut, open, OPERATOR, press, signIn, standIn, type } from './support/app';
import { device } from './support/device';

const HIDDEN = { includeHiddenElements: true };

afterEach(device.reset);

async function attachPhoto(scheduleId: string, caption: string) {
  const file = createReadStream(join(__dirname, '../../assets/favicon.png'));
  const headers = { authorization: `Bearer ${(await standIn.session(OPERATOR)).accessToken}` };
  await axios.postForm(
    `${standIn.url}/schedules/${scheduleId}/attachments`,
    { caption, file },
    { headers, proxy: false },
  );
}

async function pickTime(label: string, picked: string) {
  if (Platform.OS === 'android') await press(new RegExp(`^${label}: `));
  const picker =
    Platform.OS === 'android'
      ? jest.requireMock('@react-native-community/datetimepicker').DateTimePickerAndroid.open.mock.lastCall[0]
      : (await screen.findByLabelText(label)).props;
  expect(picker).toMatchObject({ mode: 'time', timeZoneName: 'UTC', value: new Date('2000-01-01T10:00Z') });
  act(() => picker.onValueChange({}, new Date(`2000-01-01T${picked}Z`)));
}

test('a code that the camera reports five times opens one screen, and scanning works again after Back', async () => {
  const first = await standIn.book({ ticketCode: 'ABC123' });
  const second = await standIn.book({ ticketCode: 'XYZ789' });
  await signIn(OPERATOR);
  await press('Scan ticket');
  await press('Turn the torch on');
  const camera = await screen.findByTestId('camera', HIDDEN);
  expect(camera.props.enableTorch).toBe(true);

  act(() => [1, 2, 3, 4, 5].forEach(() => camera.props.onBarcodeScanned({ data: ']C1ABC123' })));
  await screen.findByRole('heading', { name: first.plate });
  expect(screen.getAllByTestId('schedule-detail', HIDDEN)).toHaveLength(1);

  await press('Back');
  const again = await screen.findByTestId('camera', HIDDEN);
  act(() => again.props.onBarcodeScanned({ data: 'XYZ789' }));
  await screen.findByRole('heading', { name: second.plate });
});

test('a typed code is not held up by a slow look-up for the camera', async () => {
  const truck = await standIn.book({ ticketCode: 'ABC123' });
  await signIn(OPERATOR);
  await screen.findByText(truck.plate);
  await press('Scan ticket');
  await standIn.inject({ path: '/tickets', times: 1, delayMs: 2000 });
  const camera = await screen.findByTestId('camera', HIDDEN);
  act(() => camera.props.onBarcodeScanned({ data: 'OTHER' }));

  await type('Ticket code', 'ABC123');
  fireEvent(screen.getByLabelText('Ticket code'), 'submitEditing');

  await screen.findByRole('heading', { name: truck.plate });
});

test('with the camera denied, the Scanner and the photo screen lead to the settings', async () => {
  device.camera = 'denied';
  await standIn.book({ ticketCode: 'ABC123' });
  await signIn(OPERATOR);
  await press('Scan ticket');
  await screen.findByRole('button', { name: 'Open settings' });
  await type('Ticket code', 'abc123');
  await press('Find ticket');
  await press('Attachments', 'tab');
  await press('Camera');
  await screen.findByText(/pick one from the gallery/);
});

test("the system's picker gives a new slot on the location's clocks", async () => {
  const truck = await standIn.book({ status: 'requested' });
  await signIn(COORDINATOR);
  await open(truck);
  await press('Reschedule');
  await pickTime('Start time', '15:30');
  await press('Save new slot');

  await waitFor(async () =>
    expect(await standIn.detail(truck)).toMatchObject({
      slotStart: '2027-01-06T18:30:00.000Z',
      slotEnd: '2027-01-06T19:30:00.000Z',
    }),
  );
});

test('a photo opens in full with the bearer token', async () => {
  const truck = await standIn.book();
  await attachPhoto(truck.id, 'Seal 4471');
  await signIn(OPERATOR);
  await open(truck);
  await press('Attachments', 'tab');
  fireEvent.press(await screen.findByTestId('attachment'));
  await screen.findByTestId('photo');

  const { source } = (await screen.findByLabelText('Seal 4471')).props;
  expect([source].flat()).toMatchObject([
    { uri: expect.stringMatching(/\/file$/), headers: { authorization: expect.stringMatching(/^Bearer ./) } },
  ]);
});

test('Search leads to an order and an invoice, and Indicators and administration show their data', async () => {
  await standIn.book({
    status: 'received',
    bay: 'Dock 1',
    orders: [{ number: 'PO-1001', expectedDate: '2027-01-06' }],
    invoices: [{ number: 'INV-77', series: '1', issueDate: '2027-01-05', totalAmount: 10, accessKey: '' }],
  });
  await signIn(ADMIN);
  await press('Search', 'tab');
  await layOut('search-results');
  await press('Orders', 'radio');
  fireEvent.press(await screen.findByText('PO-1001'));
  await screen.findByText('Linked schedules');
  await press('Back');
  await press('Invoices', 'radio');
  fireEvent.press(await screen.findByText('INV-77'));
  await screen.findByText('Access key');
  await press('Back');

  await press('Indicators', 'tab');
  const chart = await screen.findByTestId('by-vehicle-chart', HIDDEN);
  act(() => chart.props.onLayout({ nativeEvent: { layout: { width: 300 } } }));
  expect(screen.getAllByText('1 received · 100% on time')).toHaveLength(2);

  await press('Settings', 'tab');
  await press(/Docks and spaces/);
  await press(/Dock 4/);
  await press('Deactivate');
  await screen.findByText('Deactivated');
});
