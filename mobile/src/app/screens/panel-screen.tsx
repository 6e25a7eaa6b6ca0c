import type { ReactNode } from 'react';

import { InboxBell } from '@/components/inbox/inbox-bell';
import { Screen } from '@/components/kit/screen';
import { PanelHeader } from '@/components/panel/panel-header';
import { PanelList } from '@/components/panel/panel-list';
import { SyncBanners } from '@/components/panel/sync-banners';
import { ScanButton } from '@/components/scanner/scan-button';

export function PanelScreen(): ReactNode {
  return (
    <Screen testID="panel">
      <PanelHeader end={<InboxBell />} />
      <SyncBanners />
      <PanelList />
      <ScanButton />
    </Screen>
  );
}
