import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { COLUMN } from '@/constants/layout';
import { t } from '@/lib/text';

import { IconButton } from './icon-button';
import { Text } from './text';

interface HeaderProps {
  title: string;
  subtitle?: string;
  /** A control at the end of the row. */
  end?: ReactNode;
}

/** For a screen that was opened from another. */
export function BackHeader({ title, subtitle, end }: HeaderProps): ReactNode {
  const navigation = useNavigation();
  return (
    <View className="flex-row items-center gap-3 py-2" style={COLUMN}>
      <IconButton icon="back" label={t('common.back')} onPress={() => navigation.goBack()} />
      <View className="flex-1">
        <Text role="heading" variant="heading" align="center" numberOfLines={1} maxFontSizeMultiplier={1.4}>
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="small" color="muted" align="center" numberOfLines={1} maxFontSizeMultiplier={1.4}>
            {subtitle}
          </Text>
        )}
      </View>
      <View className="min-w-12 items-end">{end}</View>
    </View>
  );
}

/** For one of the main tabs. */
export function TitleHeader({ title, end }: Omit<HeaderProps, 'subtitle'>): ReactNode {
  return (
    <View className="min-h-16 flex-row items-center justify-between gap-3 py-2" style={COLUMN}>
      <Text role="heading" variant="headline" maxFontSizeMultiplier={1.4}>
        {title}
      </Text>
      {end}
    </View>
  );
}
