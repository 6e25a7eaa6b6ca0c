import { PortalHost, PortalProvider } from '@gorhom/portal';
import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { useSheets } from '@/stores/sheets';

export const SHEET_HOST = 'sheets';

/** Draws sheets above the screens, and puts the screens out of reach of screen readers and keyboards meanwhile. */
export function SheetHost({ children }: { children: ReactNode }): ReactNode {
  const covered = useSheets((state) => state.openCount > 0);
  const settling = useSheets((state) => state.settling);
  return (
    <PortalProvider shouldAddRootHost={false}>
      <View
        collapsable={false}
        aria-hidden={covered}
        {...(Platform.OS === 'web' && { inert: covered })}
        className="flex-1"
      >
        {children}
      </View>
      <PortalHost name={SHEET_HOST} />
      {/* Takes the second half of a double tap, which would land on whatever has just appeared. */}
      {settling && <View testID="tap-shield" collapsable={false} style={StyleSheet.absoluteFill} />}
    </PortalProvider>
  );
}
