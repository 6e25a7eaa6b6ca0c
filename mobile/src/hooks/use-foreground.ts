import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

/** Runs when the user comes back to the app, such as from the phone's settings. */
export function useForeground(onReturn: () => void): void {
  const run = useEffectEvent(onReturn);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') run();
    });
    return () => subscription.remove();
  }, []);
}
