import { Camera } from 'expo-camera';
import { useEffect, useState } from 'react';

import { useForeground } from '@/hooks/use-foreground';
import { ignore } from '@/lib/sync/serial';

export type CameraState = 'starting' | 'ready' | 'denied' | 'unavailable';

export interface CameraAccess {
  state: CameraState;
  retry: () => void;
  reportFailure: () => void;
}

async function start(prepare?: () => Promise<void>): Promise<CameraState> {
  try {
    if (!(await Camera.requestCameraPermissionsAsync()).granted) return 'denied';
    await prepare?.();
    return 'ready';
  } catch {
    return 'unavailable';
  }
}

/** Asks for the camera, then runs `prepare`, which must be the same function on every render. */
export function useCameraAccess(prepare?: () => Promise<void>): CameraAccess {
  const [state, setState] = useState<CameraState>('starting');
  const retry = (): void => setState('starting');

  useEffect(() => {
    if (state === 'starting') void start(prepare).then(setState);
  }, [state, prepare]);

  useForeground(() => {
    if (state === 'denied') Camera.getCameraPermissionsAsync().then(({ granted }) => granted && retry(), ignore);
  });

  return { state, retry, reportFailure: () => setState('unavailable') };
}
