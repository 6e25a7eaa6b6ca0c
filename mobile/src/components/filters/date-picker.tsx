import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactNode } from 'react';
import { Platform, Pressable, View } from 'react-native';

import { FieldFrame } from '@/components/kit/field';
import { Text } from '@/components/kit/text';
import { formatDay } from '@/lib/format';
import { t } from '@/lib/text';

import type { DatePickerProps } from './date-picker-props';

export function DatePicker({ label, mode, value, onChange, invalid }: DatePickerProps): ReactNode {
  // The system's picker works on instants. In UTC, which never changes its clocks, they spell the value exactly.
  const picker = {
    mode,
    timeZoneName: 'UTC',
    value: new Date(mode === 'date' ? `${value}T12:00:00Z` : `2000-01-01T${value}:00Z`),
    onValueChange: (_event: unknown, picked: Date): void =>
      onChange(mode === 'date' ? picked.toISOString().slice(0, 10) : picked.toISOString().slice(11, 16)),
  };
  const shown = mode === 'date' ? formatDay(value) : value;
  const box = `min-h-14 justify-center rounded-2xl border-[1.5px] ${invalid ? 'border-red' : 'border-transparent'}`;

  return (
    <FieldFrame label={label}>
      {Platform.OS === 'ios' ? (
        <View className={`${box} items-start`}>
          <DateTimePicker {...picker} display="compact" accessibilityLabel={label} />
        </View>
      ) : (
        <Pressable
          role="button"
          aria-label={t('filters.named', { name: label, value: shown })}
          onPress={() => DateTimePickerAndroid.open({ ...picker, is24Hour: true })}
          className={`${box} bg-fill px-3 active:opacity-70`}
        >
          <Text>{shown}</Text>
        </Pressable>
      )}
    </FieldFrame>
  );
}
