import { randomUUID } from 'node:crypto';

import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { joinFacts } from '@/lib/format';
import { devicePush } from '@/lib/push/device-push';
import { expoPushGateway } from '@/lib/push/expo-push';
import { LocalPushGateway } from '@/lib/push/local-push-gateway';
import { engine } from '@/lib/sync/app-engine';

import { layOut, OPERATOR, press, signIn, standIn, START } from './support/app';
import { device, notificationsModule } from './support/device';

const { scheduleNotificationAsync: alerts } = notificationsModule;

afterEach(() => {
  device.reset();
  alerts.mockClear();
  devicePush.gateway = expoPushGateway;
});

test('the gateway asks once, and has no token when denied or without a push service', async () => {
  Object.assign(device, { notifications: 'undetermined', answer: 'denied' });
  expect(await expoPushGateway.register('user', 'ios')).toBeNull();
  expect(await expoPushGateway.register('user', 'ios')).toBeNull();
  expect(notificationsModule.requestPermissionsAsync).toHaveBeenCalledTimes(1);

  Object.assign(device, { notifications: 'granted', token: null });
  expect(await expoPushGateway.register('user', 'android')).toBeNull();
});

test('the device token is recorded at sign-in and removed at sign-out', async () => {
  device.notifications = 'undetermined';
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
  device.notifications = 'granted';
  const { liveEvents } = engine;
  const connected = new Promise<void>((resolve) => liveEvents.listen(({ type }) => type === 'ready' && resolve()));
  await signIn(OPERATOR);
  await connected;
  const truck = await standIn.book();
  await waitFor(() => expect(alerts).toHaveBeenCalled());
  const [request] = alerts.mock.calls[0]!;
  expect(request.content).toMatchObject({
    title: 'Appointment confirmed',
    body: joinFacts('TRK0001', 'Sample Foods', '6 Jan, 10:00'),
  });
  act(() => device.tapped.forEach((listener) => listener({ notification: { request } })));
  await screen.findByRole('heading', { name: truck.plate });
  await press('Back');
  await screen.findByRole('button', { name: 'Notifications' });

  await press('Settings', 'tab');
  fireEvent(await screen.findByLabelText('Confirmed'), 'valueChange', false);
  await standIn.book();
  await press('Panel', 'tab');
  await screen.findByRole('button', { name: 'Notifications, 1 unread' });
  expect(alerts).toHaveBeenCalledTimes(1);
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
