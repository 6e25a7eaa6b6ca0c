import type { Schedule } from '@dock-scheduling/domain';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { Root } from '@/app/root';

import { PASSWORD, StandIn, type ScheduleSetup } from '../../../../e2e/support/stand-in';
import { signal } from './device/signal';

export * from '../../../../e2e/support/stand-in';

export const standIn = new StandIn(process.env.EXPO_PUBLIC_API_URL!);

const PHONE_LAYOUT = { nativeEvent: { layout: { x: 0, y: 0, width: 390, height: 844 } } };

/** Legend List draws no rows until it is told its size. */
export async function layOut(testID: string) {
  fireEvent(await screen.findByTestId(testID), 'layout', PHONE_LAYOUT);
}

/** Compares a boolean, because Jest takes seconds to print an element each time that a check of it fails. */
export function untilGone(query: () => unknown) {
  return waitFor(() => expect(query() === null).toBe(true));
}

/** Waits out the guard against double taps, as a finger would, and presses. */
export async function press(name: string | RegExp, role: 'button' | 'radio' | 'tab' = 'button') {
  await untilGone(() => screen.queryByTestId('tap-shield', { includeHiddenElements: true }));
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
}

export async function type(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function submitSignIn(email: string, password = PASSWORD) {
  await type('Company e-mail', email);
  await type('Password', password);
  await press('Sign in');
}

/** Starts the whole app and ends on the Panel. */
export async function signIn(email: string) {
  render(<Root />);
  await submitSignIn(email);
  await screen.findByRole('button', { name: /^Location: / });
  await layOut('panel-list');
}

export async function open({ id }: Pick<Schedule, 'id'>) {
  fireEvent.press(await screen.findByTestId(`schedule-row-${id}`));
  await screen.findByTestId('detail-status');
}

export async function recordStep(label: string) {
  await press(label);
  await finishWith('Confirm');
}

export function setOnline(online: boolean) {
  act(() => signal.set(online));
}

/** Presses a sheet's last button, and waits for the sheet to go. */
export async function finishWith(name: string | RegExp, role: 'button' | 'radio' = 'button') {
  await press(name, role);
  await untilGone(() => screen.queryByLabelText('Close'));
}

/** As after a visit to the phone's settings, or one of Android's permission dialogs. */
export function returnToApp() {
  const { calls, results } = jest.mocked(AppState.addEventListener).mock;
  const listening = calls.filter((_, index) => results[index]!.value.remove.mock.calls.length === 0);
  act(() => listening.forEach(([event, listener]) => event === 'change' && listener('active')));
}

export function findCamera() {
  return screen.findByTestId('camera', { includeHiddenElements: true });
}

/** Raises an event of the native camera view. */
export async function cameraReports(event: 'onCameraReady' | 'onBarcodeScanned' | 'onMountError', nativeEvent = {}) {
  const { props } = await findCamera();
  act(() => props[event]({ nativeEvent }));
}

/** Books a delivery, signs in and opens it. */
export async function openNew(email: string, setup?: ScheduleSetup) {
  const truck = await standIn.book(setup);
  await signIn(email);
  await open(truck);
  return truck;
}

export function expectOnServer(schedule: Schedule, facts: object) {
  return waitFor(async () => expect(await standIn.detail(schedule)).toMatchObject(facts));
}
