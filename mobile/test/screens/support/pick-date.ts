import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { press } from './app';
import { dateDialogs } from './device/date-dialogs';

type Mode = keyof typeof dateDialogs;

/** Both systems read the instant in the zone that they are given, and replace only the part that was picked. */
function turn(mode: Mode, instant: number, timeZoneName: string, { from, to }: { from: string; to: string }) {
  expect(timeZoneName).toBe('UTC');
  const [day, time] = new Date(instant).toISOString().slice(0, 16).split('T');
  expect(mode === 'date' ? day : time).toBe(from);
  return Date.parse(mode === 'date' ? `${to}T${time}Z` : `${day}T${to}Z`);
}

/** Changes a `YYYY-MM-DD` or `HH:mm` value in Android's dialog, or in the control that iOS draws in place. */
export async function pick(mode: Mode, label: string, change: { from: string; to: string }) {
  if (Platform.OS === 'android') {
    dateDialogs[mode].open.mockImplementationOnce(async ({ value, timeZoneName }) => ({
      action: `${mode}SetAction`,
      timestamp: turn(mode, value, timeZoneName, change),
      utcOffset: 0,
    }));
    await press(new RegExp(`^${label}: `));
    // The library swallows a failure of its dialog.
    return act(() => dateDialogs[mode].open.mock.results.at(-1)!.value);
  }
  const picker = await screen.findByLabelText(label);
  expect(picker.props.mode).toBe(mode);
  const timestamp = turn(mode, picker.props.date, picker.props.timeZoneName, change);
  await act(async () => fireEvent(picker, 'change', { nativeEvent: { timestamp, utcOffset: 0 } }));
}
