import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Banner } from '@/components/kit/banner';
import { OfflineBanner } from '@/components/queue/offline-banner';
import type { ScheduleDetailView } from '@/hooks/schedules/use-schedule-detail';
import { useConnection } from '@/hooks/sync/use-connection';
import { useLasting } from '@/hooks/use-lasting';
import type { ScheduleRow } from '@/lib/sync/types';
import { t } from '@/lib/text';

export function DetailBanners({
  row,
  detail,
  readFailed,
  refresh,
}: ScheduleDetailView & { row: ScheduleRow }): ReactNode {
  const navigation = useNavigation();
  const { status, rejectReason, bayId } = row.schedule;
  const { offline } = useConnection();
  const slow = useLasting(row.pending);
  const pending = slow || (offline && row.pending);
  const lostBay =
    status === 'arrived' && bayId === null
      ? detail?.history.find(({ type }) => type === 'bay_cleared')?.payload.bayCode
      : undefined;
  const openQueue = (): void => navigation.navigate('Queue');

  return (
    <>
      <OfflineBanner />
      {readFailed && !offline && <Banner icon="alert" tone="red" message={t('lists.notRefreshed')} onPress={refresh} />}
      {row.conflicted && <Banner icon="alert" tone="red" message={t('delivery.conflicted')} onPress={openQueue} />}
      {pending && <Banner icon="sync" tone="blue" message={t('delivery.pending')} onPress={openQueue} />}
      {lostBay !== undefined && <Banner icon="dock" tone="amber" message={t('bays.cleared', { bay: lostBay })} />}
      {status === 'rescheduled' && <Banner icon="rescheduled" message={t('delivery.awaitingConfirmation')} />}
      {rejectReason !== null && <Banner icon="blocked" message={t('delivery.rejected', { reason: rejectReason })} />}
    </>
  );
}
