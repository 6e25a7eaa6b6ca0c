import { useEffect, useState } from 'react';

import type { ImageSource, LoadedImage } from '@/lib/photos/loaded-image';
import { ignore } from '@/lib/sync/serial';

/** Loads again whenever `load` changes, and keeps the image of the same `id` meanwhile. */
export function useLoadedImage(id: string, load: () => Promise<LoadedImage | null>): ImageSource | null {
  const [loaded, setLoaded] = useState<LoadedImage & { id: string }>();

  useEffect(() => {
    let isWanted = true;
    load().then((image) => {
      if (image && isWanted) setLoaded({ ...image, id });
      else image?.release?.();
    }, ignore);
    return () => {
      isWanted = false;
    };
  }, [id, load]);

  useEffect(() => loaded?.release, [loaded]);

  return loaded?.id === id ? loaded.source : null;
}
