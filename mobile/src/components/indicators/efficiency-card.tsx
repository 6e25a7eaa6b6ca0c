import type { Indicators } from '@dock-scheduling/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/kit/card';
import { Text } from '@/components/kit/text';
import { formatMinutes, formatShare } from '@/lib/figures';
import { formatNumber, joinFacts } from '@/lib/format';
import { t } from '@/lib/text';

import { MinuteBars } from './minute-bars';

type Efficiency = Indicators['byVehicleType' | 'byCargoType'][number];

interface EfficiencyCardProps {
  title: string;
  rows: readonly (Efficiency & { name: string })[];
  testID: string;
}

export function EfficiencyCard({ title, rows, testID }: EfficiencyCardProps): ReactNode {
  const measured = rows.flatMap((row) => (row.meanMinutes === null ? [] : [{ ...row, minutes: row.meanMinutes }]));
  const bars = measured.map(({ type, name, minutes }) => ({
    // Five full names do not fit under the bars of a narrow phone.
    label: type === 'hazardous' ? t('indicators.hazardousShort') : name,
    minutes,
  }));

  return (
    <Card caption={title} testID={testID}>
      <Text variant="small" color="muted">
        {t(bars.length > 0 ? 'indicators.measure' : 'indicators.noneReceived')}
      </Text>
      {bars.length > 0 && <MinuteBars bars={bars} testID={`${testID}-chart`} />}
      {measured.map(({ type, name, minutes, count, onTimeShare }) => (
        <View key={type} accessible className="flex-row items-center gap-3 border-t border-line pt-3">
          <View className="flex-1">
            <Text variant="label">{name}</Text>
            <Text variant="small" color="muted">
              {joinFacts(
                t('indicators.received', { total: formatNumber(count) }),
                onTimeShare !== null &&
                  t('indicators.onTime', { share: formatShare(Math.round(onTimeShare * 100) / 100) }),
              )}
            </Text>
          </View>
          <Text variant="value">{formatMinutes(minutes)}</Text>
        </View>
      ))}
    </Card>
  );
}
