import type { ReactNode } from 'react';

import { Banner } from '@/components/kit/banner';
import { useConnection } from '@/hooks/sync/use-connection';
import { t } from '@/lib/text';

export function ConnectionNote(): ReactNode {
  return useConnection().offline && <Banner icon="offline" tone="amber" message={t('admin.needsConnection')} />;
}
