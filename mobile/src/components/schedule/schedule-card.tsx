import { acceptsBay, type Schedule } from '@dock-scheduling/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ListCard } from '@/components/kit/card';
import { Pill, StatusPill } from '@/components/kit/pill';
import { Text } from '@/components/kit/text';
import { STATUS_LOOKS } from '@/constants/status-looks';
import { useLocation } from '@/hooks/locations/use-location';
import { useTimezone } from '@/hooks/use-timezone';
import { formatSlot, formatSlotTimes, formatWeight, joinFacts } from '@/lib/format';
import { t } from '@/lib/text';

import { TimerChip } from './timer-chip';

interface ScheduleCardProps {
  schedule: Schedule;
  /** Left out where the bay's name is not at hand. */
  bayCode?: string | null;
  /** `today` and `carriedOver` show the wait timer. `record` shows the day and the status instead. */
  context: 'today' | 'carriedOver' | 'record';
  showLocation?: boolean;
  pending?: boolean;
  conflicted?: boolean;
  onOpen: (id: string) => void;
}

export function ScheduleCard(props: ScheduleCardProps): ReactNode {
  const { schedule, bayCode, context, showLocation, pending, conflicted, onOpen } = props;
  const location = useLocation(schedule.locationId);
  const timezone = useTimezone(schedule.locationId);
  const { icon, tone } = STATUS_LOOKS[schedule.status];
  const dayStyle = context === 'record' ? 'day' : 'shortDay';
  const lacksBay = bayCode === null && acceptsBay(schedule.status);

  return (
    <ListCard
      testID={`schedule-row-${schedule.id}`}
      icon={icon}
      tone={tone}
      title={schedule.plate}
      subtitle={schedule.supplierName}
      pill={context === 'record' ? <StatusPill status={schedule.status} /> : <TimerChip schedule={schedule} />}
      onPress={() => onOpen(schedule.id)}
    >
      <View className="gap-0.5 border-t border-line pt-2.5">
        <View className="flex-row flex-wrap justify-between gap-x-3">
          <Text variant="label">
            {joinFacts(
              context === 'today' ? formatSlotTimes(schedule, timezone) : formatSlot(schedule, timezone, dayStyle),
              context === 'carriedOver' && t(`status.${schedule.status}`),
              showLocation && location?.name,
            )}
          </Text>
          {bayCode ? <Text variant="label">{bayCode}</Text> : null}
          {lacksBay && (
            <Text variant="small" color="muted">
              {t('panel.noBay')}
            </Text>
          )}
        </View>
        <Text variant="small" color="muted">
          {joinFacts(schedule.driverName, t(`cargo.${schedule.cargoType}`), formatWeight(schedule.weightKg))}
        </Text>
      </View>
      {(pending || conflicted) && (
        <View className="flex-row flex-wrap gap-2">
          {pending && <Pill icon="sync" tone="blue" label={t('panel.pending')} />}
          {conflicted && <Pill icon="alert" tone="red" label={t('panel.conflicted')} />}
        </View>
      )}
    </ListCard>
  );
}
