import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Icon } from '@/components/kit/icon';
import { Text } from '@/components/kit/text';
import { COLUMN, FLOATING_SHADOW } from '@/constants/layout';
import { useBottomSpace } from '@/hooks/use-bottom-space';
import { t } from '@/lib/text';

export function ScanButton(): ReactNode {
  const navigation = useNavigation();
  const bottom = useBottomSpace() - 8;
  return (
    <View pointerEvents="box-none" className="absolute items-end" style={[COLUMN, { bottom }]}>
      <Pressable
        role="button"
        aria-label={t('scanner.title')}
        onPress={() => navigation.navigate('Scanner')}
        style={FLOATING_SHADOW}
        className="h-14 flex-row items-center gap-2 rounded-full bg-accent pe-6 ps-5 active:opacity-80"
      >
        <Icon name="scan" size={26} color="on-accent" />
        <Text variant="strong" color="on-accent" maxFontSizeMultiplier={1.4}>
          {t('scanner.button')}
        </Text>
      </Pressable>
    </View>
  );
}
