import { NOTIFICATION_KINDS } from '@dock-scheduling/domain';
import type { ReactNode } from 'react';
import { Linking, Platform } from 'react-native';

import { Button } from '@/components/kit/button';
import { ListCard } from '@/components/kit/card';
import { Section, SwitchRow } from '@/components/kit/setting-rows';
import { Text } from '@/components/kit/text';
import { STATUS_LOOKS } from '@/constants/status-looks';
import { useAlertPermission } from '@/hooks/notifications/use-alert-permission';
import { useUser } from '@/hooks/session/use-user';
import { t } from '@/lib/text';
import { setAlertMuted, useMutedAlerts } from '@/stores/muted-alerts';

function PermissionCard(): ReactNode {
  const { permission, ask } = useAlertPermission();
  if (permission === undefined || permission === 'granted') return null;
  const onPhone = Platform.OS !== 'web';
  const howToEnable = t(onPhone ? 'alerts.deniedOnPhone' : 'alerts.deniedInBrowser');
  return (
    <ListCard icon="bellOff" tone="amber" title={t('alerts.offTitle')}>
      <Text variant="small" color="muted">
        {permission === 'denied' ? howToEnable : t('alerts.undetermined')}
      </Text>
      {permission === 'undetermined' && <Button compact variant="secondary" label={t('alerts.allow')} onPress={ask} />}
      {permission === 'denied' && onPhone && (
        <Button compact variant="secondary" label={t('camera.openSettings')} onPress={() => Linking.openSettings()} />
      )}
    </ListCard>
  );
}

export function AlertsSection(): ReactNode {
  const { id } = useUser();
  const muted = useMutedAlerts(({ byUser }) => byUser[id]);
  return (
    <Section caption={t('alerts.section')}>
      <PermissionCard />
      {NOTIFICATION_KINDS.map((kind) => (
        <SwitchRow
          key={kind}
          {...STATUS_LOOKS[kind]}
          title={t(`status.${kind}`)}
          value={!muted?.[kind]}
          onChange={(on) => setAlertMuted(id, kind, !on)}
        />
      ))}
      <Text variant="small" color="muted">
        {t('alerts.hint')}
      </Text>
    </Section>
  );
}
