import { useState, type ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { BarChart } from 'react-native-gifted-charts';

import { Text } from '@/components/kit/text';
import { formatNumber } from '@/lib/format';
import { usePalette } from '@/providers/theme';

const HEIGHT = 140;
const WIDEST_BAR = 44;
/** Leaves room above the tallest bar for its figure. */
const HEADROOM = 1.15;

export interface MinuteBar {
  label: string;
  minutes: number;
}

/** Hidden from screen readers, which get the same figures from the rows beside it. */
export function MinuteBars({ bars, testID }: { bars: readonly MinuteBar[]; testID: string }): ReactNode {
  const palette = usePalette();
  const [width, setWidth] = useState(0);
  const column = width / bars.length;
  const barWidth = Math.min(WIDEST_BAR, column * 0.72);
  const gap = column - barWidth;
  const data = bars.map(({ minutes }) => ({
    value: minutes,
    topLabelComponent: () => (
      <Text variant="tiny" align="center" allowFontScaling={false} style={{ width: column, paddingBottom: 2 }}>
        {formatNumber(Math.round(minutes))}
      </Text>
    ),
  }));

  return (
    <View
      aria-hidden
      {...(Platform.OS === 'web' && { inert: true })}
      testID={testID}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      className="overflow-hidden"
    >
      {width > 0 && (
        // The chart's own initial spacing is applied twice in a browser.
        <View style={{ marginStart: gap / 2 }}>
          <BarChart
            data={data}
            width={width - gap / 2}
            height={HEIGHT}
            maxValue={Math.max(1, ...bars.map(({ minutes }) => minutes)) * HEADROOM}
            barWidth={barWidth}
            spacing={gap}
            initialSpacing={0}
            endSpacing={0}
            minHeight={3}
            frontColor={palette.accent}
            barBorderTopLeftRadius={8}
            barBorderTopRightRadius={8}
            hideRules
            hideYAxisText
            yAxisLabelWidth={0}
            yAxisThickness={0}
            xAxisThickness={0}
            xAxisLabelsHeight={0}
            disablePress
            disableScroll
          />
        </View>
      )}
      <View className="flex-row border-t border-edge pt-1.5">
        {bars.map(({ label }) => (
          <Text key={label} variant="tiny" color="muted" align="center" allowFontScaling={false} className="flex-1">
            {label}
          </Text>
        ))}
      </View>
    </View>
  );
}
