import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Banner } from '@/components/kit/banner';
import { Button } from '@/components/kit/button';
import { pickFromGallery, type LocalPhoto } from '@/lib/camera/gallery';
import { t } from '@/lib/text';
import { showToast } from '@/stores/toasts';

import { CaptionSheet } from './caption-sheet';

export function PhotoSources({ scheduleId, full }: { scheduleId: string; full: boolean }): ReactNode {
  const navigation = useNavigation();
  const [picked, setPicked] = useState<LocalPhoto | null>(null);
  const close = (): void => setPicked(null);
  const openCamera = (): void => navigation.navigate('Camera', { id: scheduleId });
  const openGallery = (): void =>
    void pickFromGallery().then(setPicked, () => showToast('error', t('photos.notOpened')));

  return (
    <>
      {full ? (
        <Banner message={t('errors.photo_limit')} />
      ) : (
        <View className="flex-row flex-wrap gap-2">
          <Button variant="secondary" icon="camera" label={t('photos.camera')} onPress={openCamera} className="grow" />
          <Button variant="secondary" icon="photo" label={t('photos.gallery')} onPress={openGallery} className="grow" />
        </View>
      )}
      {picked && <CaptionSheet scheduleId={scheduleId} photo={picked} onSaved={close} onClose={close} />}
    </>
  );
}
