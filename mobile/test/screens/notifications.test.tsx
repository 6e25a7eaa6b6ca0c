import { randomUUID } from 'node:crypto';

import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';

import { Root } from '@/app/root';
import { joinFacts } from '@/lib/format';
import { devicePush } from '@/lib/push/device-push';
import { expoPushGateway } from '@/lib/push/expo-push';
import { LocalPushGateway } from '@/lib/push/local-push-gateway';
import { engine } from '@/lib/sync/app-engine';
import { useMutedAlerts } from '@/stores/muted-alerts';

import { layOut, OPERATOR, press, returnToApp, signIn, standIn, START, untilGone } from './support/app';
import { notifications, notificationsModule } from './support/device/notifications';

const { permission } = notifications;

afterEach(() => {
  devicePush.gateway = expoPushGateway;
  useMutedAlerts.setState({ byUser: {} });
});

async function signInAndConnect() {
  const connected = new Promise<void>((resolve) =>
    engine.liveEvents.listen(({ type }) => type === 'ready' && resolve()),
  );
  await signIn(OPERATOR);
  await connected;
}

async function bookAndAwaitAlert() {
  const truck = await standIn.book();
  await waitFor(() => expect(notifications.tray).toHaveLength(1));
  return { truck, alert: notifications.tray[0]! };
}

test('a new phone is asked once, and after a refusal Settings leads to allowing alerts', async () => {
  permission.reset('undetermined');
  permission.allows = false;
  await signIn(OPERATOR);
  await waitFor(() => expect(permission.dialogsShown).toBe(1));
  await press('Settings', 'tab');
  await screen.findByText('Notifications are off');
  returnToApp();
  await waitFor(() => expect(engine.queries.isFetching()).toBe(0));
  expect(permission.dialogsShown).toBe(1);

  // Android can show its dialog a second time.
  if (Platform.OS === 'android') await press('Allow notifications');
  await press('Open settings');
  expect(Linking.openSettings).toHaveBeenCalled();
  permission.reset('granted');
  returnToApp();
  await untilGone(() => screen.queryByText('Notifications are off'));
});

test('a phone without a push service has no token', async () => {
  permission.reset('granted');
  notifications.token = null;

  expect(await expoPushGateway.register('user', 'android')).toBeNull();
});

test('the device token is recorded at sign-in and removed at sign-out', async () => {
  permission.reset('undetermined');
  const { Workspace } = jest.requireActual('@/lib/sync/workspace');
  const requests = jest.spyOn(Workspace.prototype, 'request');
  const sent = (method: string) => ({
    method,
    path: '/device-tokens',
    body: { platform: Platform.OS, token: 'device-token-1' },
  });
  await signIn(OPERATOR);
  await waitFor(() => expect(requests).toHaveBeenCalledWith(sent('POST')));
  await Promise.all(requests.mock.results.map(({ value }) => value));
  await press('Settings', 'tab');
  await screen.findByText('Appearance');

  await act(() => engine.signOut());

  expect(requests).toHaveBeenCalledWith(sent('DELETE'));
  expect(notificationsModule.unregisterForNotificationsAsync).toHaveBeenCalled();
  requests.mockRestore();
});

test('an alert is raised once and opens its schedule, and a toggle silences it while the inbox fills', async () => {
  permission.reset('granted');
  await signInAndConnect();
  const { truck, alert } = await bookAndAwaitAlert();
  expect(alert.content).toMatchObject({
    title: 'Appointment confirmed',
    body: joinFacts('TRK0001', 'Sample Foods', '6 Jan, 10:00'),
  });
  act(() => notifications.tap(alert));
  await screen.findByRole('heading', { name: truck.plate });
  await press('Back');
  await screen.findByRole('button', { name: 'Notifications' });

  await press('Settings', 'tab');
  fireEvent(await screen.findByLabelText('Confirmed'), 'valueChange', false);
  await standIn.book();
  await press('Panel', 'tab');
  await screen.findByRole('button', { name: 'Notifications, 1 unread' });
  expect(notifications.tray).toEqual([alert]);
});

test('an alert that starts the app opens its schedule, and not again at the next start', async () => {
  permission.reset('granted');
  await signInAndConnect();
  const { truck, alert } = await bookAndAwaitAlert();
  screen.unmount();

  notifications.tap(alert);
  render(<Root />);
  await screen.findByRole('heading', { name: truck.plate });

  screen.unmount();
  render(<Root />);
  await screen.findByRole('button', { name: 'Notifications' });
  expect(screen.queryByTestId('schedule-detail')).toBeNull();
});

test("the local gateway logs its registration, and what it emits fills the user's inbox", async () => {
  const gateway = (devicePush.gateway = new LocalPushGateway());
  const { id: scheduleId, locationId, plate, supplierName, slotStart } = await standIn.book();
  const { user } = await standIn.session(OPERATOR);
  await signIn(OPERATOR);
  await press('Notifications, 1 unread');
  await layOut('inbox-list');
  await screen.findByTestId('notification');
  await waitFor(() => expect(engine.queries.isFetching()).toBe(0));

  const facts = { scheduleId, locationId, plate, supplierName, slotStart, readAt: null, createdAt: START };
  act(() => {
    gateway.emit({ ...facts, id: randomUUID(), userId: randomUUID(), kind: 'requested' });
    gateway.emit({ ...facts, id: randomUUID(), userId: user.id, kind: 'rescheduled' });
  });

  await screen.findByText('Rescheduled');
  expect(screen.queryByText('Requested')).toBeNull();
  expect(gateway.log[0]).toMatchObject({ action: 'register', userId: user.id, platform: Platform.OS });
});
