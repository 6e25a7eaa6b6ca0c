import type { Attachment } from '@dock-scheduling/domain';
import { useNavigation } from '@react-navigation/native';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { Banner } from '@/components/kit/banner';
import { Button } from '@/components/kit/button';
import { Icon } from '@/components/kit/icon';
import { Pill } from '@/components/kit/pill';
import { Text } from '@/components/kit/text';
import { CARD_SHADOW } from '@/constants/layout';
import { usePhotoActions } from '@/hooks/photos/use-photo-actions';
import { usePhotoPreview } from '@/hooks/photos/use-photo-preview';
import { useServerPhoto } from '@/hooks/photos/use-server-photo';
import { formatDayAndTime, joinFacts } from '@/lib/format';
import { photoRefusalText } from '@/lib/photo-refusal-text';
import type { ImageSource } from '@/lib/photos/loaded-image';
import type { QueuedPhoto } from '@/lib/sync/types';
import { t } from '@/lib/text';
import { showToast } from '@/stores/toasts';

interface PhotoLineProps {
  source: ImageSource | null;
  onError?: () => void;
  caption: string;
  children: ReactNode;
}

function PhotoLine({ source, onError, caption, children }: PhotoLineProps): ReactNode {
  return (
    <View className="flex-row items-center gap-3">
      <View aria-hidden className="h-20 w-20 items-center justify-center overflow-hidden rounded-xl bg-fill">
        <Icon name="photo" color="muted" />
        {source && (
          <Image
            source={source}
            accessible
            accessibilityLabel={t('photos.untitled')}
            onError={onError}
            style={StyleSheet.absoluteFill}
          />
        )}
      </View>
      <View className="flex-1 items-start gap-1">
        <Text variant="value" numberOfLines={3} className="max-w-full">
          {caption || t('photos.untitled')}
        </Text>
        {children}
      </View>
    </View>
  );
}

export function AttachmentRow({ attachment, timezone }: { attachment: Attachment; timezone: string }): ReactNode {
  const { url, thumbnailUrl, caption, createdByName, createdAt } = attachment;
  const navigation = useNavigation();
  const { source, reportFailure } = useServerPhoto(thumbnailUrl);
  const when = formatDayAndTime(createdAt, timezone);
  return (
    <Pressable
      role="button"
      testID="attachment"
      onPress={() => navigation.navigate('Photo', { path: url, caption, byline: joinFacts(createdByName, when) })}
      style={CARD_SHADOW}
      className="rounded-2xl bg-card p-3 active:opacity-70"
    >
      <PhotoLine source={source} onError={reportFailure} caption={caption}>
        <Text variant="small" color="muted">
          {`${createdByName}\n${when}`}
        </Text>
      </PhotoLine>
    </Pressable>
  );
}

export function QueuedPhotoRow({ photo: { key, caption, refusal } }: { photo: QueuedPhoto }): ReactNode {
  const uri = usePhotoPreview(key);
  const { dismiss } = usePhotoActions();
  const remove = (): void => void dismiss(key).catch(() => showToast('error', t('errors.notSaved')));
  return (
    <View testID="queued-photo" style={CARD_SHADOW} className="gap-2 rounded-2xl bg-card p-3">
      <PhotoLine source={uri === null ? null : { uri }} caption={caption}>
        {refusal ? <Pill tone="red" label={t('photos.refused')} /> : <Pill tone="blue" label={t('photos.waiting')} />}
      </PhotoLine>
      {refusal && (
        <>
          <Banner icon="alert" tone="red" message={photoRefusalText(refusal)} />
          <Button compact variant="secondary" label={t('photos.remove')} onPress={remove} />
        </>
      )}
    </View>
  );
}
