import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { G, Path, Rect } from 'react-native-svg';

import { Text } from '@/components/kit/text';
import { COLUMN, SHORT_WINDOW } from '@/constants/layout';
import { MARK } from '@/constants/mark';
import { PALETTES } from '@/constants/palette';
import { t } from '@/lib/text';

const { accent, card, fill, night } = PALETTES.dark;

const FULL_HEIGHT = 320;

const DOOR_PITCH = 124;
const DOORS = [-6, -5, -4, -3, -2, -1, 0, 1, 2, 3, 4, 5, 6];

function ShutDoor(): ReactNode {
  return (
    <>
      <Rect x={-48} y={20} width={96} height={150} rx={14} fill={card} stroke={fill} strokeWidth={2} />
      <Path d="M-48 44h96M-48 66h96M-48 88h96M-48 110h96M-48 132h96" stroke={fill} strokeWidth={2} />
    </>
  );
}

/** The one open door, lit, with a truck in it. */
function OpenDoor(): ReactNode {
  return (
    <>
      <Rect x={-48} y={20} width={96} height={150} rx={14} fill={accent} />
      <Path d="M-48 34h96M-48 44h96" stroke={night} strokeWidth={2} />
      <Rect x={-33} y={54} width={66} height={60} rx={4} fill={night} />
      <Rect x={-27} y={74} width={54} height={54} rx={10} fill={night} stroke={accent} strokeWidth={3} />
      <Rect x={-19} y={82} width={38} height={16} rx={3} fill={accent} />
      <Path d="M-18 115h3M15 115h3M-7 108h14M-7 115h14" stroke={accent} strokeWidth={3.5} strokeLinecap="round" />
      <Path d="M-18 127v8M18 127v8" stroke={night} strokeWidth={11} strokeLinecap="round" />
    </>
  );
}

export function SignInHero(): ReactNode {
  const { top } = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const tall = height >= SHORT_WINDOW;
  return (
    <View
      className="justify-between bg-night"
      style={{ minHeight: tall ? FULL_HEIGHT : 0, paddingTop: top + (tall ? 40 : 20) }}
    >
      <View className={`flex-row items-center justify-center gap-3 ${tall ? '' : 'pb-14'}`} style={COLUMN}>
        <Svg aria-hidden width={48} height={48} viewBox={`0 0 ${MARK.grid} ${MARK.grid}`}>
          <Path
            d={MARK.path}
            fill="none"
            stroke={accent}
            strokeWidth={MARK.strokeWidth}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </Svg>
        <View className="shrink">
          <Text variant="title" color="on-night">
            {t('common.appName')}
          </Text>
          <Text variant="small" color="accent">
            {t('signIn.tagline')}
          </Text>
        </View>
      </View>
      {tall && (
        <Svg aria-hidden width={width} height={172}>
          {DOORS.map((place) => (
            <G key={place} transform={`translate(${width / 2 + place * DOOR_PITCH} 0)`}>
              {place === 0 ? <OpenDoor /> : <ShutDoor />}
            </G>
          ))}
        </Svg>
      )}
    </View>
  );
}
