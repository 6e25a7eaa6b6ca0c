import { useIsFocused } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { Platform, View } from 'react-native';

function WebScene({ children }: { children: ReactNode }): ReactNode {
  return <View className={useIsFocused() ? 'flex-1' : 'invisible flex-1'}>{children}</View>;
}

/** A browser keeps a tab that is not shown in the page, where the keyboard could still reach its controls. */
export function tabScene({ children }: { children: ReactElement }): ReactElement {
  return Platform.OS === 'web' ? <WebScene>{children}</WebScene> : children;
}
