import { launchImageLibraryAsync, UIImagePickerPreferredAssetRepresentationMode } from 'expo-image-picker';

export interface LocalPhoto {
  uri: string;
  mimeType: string;
}

/** Below 1, Android encodes the photo anew, which also turns HEIC into a JPEG that the server reads. */
export const PHOTO_QUALITY = 0.8;

/** Null when the user picks nothing. The system's picker needs no permission. */
export async function pickFromGallery(): Promise<LocalPhoto | null> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: ['images'],
    quality: PHOTO_QUALITY,
    // iOS hands over HEIC at any quality, unless it is asked for this form.
    preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
  });
  const picked = assets?.[0];
  return picked ? { uri: picked.uri, mimeType: picked.mimeType ?? 'image/jpeg' } : null;
}
