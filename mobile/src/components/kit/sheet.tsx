import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { Portal } from '@gorhom/portal';
import { useLayoutEffect, useRef, useState, type ReactNode } from 'react';
import { Keyboard, Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { Easing, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { COLUMN, CONTENT_WIDTH, GUTTER } from '@/constants/layout';
import { useBackKey } from '@/hooks/use-back-key';
import { t } from '@/lib/text';
import { usePalette } from '@/providers/theme';
import { trackSheet } from '@/stores/sheets';

import { Button } from './button';
import { IconButton } from './icon-button';
import { SHEET_HOST } from './sheet-host';
import { Text } from './text';

const MOTION = { duration: 220, easing: Easing.out(Easing.cubic) };

interface SheetProps {
  title: string;
  onClose: () => void;
  /** Something has been typed, so closing asks first. */
  unsaved?: boolean;
  children: ReactNode;
  testID?: string;
}

/** A sheet is open for as long as it is mounted: `{open && <Sheet … />}`. */
export function Sheet(props: SheetProps): ReactNode {
  useLayoutEffect(() => {
    Keyboard.dismiss();
    return trackSheet();
  }, []);
  return (
    <Portal hostName={SHEET_HOST}>
      <SheetSurface {...props} />
    </Portal>
  );
}

function SheetSurface({ title, onClose, unsaved = false, children, testID }: SheetProps): ReactNode {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const sideMargin = Math.max(0, (useWindowDimensions().width - CONTENT_WIDTH) / 2);
  const sheet = useRef<BottomSheet>(null);
  const [asking, setAsking] = useState(false);
  const position = useSharedValue(-1);
  const dimming = useAnimatedStyle(() => ({ opacity: Math.min(1, position.get() + 1) }));

  function requestClose(): void {
    Keyboard.dismiss();
    if (unsaved) setAsking(!asking);
    // A sheet that has not risen yet has nothing to animate, and would never report that it closed.
    else if (position.get() < 0) onClose();
    else sheet.current?.close();
  }
  useBackKey(requestClose);

  return (
    <View
      role="dialog"
      aria-modal
      aria-label={title}
      testID={testID}
      onAccessibilityEscape={requestClose}
      className="absolute inset-0 overflow-hidden"
    >
      <Animated.View style={[StyleSheet.absoluteFill, { backgroundColor: palette.scrim }, dimming]}>
        <Pressable aria-hidden accessible={false} tabIndex={-1} onPress={requestClose} className="flex-1" />
      </Animated.View>
      <BottomSheet
        ref={sheet}
        accessible={false}
        style={{ marginHorizontal: sideMargin }}
        accessibilityRole={null}
        accessibilityLabel={null}
        animatedIndex={position}
        animationConfigs={MOTION}
        topInset={insets.top + GUTTER}
        enablePanDownToClose={!unsaved}
        keyboardBlurBehavior="restore"
        backgroundComponent={SheetGround}
        handleComponent={SheetHandle}
        onClose={onClose}
      >
        <BottomSheetScrollView keyboardShouldPersistTaps="handled">
          <View className="gap-3" style={[COLUMN, { paddingBottom: insets.bottom + GUTTER }]}>
            <View className="-me-3 flex-row items-center gap-2">
              <Text role="heading" variant="title" className="min-w-0 flex-1 py-2">
                {asking ? t('common.discardTitle') : title}
              </Text>
              <IconButton bare icon="close" label={t('common.close')} onPress={requestClose} />
            </View>
            {asking && <DiscardChoice onKeep={() => setAsking(false)} onDiscard={onClose} />}
            <View className="gap-4" style={{ display: asking ? 'none' : 'flex' }}>
              {children}
            </View>
          </View>
        </BottomSheetScrollView>
      </BottomSheet>
    </View>
  );
}

function SheetGround(): ReactNode {
  return <View className="pointer-events-none absolute inset-0 rounded-t-[28px] bg-card" />;
}

function SheetHandle(): ReactNode {
  return (
    <View className="items-center pb-1 pt-2.5">
      <View className="h-1 w-10 rounded-full bg-edge opacity-60" />
    </View>
  );
}

export function DiscardChoice({ onKeep, onDiscard }: { onKeep: () => void; onDiscard: () => void }): ReactNode {
  return (
    <View className="gap-2">
      <Button label={t('common.keepEditing')} onPress={onKeep} />
      <Button variant="danger" label={t('common.discard')} onPress={onDiscard} />
    </View>
  );
}
