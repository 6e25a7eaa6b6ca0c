import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  finishWith,
  layOut,
  MANAGER,
  minutesFromStart,
  START,
  OPERATOR,
  press,
  setOnline,
  signIn,
  slotAt,
  standIn,
  type,
} from './support/app';
import { pick } from './support/pick-date';

const DAY_MINUTES = 24 * 60;

const expectListed = (plates: string[]) =>
  waitFor(() =>
    expect(
      screen
        .queryAllByText(/^TRK\d{4}$/)
        .map(({ props }) => props.children)
        .sort(),
    ).toEqual(plates),
  );

async function openSearch() {
  await signIn(OPERATOR);
  await press('Search', 'tab');
  await layOut('search-results');
}

test('Search narrows by a named period, a status, picked dates and text', async () => {
  await standIn.setClock(minutesFromStart(-DAY_MINUTES));
  const received = await standIn.book({ status: 'received', bay: 'Dock 1', ...slotAt(-DAY_MINUTES) });
  const requested = await standIn.book({ status: 'requested', ...slotAt(-DAY_MINUTES) });
  await standIn.setClock(START);
  await standIn.inject({ expireSessions: true });
  const today = await standIn.book({ status: 'received', bay: 'Dock 1' });
  await openSearch();

  await press('Dates: Any date');
  await finishWith('Yesterday', 'radio');
  await expectListed([received.plate, requested.plate]);
  await press('Status: Any status');
  await finishWith('Received', 'radio');
  await expectListed([received.plate]);

  await press('Dates: Yesterday');
  await pick('date', 'From', { from: '2027-01-05', to: '2027-01-06' });
  await press('Use these dates');
  await screen.findByRole('alert');
  await pick('date', 'To', { from: '2027-01-05', to: '2027-01-07' });
  await finishWith('Use these dates');
  await screen.findByRole('button', { name: 'Dates: 6 Jan – 7 Jan 2027' });
  await expectListed([today.plate]);

  await type('Start of a plate, ticket, order or invoice number', 'ZZZ');
  await press('Clear filters');
  await expectListed([received.plate, requested.plate, today.plate]);
});

test('Search leads to an order and an invoice, and those to their delivery', async () => {
  const truck = await standIn.book({
    orders: [{ number: 'PO-1001', expectedDate: '2027-01-06' }],
    invoices: [{ number: 'INV-77', series: '1', issueDate: '2027-01-05', totalAmount: 10, accessKey: '' }],
  });
  await openSearch();
  await press('Orders', 'radio');
  fireEvent.press(await screen.findByText('PO-1001'));
  await screen.findByText('Linked schedules');
  await press('Back');
  await press('Invoices', 'radio');
  fireEvent.press(await screen.findByText('INV-77'));
  await screen.findByText('Access key');

  fireEvent.press(await screen.findByText(truck.plate));
  await press('Invoices', 'tab');
  expect(await screen.findByText('INV-77')).toBeOnTheScreen();
});

test('Indicators say when they cannot load, and then show the figures and charts', async () => {
  await standIn.book({ status: 'received', bay: 'Dock 1' });
  await signIn(MANAGER);
  await standIn.inject({ path: '/indicators', times: 1, status: 422 });
  await press('Indicators', 'tab');
  await screen.findByText('This could not be loaded');
  await press('Try again');

  const chart = await screen.findByTestId('by-vehicle-chart', { includeHiddenElements: true });
  act(() => chart.props.onLayout({ nativeEvent: { layout: { width: 300 } } }));
  expect(screen.getAllByText('1 received · 100% on time')).toHaveLength(2);

  setOnline(false);
  await press('Dates: Last 30 days');
  await finishWith('Last 7 days', 'radio');
  expect(await screen.findByText('No connection')).toBeOnTheScreen();
});
