import AsyncStorage from '@react-native-async-storage/async-storage';
import { cleanup, configure } from '@testing-library/react-native/pure';
import axios from 'axios';
import { Paths } from 'expo-file-system';

import { engine } from '@/lib/sync/app-engine';
import { hideToast } from '@/stores/toasts';

import { standIn } from './app';
import { cameraPermission } from './device/camera';
import { empty } from './device/files';
import { notifications } from './device/notifications';
import { signal } from './device/signal';

// The app has made its client by now, which goes through XMLHttpRequest as on a phone. The tests' own calls do not.
axios.defaults.adapter = 'http';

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

// The engine and the charts leave timers running, which would fire during the worker's next file.
const startTimer = setTimeout;
const timers: NodeJS.Timeout[] = [];
let hasEnded = false;
globalThis.setTimeout = (task, ...rest) => {
  const timer = startTimer(hasEnded ? () => {} : task, ...rest);
  timers.push(timer);
  return timer;
};
afterAll(() => {
  hasEnded = true;
  timers.forEach(clearTimeout);
});

beforeEach(async () => {
  jest.clearAllMocks();
  signal.online = true;
  cameraPermission.reset('granted');
  notifications.reset();
  await standIn.reset();
});

afterEach(async () => {
  cleanup();
  await engine.signOut();
  await AsyncStorage.clear();
  empty(Paths.document);
  hideToast();
});
