import { may, type Location } from '@dock-scheduling/domain';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';

import { LinkRow, Section } from '@/components/kit/setting-rows';
import { useLocations } from '@/hooks/locations/use-locations';
import { useUser } from '@/hooks/session/use-user';
import { formatMinutes } from '@/lib/figures';
import { t } from '@/lib/text';

import { ToleranceSheet } from './tolerance-sheet';

function LocationSection({ location }: { location: Location }): ReactNode {
  const navigation = useNavigation();
  const [editing, setEditing] = useState(false);
  return (
    <Section caption={t('admin.section', { location: location.name })}>
      <LinkRow
        icon="dock"
        tone="violet"
        title={t('admin.bays')}
        subtitle={t('admin.baysHint')}
        onPress={() => navigation.navigate('Bays', { id: location.id })}
      />
      <LinkRow
        icon="clock"
        tone="amber"
        title={t('admin.tolerance')}
        subtitle={formatMinutes(location.waitToleranceMin)}
        onPress={() => setEditing(true)}
      />
      {editing && <ToleranceSheet location={location} onClose={() => setEditing(false)} />}
    </Section>
  );
}

/** One section for the chosen location, or one for each under "All locations". */
export function AdminSections(): ReactNode {
  const { role } = useUser();
  const { locations, selected } = useLocations();
  if (!may(role, 'administer')) return null;
  return (selected ? [selected] : locations).map((location) => (
    <LocationSection key={location.id} location={location} />
  ));
}
