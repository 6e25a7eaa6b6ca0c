import { indicatorsSchema } from '@dock-scheduling/domain';
import { useState, type ReactNode } from 'react';

import { PeriodFilter } from '@/components/filters/period-filter';
import { EfficiencyCard } from '@/components/indicators/efficiency-card';
import { KpiCards } from '@/components/indicators/kpi-cards';
import { Banner } from '@/components/kit/banner';
import { TitleHeader } from '@/components/kit/headers';
import { Screen, ScrollBody } from '@/components/kit/screen';
import { OutdatedBanner, QueryFallback } from '@/components/lists/query-states';
import { LocationPicker } from '@/components/panel/location-picker';
import { useLocations } from '@/hooks/locations/use-locations';
import { useScreenQuery } from '@/hooks/records/use-screen-query';
import { useToday } from '@/hooks/use-today';
import { daysOf, type Period } from '@/lib/periods';
import { t } from '@/lib/text';

export function IndicatorsScreen(): ReactNode {
  const [period, setPeriod] = useState<Period>('month');
  const locationId = useLocations().selectedId ?? undefined;
  const query = useScreenQuery('/indicators', indicatorsSchema, { locationId, ...daysOf(period, useToday()) });
  const figures = query.data;

  return (
    <Screen testID="indicators">
      <TitleHeader title={t('tabs.Indicators')} end={<LocationPicker />} />
      <ScrollBody>
        <PeriodFilter named={['today', 'week', 'month']} value={period} onChange={setPeriod} />
        {figures ? (
          <>
            <OutdatedBanner query={query} />
            {figures.total === 0 && <Banner icon="calendar" message={t('indicators.empty')} />}
            <KpiCards figures={figures} />
            <EfficiencyCard
              testID="by-vehicle"
              title={t('indicators.byVehicle')}
              rows={figures.byVehicleType.map((row) => ({ ...row, name: t(`vehicle.${row.type}`) }))}
            />
            <EfficiencyCard
              testID="by-cargo"
              title={t('indicators.byCargo')}
              rows={figures.byCargoType.map((row) => ({ ...row, name: t(`cargo.${row.type}`) }))}
            />
          </>
        ) : (
          <QueryFallback query={query} />
        )}
      </ScrollBody>
    </Screen>
  );
}
