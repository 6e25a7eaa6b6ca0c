import type { ReactNode } from 'react';

import { Banner } from '@/components/kit/banner';
import { Button } from '@/components/kit/button';
import { ListCard } from '@/components/kit/card';
import { usePhotoActions } from '@/hooks/photos/use-photo-actions';
import { useScheduleRow } from '@/hooks/schedules/use-schedule-row';
import { useTimezone } from '@/hooks/use-timezone';
import { formatDayAndTime, joinFacts } from '@/lib/format';
import { lineOfChange } from '@/lib/history-lines';
import { photoRefusalText } from '@/lib/photo-refusal-text';
import type { PendingChange, QueuedPhoto } from '@/lib/sync/types';
import { t } from '@/lib/text';
import { showToast } from '@/stores/toasts';

export function WaitingChangeCard({ change }: { change: PendingChange }): ReactNode {
  const timezone = useTimezone(change.locationId);
  const { look, what, at } = lineOfChange(change);
  return (
    <ListCard
      testID="waiting-change"
      {...look}
      title={what}
      subtitle={joinFacts(change.plate, formatDayAndTime(at, timezone))}
    />
  );
}

export function WaitingPhotoCard({
  photo: { key, scheduleId, plate, tappedAt, refusal },
}: {
  photo: QueuedPhoto;
}): ReactNode {
  const timezone = useTimezone(useScheduleRow(scheduleId)?.schedule.locationId);
  const { dismiss } = usePhotoActions();
  return (
    <ListCard
      icon="photo"
      tone={refusal ? 'red' : 'grey'}
      title={t('queue.photo')}
      subtitle={joinFacts(plate, formatDayAndTime(tappedAt, timezone))}
    >
      {refusal && (
        <>
          <Banner tone="red" message={photoRefusalText(refusal)} />
          <Button
            compact
            variant="secondary"
            label={t('queue.dismiss')}
            onPress={() => dismiss(key).catch(() => showToast('error', t('errors.notSaved')))}
          />
        </>
      )}
    </ListCard>
  );
}
