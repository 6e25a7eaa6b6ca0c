import type { ReactElement, ReactNode } from 'react';
import { View, type RefreshControlProps } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { COLUMN } from '@/constants/layout';
import { useBottomSpace } from '@/hooks/use-bottom-space';

/** The page behind a screen, clear of the status bar. */
export function Screen({ children, testID }: { children: ReactNode; testID?: string }): ReactNode {
  const { top } = useSafeAreaInsets();
  return (
    <View testID={testID} className="flex-1 bg-page" style={{ paddingTop: top }}>
      {children}
    </View>
  );
}

/** Room for a field's error and the button below it. */
export const KEYBOARD_CLEARANCE = 104;

interface ScrollBodyProps {
  children: ReactNode;
  refreshControl?: ReactElement<RefreshControlProps>;
}

/** A scrolling column of cards that keeps the focused field above the keyboard. */
export function ScrollBody({ children, refreshControl }: ScrollBodyProps): ReactNode {
  const paddingBottom = useBottomSpace();
  return (
    <KeyboardAwareScrollView
      // Lets a hardware keyboard scroll content that has no control in it.
      tabIndex={0}
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      style={{ flex: 1 }}
      contentContainerStyle={{ flexGrow: 1 }}
    >
      <View className="grow gap-3 pt-3" style={[COLUMN, { paddingBottom }]}>
        {children}
      </View>
    </KeyboardAwareScrollView>
  );
}

/** Holds a screen's main action at its foot, where a gloved thumb does not also hit Android's buttons. */
export function ActionBar({ children }: { children: ReactNode }): ReactNode {
  const { bottom } = useSafeAreaInsets();
  return (
    <View className="border-t border-line bg-card pt-3" style={{ paddingBottom: Math.max(bottom + 12, 16) }}>
      <View className="gap-2" style={COLUMN}>
        {children}
      </View>
    </View>
  );
}
