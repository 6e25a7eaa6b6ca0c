import { BAY_KINDS, type Bay } from '@dock-scheduling/domain';
import { useState, type ReactNode } from 'react';

import { BayFormSheet } from '@/components/admin/bay-form-sheet';
import { ConnectionNote } from '@/components/admin/connection-note';
import { DetailFallback } from '@/components/detail/detail-fallback';
import { Button } from '@/components/kit/button';
import { BackHeader } from '@/components/kit/headers';
import { ActionBar, Screen, ScrollBody } from '@/components/kit/screen';
import { LinkRow, Section } from '@/components/kit/setting-rows';
import { EmptyState } from '@/components/kit/states';
import type { RecordScreenProps } from '@/constants/routes';
import { useLocation } from '@/hooks/locations/use-location';
import { useBays } from '@/hooks/schedules/use-bays';
import { usePanel } from '@/hooks/schedules/use-panel';
import { t } from '@/lib/text';

function describe({ active, heldBy }: Bay): string | undefined {
  if (!active) return t('bays.inactive');
  return heldBy === null ? undefined : t('admin.inUse');
}

export function BaysScreen({ route }: RecordScreenProps): ReactNode {
  const locationId = route.params.id;
  const location = useLocation(locationId);
  const bays = useBays(locationId);
  // Bays are loaded together with the Panel.
  const { state, refresh } = usePanel();
  const [form, setForm] = useState<{ bay?: Bay }>();
  const kinds = BAY_KINDS.filter((kind) => bays.some((bay) => bay.kind === kind));

  return (
    <Screen>
      <BackHeader title={t('admin.bays')} subtitle={location?.name} />
      <ScrollBody>
        {state === 'ready' && <ConnectionNote />}
        {kinds.map((kind) => (
          <Section key={kind} caption={t(`bays.${kind}`)}>
            {bays
              .filter((bay) => bay.kind === kind)
              .map((bay) => (
                <LinkRow
                  key={bay.id}
                  icon={bay.active ? kind : 'blocked'}
                  tone={bay.active ? 'violet' : 'grey'}
                  title={bay.code}
                  subtitle={describe(bay)}
                  onPress={() => setForm({ bay })}
                />
              ))}
          </Section>
        ))}
        {bays.length === 0 && state !== 'ready' && <DetailFallback state={state} refresh={refresh} />}
        {bays.length === 0 && state === 'ready' && (
          <EmptyState icon="dock" title={t('bays.empty')} hint={t('admin.emptyHint')} />
        )}
      </ScrollBody>
      <ActionBar>
        <Button icon="add" label={t('admin.add')} onPress={() => setForm({})} />
      </ActionBar>
      {form && <BayFormSheet locationId={locationId} bay={form.bay} onClose={() => setForm(undefined)} />}
    </Screen>
  );
}
