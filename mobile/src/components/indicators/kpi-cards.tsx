import type { Indicators } from '@dock-scheduling/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { IconTile } from '@/components/kit/icon';
import { Text } from '@/components/kit/text';
import { CARD_SHADOW } from '@/constants/layout';
import type { Look } from '@/constants/status-looks';
import { formatShare } from '@/lib/figures';
import { formatNumber, formatSpan } from '@/lib/format';
import { t } from '@/lib/text';

interface KpiProps extends Look {
  name: 'total' | 'approvalRate' | 'noShowRate' | 'avgResponse' | 'dockOccupancy';
  value: number | null;
  format: (value: number) => string;
  wide?: boolean;
}

function Kpi({ name, value, format, icon, tone, wide }: KpiProps): ReactNode {
  return (
    <View
      accessible
      testID={`kpi-${name}`}
      style={CARD_SHADOW}
      className={`gap-3 rounded-2xl bg-card p-4 ${wide ? 'flex-row items-center' : 'flex-1'}`}
    >
      <IconTile icon={icon} tone={tone} size={wide ? 52 : 36} />
      <View className="shrink">
        <Text variant="headline" maxFontSizeMultiplier={1.3}>
          {value === null ? t('common.none') : format(value)}
        </Text>
        <Text variant="small" color="muted">
          {t(`indicators.${name}`)}
        </Text>
      </View>
    </View>
  );
}

export function KpiCards({ figures }: { figures: Indicators }): ReactNode {
  return (
    <>
      <Kpi wide name="total" icon="truck" tone="lime" value={figures.total} format={formatNumber} />
      <View className="flex-row gap-3">
        <Kpi name="approvalRate" icon="confirmed" tone="green" value={figures.approvalRate} format={formatShare} />
        <Kpi name="noShowRate" icon="noShow" tone="red" value={figures.noShowRate} format={formatShare} />
      </View>
      <View className="flex-row gap-3">
        <Kpi
          name="avgResponse"
          icon="clock"
          tone="blue"
          value={figures.avgResponseMin}
          format={(minutes) => formatSpan(Math.round(minutes))}
        />
        <Kpi name="dockOccupancy" icon="dock" tone="violet" value={figures.dockOccupancy} format={formatShare} />
      </View>
    </>
  );
}
