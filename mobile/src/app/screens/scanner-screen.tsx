import type { ReactNode } from 'react';

import { Banner } from '@/components/kit/banner';
import { BackHeader } from '@/components/kit/headers';
import { Screen, ScrollBody } from '@/components/kit/screen';
import { CodeForm } from '@/components/scanner/code-form';
import { TicketCamera } from '@/components/scanner/ticket-camera';
import { useTicketReader } from '@/hooks/camera/use-ticket-reader';
import { useLocations } from '@/hooks/locations/use-locations';
import { useConnection } from '@/hooks/sync/use-connection';
import { t } from '@/lib/text';

export function ScannerScreen(): ReactNode {
  const reader = useTicketReader();
  const { offline } = useConnection();
  const { selected } = useLocations();
  return (
    <Screen testID="scanner">
      <BackHeader title={t('scanner.title')} subtitle={selected?.name ?? t('locations.all')} />
      <ScrollBody>
        {offline && <Banner icon="offline" tone="amber" message={t('scanner.offline')} />}
        <TicketCamera onCode={reader.see} />
        {reader.miss !== null && <Banner icon="alert" tone="red" message={reader.miss} />}
        <CodeForm reader={reader} />
      </ScrollBody>
    </Screen>
  );
}
