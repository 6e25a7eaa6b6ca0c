import type { ReactNode } from 'react';

import { AdminSections } from '@/components/admin/admin-sections';
import { TitleHeader } from '@/components/kit/headers';
import { Screen, ScrollBody } from '@/components/kit/screen';
import { AlertsSection } from '@/components/settings/alerts-section';
import { AppearanceSection } from '@/components/settings/appearance-section';
import { PhoneSection } from '@/components/settings/phone-section';
import { ProfileCard } from '@/components/settings/profile-card';
import { t } from '@/lib/text';

export function SettingsScreen(): ReactNode {
  return (
    <Screen testID="settings">
      <TitleHeader title={t('tabs.Settings')} />
      <ScrollBody>
        <ProfileCard />
        <AdminSections />
        <AppearanceSection />
        <AlertsSection />
        <PhoneSection />
      </ScrollBody>
    </Screen>
  );
}
