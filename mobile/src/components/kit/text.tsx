import type { ReactNode } from 'react';
import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { FONTS } from '@/constants/fonts';
import type { ColorName } from '@/constants/palette';
import { usePalette } from '@/providers/theme';

const VARIANTS = StyleSheet.create({
  display: { fontFamily: FONTS.bold, fontSize: 40, lineHeight: 48 },
  headline: { fontFamily: FONTS.bold, fontSize: 24, lineHeight: 30, letterSpacing: -0.5 },
  title: { fontFamily: FONTS.bold, fontSize: 20, lineHeight: 26, letterSpacing: -0.3 },
  heading: { fontFamily: FONTS.bold, fontSize: 18, lineHeight: 24, letterSpacing: -0.2 },
  strong: { fontFamily: FONTS.bold, fontSize: 16, lineHeight: 22, letterSpacing: -0.1 },
  value: { fontFamily: FONTS.semibold, fontSize: 16, lineHeight: 22, letterSpacing: -0.1 },
  body: { fontFamily: FONTS.regular, fontSize: 16, lineHeight: 23 },
  label: { fontFamily: FONTS.semibold, fontSize: 14, lineHeight: 20 },
  small: { fontFamily: FONTS.regular, fontSize: 14, lineHeight: 20 },
  tiny: { fontFamily: FONTS.semibold, fontSize: 12, lineHeight: 16 },
  caption: { fontFamily: FONTS.semibold, fontSize: 12, lineHeight: 16, letterSpacing: 0.7, textTransform: 'uppercase' },
});

export type TextVariant = keyof typeof VARIANTS;

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'center' | 'end';
}

// React Native mirrors `right` in a right-to-left language.
const ALIGNMENTS = StyleSheet.create({ center: { textAlign: 'center' }, end: { textAlign: 'right' } });

export function Text({ variant = 'body', color = 'ink', align, style, ...rest }: TextProps): ReactNode {
  const palette = usePalette();
  return (
    <NativeText
      maxFontSizeMultiplier={variant === 'display' ? 1.3 : 2}
      style={[VARIANTS[variant], { color: palette[color] }, align && ALIGNMENTS[align], style]}
      {...rest}
    />
  );
}
