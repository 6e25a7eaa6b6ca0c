import type { PhotoRefusal } from './sync/types';
import { t } from './text';

/** The server's own reason, or ours for a file that never reached it. */
export function photoRefusalText({ code, message }: { code: PhotoRefusal; message: string }): string {
  return code === 'file_missing' ? t('photos.fileMissing') : message;
}
