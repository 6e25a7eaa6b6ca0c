import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';

import { SheetHost } from '@/components/kit/sheet-host';
import { t } from '@/lib/text';
import { usePalette, useScheme } from '@/providers/theme';

const DOCUMENT_TITLE = { formatter: (): string => t('common.appName') };

export function NavigationRoot({ children }: { children: ReactNode }): ReactNode {
  const dark = useScheme() === 'dark';
  const { page, card, ink, line, red } = usePalette();
  const theme: Theme = {
    dark,
    fonts: DefaultTheme.fonts,
    colors: { background: page, card, text: ink, primary: ink, border: line, notification: red },
  };
  return (
    <NavigationContainer theme={theme} documentTitle={DOCUMENT_TITLE}>
      <StatusBar style={dark ? 'light' : 'dark'} />
      <SheetHost>{children}</SheetHost>
    </NavigationContainer>
  );
}
