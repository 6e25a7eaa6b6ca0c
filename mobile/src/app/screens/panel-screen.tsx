import type { ReactNode } from 'react';

import { Screen } from '@/components/kit/screen';
import { PanelHeader } from '@/components/panel/panel-header';
import { PanelList } from '@/components/panel/panel-list';
import { SyncBanners } from '@/components/panel/sync-banners';

export function PanelScreen(): ReactNode {
  return (
    <Screen testID="panel">
      <PanelHeader />
      <SyncBanners />
      <PanelList />
    </Screen>
  );
}
