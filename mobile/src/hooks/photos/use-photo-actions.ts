import type { PhotoQueue } from '@/lib/photos/photo-queue';
import { engine } from '@/lib/sync/app-engine';

export interface PhotoActions {
  add: PhotoQueue['add'];
  dismiss: PhotoQueue['remove'];
}

const actions: PhotoActions = {
  add: (photo) => engine.workspace.photos.add(photo),
  dismiss: (key) => engine.workspace.photos.remove(key),
};

export function usePhotoActions(): PhotoActions {
  return actions;
}
