import type { ReactNode } from 'react';

import { Banner } from '@/components/kit/banner';
import { Button } from '@/components/kit/button';
import { BackHeader } from '@/components/kit/headers';
import { ActionBar, Screen, ScrollBody } from '@/components/kit/screen';
import { Section } from '@/components/kit/setting-rows';
import { EmptyState } from '@/components/kit/states';
import { Text } from '@/components/kit/text';
import { ConflictCard } from '@/components/queue/conflict-card';
import { OfflineBanner } from '@/components/queue/offline-banner';
import { WaitingChangeCard, WaitingPhotoCard } from '@/components/queue/waiting-cards';
import { usePhotoQueue } from '@/hooks/photos/use-photo-queue';
import { useQueue } from '@/hooks/queue/use-queue';
import { useQueueActions } from '@/hooks/queue/use-queue-actions';
import { useQueueCounts } from '@/hooks/queue/use-queue-counts';
import { t } from '@/lib/text';

export function QueueScreen(): ReactNode {
  const { waiting, setAside, conflicts, unreadable } = useQueue();
  const counts = useQueueCounts();
  const photos = usePhotoQueue();
  const { sendNow } = useQueueActions();
  const refusedPhotos = photos.filter(({ refusal }) => refusal !== null);
  const waitingPhotos = photos.filter(({ refusal }) => refusal === null);

  return (
    <Screen testID="queue">
      <BackHeader title={t('queue.title')} />
      <ScrollBody>
        <OfflineBanner />
        {unreadable > 0 && <Banner icon="alert" tone="red" message={t('queue.unreadable', { count: unreadable })} />}
        {counts.waiting + counts.conflicts === 0 && (
          <EmptyState icon="checkCircle" tone="green" title={t('queue.allSent')} hint={t('queue.allSentHint')} />
        )}
        {conflicts.length + refusedPhotos.length > 0 && (
          <Section caption={t('queue.conflicts')}>
            {conflicts.map((conflict) => (
              <ConflictCard key={conflict.id} conflict={conflict} />
            ))}
            {refusedPhotos.map((photo) => (
              <WaitingPhotoCard key={photo.key} photo={photo} />
            ))}
          </Section>
        )}
        {setAside.length > 0 && (
          <Section caption={t('queue.setAside')}>
            <Text variant="small" color="muted">
              {t('queue.setAsideHint')}
            </Text>
            {setAside.map((change) => (
              <WaitingChangeCard key={change.key} change={change} />
            ))}
          </Section>
        )}
        {waiting.length + waitingPhotos.length > 0 && (
          <Section caption={t('queue.waiting')}>
            {waiting.map((change) => (
              <WaitingChangeCard key={change.key} change={change} />
            ))}
            {waitingPhotos.map((photo) => (
              <WaitingPhotoCard key={photo.key} photo={photo} />
            ))}
          </Section>
        )}
      </ScrollBody>
      {counts.waiting > 0 && (
        <ActionBar>
          <Button
            variant={conflicts.length > 0 ? 'secondary' : 'primary'}
            icon="sync"
            label={t('queue.sendNow')}
            onPress={sendNow}
          />
        </ActionBar>
      )}
    </Screen>
  );
}
