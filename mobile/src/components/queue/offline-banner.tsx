import type { ReactNode } from 'react';

import { Banner } from '@/components/kit/banner';
import { useConnection } from '@/hooks/sync/use-connection';
import { useHomeTimezone } from '@/hooks/use-timezone';
import { formatTime } from '@/lib/format';
import { t } from '@/lib/text';

export function OfflineBanner(): ReactNode {
  const { offline, lastUpdatedAt } = useConnection();
  const timezone = useHomeTimezone();
  if (!offline) return null;
  const message =
    lastUpdatedAt === null
      ? t('panel.offline')
      : t('panel.offlineSince', { time: formatTime(lastUpdatedAt, timezone) });
  return <Banner testID="offline-banner" icon="offline" tone="amber" message={message} />;
}
