import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import type { CameraView } from 'expo-camera';
import { useRef, useState, type ReactNode } from 'react';

import { Viewfinder } from '@/components/camera/viewfinder';
import { Button } from '@/components/kit/button';
import { BackHeader } from '@/components/kit/headers';
import { Screen, ScrollBody } from '@/components/kit/screen';
import { CaptionSheet } from '@/components/photos/caption-sheet';
import type { RecordScreenProps } from '@/constants/routes';
import { useCameraAccess } from '@/hooks/camera/use-camera-access';
import { useScheduleRow } from '@/hooks/schedules/use-schedule-row';
import { PHOTO_QUALITY } from '@/lib/camera/gallery';
import { t } from '@/lib/text';
import { showToast } from '@/stores/toasts';

export function CameraScreen({ route }: RecordScreenProps): ReactNode {
  const { id } = route.params;
  const navigation = useNavigation();
  const plate = useScheduleRow(id)?.schedule.plate;
  const access = useCameraAccess();
  const camera = useRef<CameraView>(null);
  const [running, setRunning] = useState(false);
  // After a failure the camera starts anew, and a picture asked for before that never comes.
  if (running && access.state !== 'ready') setRunning(false);
  const shot = useMutation({
    mutationFn: async () => camera.current?.takePictureAsync({ quality: PHOTO_QUALITY, imageType: 'jpg' }),
    onError: () => showToast('error', t('photos.notTaken')),
  });

  return (
    <Screen>
      <BackHeader title={t('photos.camera')} subtitle={plate} />
      <ScrollBody>
        <Viewfinder access={access} purpose="toPhotograph" cameraRef={camera} onCameraReady={() => setRunning(true)} />
        {access.state === 'ready' && (
          <Button
            icon="camera"
            label={t('photos.take')}
            disabled={!running}
            busy={shot.isPending}
            onPress={() => shot.mutate()}
          />
        )}
      </ScrollBody>
      {shot.data && (
        <CaptionSheet
          scheduleId={id}
          photo={{ uri: shot.data.uri, mimeType: 'image/jpeg' }}
          onSaved={() => navigation.goBack()}
          onClose={shot.reset}
        />
      )}
    </Screen>
  );
}
