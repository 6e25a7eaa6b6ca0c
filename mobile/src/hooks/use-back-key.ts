import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Takes over Android's Back, and Escape in a browser, while the caller is mounted. */
export function useBackKey(onBack: () => void): void {
  const goBack = useEffectEvent(onBack);
  useEffect(() => {
    if (Platform.OS === 'web') {
      const onKey = (event: KeyboardEvent): void => {
        if (event.key === 'Escape') goBack();
      };
      document.addEventListener('keyup', onKey, true);
      return () => document.removeEventListener('keyup', onKey, true);
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      goBack();
      return true;
    });
    return () => subscription.remove();
  }, []);
}
