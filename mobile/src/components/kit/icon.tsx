import { SymbolView } from 'expo-symbols';
import type { ReactNode } from 'react';
import { PixelRatio, Platform, View } from 'react-native';

import { ICONS, type IconName } from '@/constants/icons';
import type { ColorName, Tone } from '@/constants/palette';
import { usePalette } from '@/providers/theme';

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decoration only: the control or text beside it carries the meaning. */
export function Icon({ name, size = 22, color = 'ink' }: IconProps): ReactNode {
  const palette = usePalette();
  const [ios, material] = ICONS[name];
  // Android draws the symbol as text, which the system's text size would grow out of its box.
  const glyphSize = Platform.OS === 'android' ? size / PixelRatio.getFontScale() : size;
  return (
    <View aria-hidden className="web:select-none">
      <SymbolView
        name={{ ios, android: material, web: material }}
        size={glyphSize}
        style={{ width: size, height: size }}
        tintColor={palette[color]}
      />
    </View>
  );
}

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
  round?: boolean;
}

export function IconTile({ icon, tone = 'grey', size = 44, round = false }: IconTileProps): ReactNode {
  const palette = usePalette();
  return (
    <View
      className="items-center justify-center"
      style={{ width: size, height: size, borderRadius: round ? size : 12, backgroundColor: palette[`${tone}-soft`] }}
    >
      <Icon name={icon} size={Math.round(size * 0.52)} color={tone} />
    </View>
  );
}
