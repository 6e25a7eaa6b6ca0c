import { useCallback, useEffect, useState } from 'react';

import { useConnection } from '@/hooks/sync/use-connection';
import { useLoadedImage } from '@/hooks/sync/use-loaded-image';
import { useRequest } from '@/hooks/sync/use-request';
import { loadServerPhoto } from '@/lib/photos/device-photos';
import type { ImageSource } from '@/lib/photos/loaded-image';
import { ignore } from '@/lib/sync/serial';
import { useSessionStore } from '@/stores/session-store';

export interface ServerPhoto {
  source: ImageSource | null;
  failed: boolean;
  /** For the image view's `onError`, since on a phone that view does the download. */
  reportFailure: () => void;
  retry: () => void;
}

/** A photo on the API, which needs the bearer token. A failure is retried when the token or the connection changes. */
export function useServerPhoto(path: string): ServerPhoto {
  const uri = useSessionStore(({ server }) => server + path);
  const token = useSessionStore(({ accessToken }) => accessToken);
  const { offline } = useConnection();
  const request = useRequest();
  const [attempt, setAttempt] = useState(0);
  const [failed, setFailed] = useState(false);
  const [tried, setTried] = useState({ token, offline });

  function retry(): void {
    setFailed(false);
    setAttempt(attempt + 1);
  }

  if (tried.token !== token || tried.offline !== offline) {
    setTried({ token, offline });
    if (failed) retry();
  }

  // The download goes round the session, so it takes a call of ours to renew the token or to notice a lost signal.
  useEffect(() => {
    if (failed) request({ path: '/me' }).catch(ignore);
  }, [failed, request]);

  const load = useCallback(async () => {
    const source = { uri, headers: { authorization: `Bearer ${token}` }, cacheKey: uri };
    const image = await loadServerPhoto(source).catch(() => null);
    setFailed(image === null);
    return image;
  }, [uri, token]);
  const source = useLoadedImage(`${uri}#${attempt}`, load);

  return { source: failed ? null : source, failed, reportFailure: () => setFailed(true), retry };
}
