import AsyncStorage from '@react-native-async-storage/async-storage';
import { cleanup, configure } from '@testing-library/react-native/pure';

import { engine } from '@/lib/sync/app-engine';
import { systemTime } from '@/lib/sync/system-time';
import { hideToast } from '@/stores/toasts';

import { standIn } from './app';
import { signal } from './signal';

configure({ asyncUtilTimeout: 20_000 });

// Replies and live events come from a real server at times of its own, so no act() could enclose them.
const logError = console.error;
console.error = (...parts: unknown[]) => {
  if (!/not wrapped in act|not configured to support act/.test(String(parts[0]))) logError(...parts);
};

// A sheet looks for its scroll view's native handle, which a test renderer does not have.
const logWarning = console.warn;
console.warn = (...parts: unknown[]) => {
  if (!String(parts[0]).includes('scrollable node handle')) logWarning(...parts);
};

// The engine lives as long as the app does, so its timers would fire after Jest has torn the environment down.
const startTimer = systemTime.after;
const cancels: (() => void)[] = [];
systemTime.after = (ms, task) => {
  const cancel = startTimer(ms, task);
  cancels.push(cancel);
  return cancel;
};
afterAll(() => {
  systemTime.after = () => () => undefined;
  cancels.forEach((cancel) => cancel());
});

beforeEach(async () => {
  signal.online = true;
  await standIn.reset();
});

afterEach(async () => {
  cleanup();
  await engine.signOut();
  await AsyncStorage.clear();
  hideToast();
});
