import type { Schedule } from '@dock-scheduling/domain';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';

import { Root } from '@/app/root';

import { PASSWORD, StandIn } from '../../../../e2e/support/stand-in';
import { signal } from './signal';

export * from '../../../../e2e/support/stand-in';

export const standIn = new StandIn(process.env.EXPO_PUBLIC_API_URL!);

const PHONE_LAYOUT = { nativeEvent: { layout: { x: 0, y: 0, width: 390, height: 844 } } };

/** Legend List draws no rows until it is told its size. */
export async function layOut(testID: string) {
  fireEvent(await screen.findByTestId(testID), 'layout', PHONE_LAYOUT);
}

/** Waits out the guard against double taps, as a finger would, and presses. */
export async function press(name: string | RegExp, role: 'button' | 'radio' | 'tab' = 'button') {
  await waitFor(() => expect(screen.queryByTestId('tap-shield', { includeHiddenElements: true })).toBeNull());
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
  await press('Confirm');
  await waitFor(() => expect(screen.queryByTestId('confirm-sheet')).toBeNull());
}

export function setOnline(online: boolean) {
  act(() => signal.set(online));
}
