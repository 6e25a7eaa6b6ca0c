import { act, screen, waitFor, within } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { layOut, OPERATOR, press, signIn, standIn } from './support/app';

// With live updates, a list would change without being pulled.
jest.spyOn(globalThis, 'WebSocket').mockImplementation(() => ({ send() {}, close() {} }));

async function bookAndPullDown(list: string) {
  const control = () => screen.getByTestId(list).findByType(RefreshControl).props;
  const { plate } = await standIn.book();
  expect(screen.queryByText(plate)).toBeNull();

  act(() => void control().onRefresh());

  expect(control().refreshing).toBe(true);
  await waitFor(() => expect(control().refreshing).toBe(false));
  expect(await screen.findByText(plate, {}, { timeout: 3000 })).toBeOnTheScreen();
}

test('pulling down the Panel or a search shows what was booked meanwhile', async () => {
  await signIn(OPERATOR);
  await screen.findByText('No deliveries scheduled today');
  await bookAndPullDown('panel-list');

  await press('Search', 'tab');
  await layOut('search-results');
  await within(screen.getByTestId('search-results')).findByText('TRK0001');
  await bookAndPullDown('search-results');
});
