import { vars } from 'nativewind';
import { createContext, use, useEffect, type ReactNode } from 'react';
import { Appearance, Platform, useColorScheme, View } from 'react-native';

import { PALETTES, type Palette, type Scheme } from '@/constants/palette';
import { useAppearance } from '@/stores/appearance';

const SchemeContext = createContext<Scheme>('light');

const VARIABLES = { light: vars(PALETTES.light), dark: vars(PALETTES.dark) };

export function ThemeRoot({ children }: { children: ReactNode }): ReactNode {
  const choice = useAppearance((state) => state.theme);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = choice === 'system' ? systemScheme : choice;

  // The keyboard and the date pickers are drawn by the system, which has to be told.
  useEffect(() => {
    if (Platform.OS !== 'web') Appearance.setColorScheme(choice === 'system' ? 'unspecified' : choice);
  }, [choice]);
  useEffect(() => {
    if (Platform.OS === 'web') document.documentElement.style.colorScheme = scheme;
  }, [scheme]);

  return (
    <SchemeContext value={scheme}>
      <View style={VARIABLES[scheme]} className="flex-1 bg-page">
        {children}
      </View>
    </SchemeContext>
  );
}

export function useScheme(): Scheme {
  return use(SchemeContext);
}

/** Colour values, for props that take no class name. */
export function usePalette(): Palette {
  return PALETTES[useScheme()];
}
