import { useIsFocused } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { Platform, View } from 'react-native';

const UNSEEN = 'flex-1 web:invisible web:[content-visibility:hidden]';

function WebScene({ children }: { children: ReactNode }): ReactNode {
  return <View className={useIsFocused() ? 'flex-1' : UNSEEN}>{children}</View>;
}

/** A browser keeps a screen that is not shown in the page. It keeps its size, but is out of the keyboard's reach. */
export function scene({ children }: { children: ReactElement }): ReactElement {
  return Platform.OS === 'web' ? <WebScene>{children}</WebScene> : children;
}
