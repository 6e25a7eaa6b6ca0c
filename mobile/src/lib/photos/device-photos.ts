import { Directory, File, Paths } from 'expo-file-system';

import type { PhotoFiles } from '../sync/ports';
import type { ImageSource, LoadedImage } from './loaded-image';

/** Looked up each time, because iOS moves the documents folder when the app is updated. */
function folder(): Directory {
  return new Directory(Paths.document, 'queued-photos');
}

function fileFor(key: string): File {
  return new File(folder(), key);
}

export const devicePhotos: PhotoFiles = {
  async keep(key, uri) {
    folder().create({ idempotent: true });
    await new File(uri).copy(fileFor(key));
    return fileFor(key).size;
  },
  async formPart(key, mimeType) {
    const file = fileFor(key);
    // React Native's FormData streams a file from this description, in place of a Blob.
    return file.exists ? ({ uri: file.uri, name: key, type: mimeType } as unknown as Blob) : null;
  },
  async remove(key) {
    const file = fileFor(key);
    if (file.exists) file.delete();
  },
};

export async function loadQueuedPhoto(key: string): Promise<LoadedImage | null> {
  return { source: { uri: fileFor(key).uri } };
}

/** The image view sends the header itself. */
export async function loadServerPhoto(source: ImageSource): Promise<LoadedImage | null> {
  return { source };
}
