import { captionField } from '@dock-scheduling/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { Image } from 'expo-image';
import { useRef, useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';
import { z } from 'zod';

import { Banner } from '@/components/kit/banner';
import { Button } from '@/components/kit/button';
import { Field } from '@/components/kit/field';
import { Sheet } from '@/components/kit/sheet';
import { usePhotoActions } from '@/hooks/photos/use-photo-actions';
import type { LocalPhoto } from '@/lib/camera/gallery';
import { t } from '@/lib/text';

const resolver = zodResolver(z.object({ caption: captionField }));

interface CaptionSheetProps {
  scheduleId: string;
  photo: LocalPhoto;
  onSaved: () => void;
  onClose: () => void;
}

export function CaptionSheet({ scheduleId, photo, onSaved, onClose }: CaptionSheetProps): ReactNode {
  const { add } = usePhotoActions();
  const { control, handleSubmit, formState } = useForm({ resolver, defaultValues: { caption: '' } });
  const [failure, setFailure] = useState<string>();
  // The second half of a double tap can come before the button is drawn as busy.
  const taken = useRef(false);

  async function save({ caption }: { caption: string }): Promise<void> {
    if (taken.current) return;
    taken.current = true;
    const result = await add({ scheduleId, caption, ...photo }).catch(() => 'failed');
    if (result === 'saved') return onSaved();
    taken.current = false;
    setFailure(t(result === 'too_large' ? 'photos.tooLarge' : 'errors.notSaved'));
  }

  return (
    <Sheet title={t('photos.newTitle')} unsaved={formState.isDirty} onClose={onClose}>
      <View className="h-44 overflow-hidden rounded-2xl bg-fill">
        <Image
          source={{ uri: photo.uri }}
          accessible
          accessibilityLabel={t('photos.newTitle')}
          contentFit="contain"
          style={{ flex: 1 }}
        />
      </View>
      <Field
        control={control}
        name="caption"
        label={t('photos.caption')}
        placeholder={t('photos.captionPlaceholder')}
      />
      {failure !== undefined && <Banner icon="alert" tone="red" message={failure} />}
      <Button label={t('photos.add')} busy={formState.isSubmitting} onPress={() => handleSubmit(save)()} />
    </Sheet>
  );
}
