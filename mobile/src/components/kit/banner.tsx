import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import type { IconName } from '@/constants/icons';
import type { Tone } from '@/constants/palette';
import { usePalette } from '@/providers/theme';

import { Icon } from './icon';
import { Text } from './text';

interface BannerProps {
  message: string;
  icon?: IconName;
  tone?: Tone;
  onPress?: () => void;
  testID?: string;
}

/** A message that stays until its cause is gone. */
export function Banner({ message, icon = 'info', tone = 'grey', onPress, testID }: BannerProps): ReactNode {
  const palette = usePalette();
  const ground = { backgroundColor: palette[`${tone}-soft`] };
  const shape = 'flex-row items-center gap-2.5 rounded-xl px-3.5 py-2.5';
  const content = (
    <>
      <Icon name={icon} size={20} color={tone} />
      <Text variant="label" color={tone} className="flex-1">
        {message}
      </Text>
    </>
  );
  return onPress ? (
    <Pressable
      role="button"
      testID={testID}
      onPress={() => onPress()}
      style={ground}
      className={`${shape} min-h-12 active:opacity-70`}
    >
      {content}
      <Icon name="chevronEnd" size={20} color={tone} />
    </Pressable>
  ) : (
    <View accessible role="alert" testID={testID} style={ground} className={shape}>
      {content}
    </View>
  );
}
