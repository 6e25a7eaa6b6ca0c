import { useCallback } from 'react';

import { loadServerPhoto } from '@/lib/photos/device-photos';
import type { ImageSource } from '@/lib/photos/loaded-image';
import { useSessionStore } from '@/stores/session-store';

import { useLoadedImage } from './use-loaded-image';

/** A source for expo-image of a path on the API, which needs the bearer token. */
export function useImageSource(path: string): ImageSource | null {
  const uri = useSessionStore(({ server }) => server + path);
  const token = useSessionStore(({ accessToken }) => accessToken);
  const load = useCallback(
    async () => (token ? loadServerPhoto({ uri, headers: { authorization: `Bearer ${token}` }, cacheKey: uri }) : null),
    [uri, token],
  );
  return useLoadedImage(uri, load);
}
