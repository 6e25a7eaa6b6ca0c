import { addNetworkStateListener } from 'expo-network';
import { AppState } from 'react-native';

import type { SyncEngine } from './engine';
import type { Cancel } from './ports';

const TICK_MS = 5000;

/** Tells the engine of the time passing, the app coming and going, and the network changing. */
export function followDevice(engine: SyncEngine): Cancel {
  const ticker = setInterval(() => engine.tick(), TICK_MS);
  const network = addNetworkStateListener(() => void engine.prompt());
  const app = AppState.addEventListener('change', (state) => {
    if (state === 'active') void engine.prompt();
    else engine.suspend();
  });
  return () => {
    clearInterval(ticker);
    network.remove();
    app.remove();
  };
}
