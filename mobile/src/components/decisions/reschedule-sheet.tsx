import { zodResolver } from '@hookform/resolvers/zod';
import { useRef, type ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { View } from 'react-native';

import { DatePicker } from '@/components/filters/date-picker';
import { FieldFrame } from '@/components/kit/field';
import { Text } from '@/components/kit/text';
import { useLocation } from '@/hooks/locations/use-location';
import { useServerClock } from '@/hooks/sync/use-server-clock';
import { useTimezone } from '@/hooks/use-timezone';
import { newSlotSchema } from '@/lib/slot-form';
import { t } from '@/lib/text';
import { wallClockAt, wallClockField, type WallClock } from '@/lib/wall-clock';

import { DecisionSheet, type SeenProps } from './decision-sheet';

interface SlotEdgeProps {
  edge: 'start' | 'end';
  value: WallClock;
  error: string | undefined;
  onChange: (value: WallClock) => void;
}

function SlotEdge({ edge, value, error, onChange }: SlotEdgeProps): ReactNode {
  const invalid = error !== undefined;
  return (
    <FieldFrame error={error}>
      <View className="flex-row gap-2">
        <View className="flex-[9]">
          <DatePicker
            mode="date"
            label={t(`decisions.${edge}Date`)}
            value={value.day}
            invalid={invalid}
            onChange={(day) => onChange({ ...value, day })}
          />
        </View>
        <View className="flex-[8]">
          <DatePicker
            mode="time"
            label={t(`decisions.${edge}Time`)}
            value={value.time}
            invalid={invalid}
            onChange={(time) => onChange({ ...value, time })}
          />
        </View>
      </View>
    </FieldFrame>
  );
}

export function RescheduleSheet({ seen, onClose }: SeenProps): ReactNode {
  const location = useLocation(seen.locationId);
  const timezone = useTimezone(seen.locationId);
  const now = useServerClock();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(newSlotSchema(seen, timezone, now)),
    defaultValues: { slotStart: wallClockAt(seen.slotStart, timezone), slotEnd: wallClockAt(seen.slotEnd, timezone) },
  });
  const start = useController({ control, name: 'slotStart', rules: { deps: 'slotEnd' } });
  const end = useController({ control, name: 'slotEnd', rules: { deps: 'slotStart' } });
  const endWasPicked = useRef(false);

  /** The slot keeps its length until the user picks an end. */
  function moveStart(reading: WallClock): void {
    start.field.onChange(reading);
    const slotStart = wallClockField(timezone).safeParse(reading).data;
    if (slotStart === undefined || endWasPicked.current) return;
    const length = Date.parse(seen.slotEnd) - Date.parse(seen.slotStart);
    end.field.onChange(wallClockAt(Date.parse(slotStart) + length, timezone));
  }

  function moveEnd(reading: WallClock): void {
    endWasPicked.current = true;
    end.field.onChange(reading);
  }

  return (
    <DecisionSheet
      seen={seen}
      onClose={onClose}
      title={t('decisions.rescheduleTitle')}
      action={t('decisions.reschedule')}
      unsaved={formState.isDirty}
      onSubmit={(send) => handleSubmit((slot) => send({ action: 'reschedule', ...slot }))()}
    >
      <SlotEdge edge="start" value={start.field.value} error={start.fieldState.error?.message} onChange={moveStart} />
      <SlotEdge edge="end" value={end.field.value} error={end.fieldState.error?.message} onChange={moveEnd} />
      <Text variant="small" color="muted">
        {t('decisions.zone', { location: location?.name ?? timezone })}
      </Text>
    </DecisionSheet>
  );
}
