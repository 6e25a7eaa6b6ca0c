import { dayRangeSchema } from '@dock-scheduling/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { View } from 'react-native';

import { Button } from '@/components/kit/button';
import { FieldFrame } from '@/components/kit/field';
import { OptionGroup, OptionRow } from '@/components/kit/options';
import { Sheet } from '@/components/kit/sheet';
import { useToday } from '@/hooks/use-today';
import { daysOf, describePeriod, type DayRange, type NamedPeriod, type Period } from '@/lib/periods';
import { t } from '@/lib/text';

import { DatePicker } from './date-picker';
import { FilterButton } from './filter-button';

const resolver = zodResolver(dayRangeSchema);

function RangeForm({ initial, onApply }: { initial: DayRange; onApply: (range: DayRange) => void }): ReactNode {
  const { control, handleSubmit, formState } = useForm({ resolver, defaultValues: initial });
  const { errors } = formState;
  const apply = handleSubmit(({ from = initial.from, to = initial.to }) => onApply({ from, to }));
  return (
    <>
      <FieldFrame error={(errors.from ?? errors.to)?.message}>
        <View className="flex-row gap-2">
          {(['from', 'to'] as const).map((name) => (
            <View key={name} className="flex-1">
              <Controller
                control={control}
                name={name}
                rules={{ deps: 'to' }}
                render={({ field: { value = '', onChange }, fieldState: { invalid } }) => (
                  <DatePicker mode="date" label={t(`period.${name}`)} {...{ value, onChange, invalid }} />
                )}
              />
            </View>
          ))}
        </View>
      </FieldFrame>
      <Button label={t('period.apply')} onPress={apply} />
    </>
  );
}

interface PeriodFilterProps {
  named: readonly NamedPeriod[];
  value: Period;
  onChange: (period: Period) => void;
}

export function PeriodFilter({ named, value, onChange }: PeriodFilterProps): ReactNode {
  const today = useToday();
  const [open, setOpen] = useState(false);

  function choose(period: Period): void {
    onChange(period);
    setOpen(false);
  }

  return (
    <>
      <FilterButton
        name={t('period.title')}
        value={describePeriod(value)}
        active={value !== 'any'}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Sheet title={t('period.title')} onClose={() => setOpen(false)}>
          <OptionGroup>
            {named.map((name) => (
              <OptionRow key={name} label={describePeriod(name)} chosen={name === value} onPress={() => choose(name)} />
            ))}
          </OptionGroup>
          <RangeForm initial={daysOf(value, today) ?? { from: today, to: today }} onApply={choose} />
        </Sheet>
      )}
    </>
  );
}
