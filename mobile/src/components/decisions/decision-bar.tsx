import { openDecisions, type Schedule } from '@dock-scheduling/domain';
import { useState, type ReactNode } from 'react';
import { Platform, View } from 'react-native';

import { Button } from '@/components/kit/button';
import { ActionBar } from '@/components/kit/screen';
import { Text } from '@/components/kit/text';
import { useDecision } from '@/hooks/schedules/use-decision';
import { useConnection } from '@/hooks/sync/use-connection';
import { useTimezone } from '@/hooks/use-timezone';
import { formatSlot } from '@/lib/format';
import { t } from '@/lib/text';
import { showToast } from '@/stores/toasts';

import { RejectSheet } from './reject-sheet';
import { RescheduleSheet } from './reschedule-sheet';

const WITH_A_FORM = ['reject', 'reschedule'] as const;

/** The answers to a request. It stays mounted when a colleague answers first, so that an open sheet does too. */
export function DecisionBar({ schedule }: { schedule: Schedule }): ReactNode {
  const { offline } = useConnection();
  const timezone = useTimezone(schedule.locationId);
  const { decide, sending } = useDecision({ onFailure: (message) => showToast('error', message) });
  const [sheet, setSheet] = useState<{ decision: (typeof WITH_A_FORM)[number]; seen: Schedule }>();
  const close = (): void => setSheet(undefined);
  const open = openDecisions(schedule.status);
  const alternatives = WITH_A_FORM.filter((decision) => open.includes(decision));

  return (
    <>
      {open.includes('confirm') && (
        <ActionBar>
          <Text variant="label" align="center">
            {t('decisions.slot', { slot: formatSlot(schedule, timezone) })}
          </Text>
          {offline && (
            <Text role="alert" variant="label" color="amber" align="center">
              {t('decisions.needsConnection')}
            </Text>
          )}
          {alternatives.length > 0 && (
            <View className="flex-row gap-2">
              {alternatives.map((decision) => (
                <Button
                  key={decision}
                  compact
                  variant={decision === 'reject' ? 'danger' : 'secondary'}
                  label={t(`decisions.action.${decision}`)}
                  disabled={offline || sending}
                  onPress={() => setSheet({ decision, seen: schedule })}
                  className="flex-1"
                />
              ))}
            </View>
          )}
          <Button
            icon="check"
            label={t('decisions.action.confirm')}
            disabled={offline}
            busy={sending}
            // Android gives the focus to a button when a key arrives, and a hardware scanner's Enter would then press it.
            focusable={Platform.OS !== 'android'}
            onPress={() => decide(schedule, { action: 'confirm' })}
          />
        </ActionBar>
      )}
      {sheet?.decision === 'reject' && <RejectSheet seen={sheet.seen} onClose={close} />}
      {sheet?.decision === 'reschedule' && <RescheduleSheet seen={sheet.seen} onClose={close} />}
    </>
  );
}
