import { del, get, set } from 'idb-keyval';

import type { PhotoFiles } from '../sync/ports';
import type { ImageSource, LoadedImage } from './loaded-image';

function storeKey(key: string): string {
  return `queued-photos/${key}`;
}

function show(blob: Blob): LoadedImage {
  const uri = URL.createObjectURL(blob);
  return { source: { uri }, release: () => URL.revokeObjectURL(uri) };
}

export const devicePhotos: PhotoFiles = {
  async keep(key, uri) {
    const picked = await fetch(uri);
    // The bytes are copied, because a picked file's Blob only points at a file that may be moved or deleted.
    const blob = new Blob([await picked.arrayBuffer()], { type: picked.headers.get('content-type') ?? '' });
    await set(storeKey(key), blob);
    return blob.size;
  },
  async formPart(key, mimeType) {
    const blob = await get<Blob>(storeKey(key));
    return blob ? new File([blob], key, { type: mimeType }) : null;
  },
  remove: (key) => del(storeKey(key)),
};

export async function loadQueuedPhoto(key: string): Promise<LoadedImage | null> {
  const blob = await get<Blob>(storeKey(key));
  return blob ? show(blob) : null;
}

/** An `<img>` cannot send the bearer token, so the photo is downloaded first. */
export async function loadServerPhoto({ uri, headers }: ImageSource): Promise<LoadedImage | null> {
  const reply = await fetch(uri, { headers });
  return reply.ok ? show(await reply.blob()) : null;
}
