import { useCallback } from 'react';

import { useLoadedImage } from '@/hooks/sync/use-loaded-image';
import { loadQueuedPhoto } from '@/lib/photos/device-photos';

export function usePhotoPreview(key: string): string | null {
  const load = useCallback(() => loadQueuedPhoto(key), [key]);
  return useLoadedImage(key, load)?.uri ?? null;
}
