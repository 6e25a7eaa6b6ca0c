import type { ReactNode } from 'react';

import { EmptyState, FailedState, OfflineState, Skeleton } from '@/components/kit/states';
import type { useScheduleDetail } from '@/hooks/schedules/use-schedule-detail';
import { t } from '@/lib/text';

type DetailFallbackProps = Pick<ReturnType<typeof useScheduleDetail>, 'state' | 'refresh'>;

/** Stands in for a schedule's details while they are not at hand. */
export function DetailFallback({ state, refresh }: DetailFallbackProps): ReactNode {
  if (state === 'offline') return <OfflineState onRetry={refresh} />;
  if (state === 'failed') return <FailedState onRetry={refresh} />;
  if (state === 'notFound')
    return <EmptyState icon="search" title={t('delivery.notFound')} hint={t('delivery.notFoundHint')} />;
  return <Skeleton cards={2} />;
}
