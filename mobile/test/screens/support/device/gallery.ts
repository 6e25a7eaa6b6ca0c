import type { ImagePickerOptions } from 'expo-image-picker';
import { Platform } from 'react-native';

import { JPEG, putInCache } from './files';

type Picked = { mimeType: string; content: Uint8Array };

export const HEIC_PHOTO: Picked = { mimeType: 'image/heic', content: Buffer.from('\0\0\0\x18ftypheic') };

/** What the user picks next. Null closes the picker. */
export const gallery = { picked: null as Picked | null };

/** iOS converts HEIC only when asked for the compatible form. Android does below full quality, under the old type. */
function exported(picked: Picked, { quality = 1, preferredAssetRepresentationMode }: ImagePickerOptions): Picked {
  if (picked !== HEIC_PHOTO) return picked;
  if (Platform.OS === 'android') return quality < 1 ? { ...picked, content: JPEG } : picked;
  return preferredAssetRepresentationMode === 'compatible' ? { mimeType: 'image/jpeg', content: JPEG } : picked;
}

export const imagePicker = {
  async launchImageLibraryAsync(options: ImagePickerOptions) {
    if (!gallery.picked) return { canceled: true, assets: null };
    const { mimeType, content } = exported(gallery.picked, options);
    const uri = putInCache(content, mimeType.split('/')[1]!);
    return { canceled: false, assets: [{ type: 'image', uri, mimeType, width: 32, height: 24 }] };
  },
};
