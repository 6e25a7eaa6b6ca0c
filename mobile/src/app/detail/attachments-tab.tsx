import { LIMITS, may } from '@dock-scheduling/domain';
import type { ReactNode } from 'react';

import { DetailFallback } from '@/components/detail/detail-fallback';
import { OutdatedDetailBanner } from '@/components/detail/outdated-detail-banner';
import { ScrollBody } from '@/components/kit/screen';
import { EmptyState } from '@/components/kit/states';
import { AttachmentRow, QueuedPhotoRow } from '@/components/photos/photo-rows';
import { PhotoSources } from '@/components/photos/photo-sources';
import type { RecordScreenProps } from '@/constants/routes';
import { usePhotoQueue } from '@/hooks/photos/use-photo-queue';
import { useScheduleDetail } from '@/hooks/schedules/use-schedule-detail';
import { useUser } from '@/hooks/session/use-user';
import { useTimezone } from '@/hooks/use-timezone';
import { t } from '@/lib/text';

export function AttachmentsTab({ route }: RecordScreenProps): ReactNode {
  const { id } = route.params;
  const view = useScheduleDetail(id);
  const { row, detail, state, refresh } = view;
  const { role } = useUser();
  const timezone = useTimezone(row?.schedule.locationId);
  const uploaded = [...(detail?.attachments ?? [])].reverse();
  const queued = usePhotoQueue(id)
    .filter(({ key }) => !uploaded.some(({ changeKey }) => changeKey === key))
    .reverse();
  const total = uploaded.length + queued.filter(({ refusal }) => refusal === null).length;

  return (
    <ScrollBody>
      <OutdatedDetailBanner view={view} />
      {may(role, 'receive') && <PhotoSources scheduleId={id} full={total >= LIMITS.photosPerSchedule} />}
      {queued.map((photo) => (
        <QueuedPhotoRow key={photo.key} photo={photo} />
      ))}
      {uploaded.map((attachment) => (
        <AttachmentRow key={attachment.id} attachment={attachment} timezone={timezone} />
      ))}
      {!detail && <DetailFallback state={state} refresh={refresh} />}
      {detail && uploaded.length + queued.length === 0 && (
        <EmptyState icon="photo" title={t('photos.empty')} hint={t('photos.emptyHint')} />
      )}
    </ScrollBody>
  );
}
