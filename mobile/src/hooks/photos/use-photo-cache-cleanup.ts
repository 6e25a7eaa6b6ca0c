import { Image } from 'expo-image';
import { useEffect } from 'react';

import { ignore } from '@/lib/sync/serial';

/** The image view keeps what it downloads on disk, whatever the reply says. On a shared phone, that ends with the session. */
export function usePhotoCacheCleanup(): void {
  useEffect(() => () => void Image.clearDiskCache().catch(ignore), []);
}
