import type { ReactNode } from 'react';

import { Banner } from '@/components/kit/banner';
import { EmptyState, FailedState, OfflineState, Skeleton } from '@/components/kit/states';
import { useConnection } from '@/hooks/sync/use-connection';
import { errorText } from '@/lib/error-text';
import { ApiError, isNoAnswer } from '@/lib/http/api-error';
import { t } from '@/lib/text';

interface QueryFallbackProps {
  query: { error: Error | null; refetch: () => unknown };
}

/** Stands in for a read that has no data yet. */
export function QueryFallback({ query: { error, refetch } }: QueryFallbackProps): ReactNode {
  const { offline } = useConnection();
  if (error ? isNoAnswer(error) : offline) return <OfflineState onRetry={refetch} />;
  if (!error) return <Skeleton />;
  if (error instanceof ApiError && error.code === 'not_found') {
    return <EmptyState icon="search" title={t('lists.notFound')} hint={t('lists.notFoundHint')} />;
  }
  return <FailedState message={errorText(error)} onRetry={refetch} />;
}

interface OutdatedBannerProps {
  query: { error?: Error | null; isRefetchError: boolean; refetch: () => unknown };
}

/** Stands above data that could not be read again. */
export function OutdatedBanner({ query: { error, isRefetchError, refetch } }: OutdatedBannerProps): ReactNode {
  const { offline } = useConnection();
  if (offline) return <Banner icon="offline" tone="amber" message={t('lists.offline')} />;
  // What got no answer is read again by itself, now that the signal is back.
  if (!isRefetchError || isNoAnswer(error)) return null;
  return <Banner icon="alert" tone="red" message={t('lists.notRefreshed')} onPress={refetch} />;
}
