import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import type { IconName } from '@/constants/icons';
import { CARD_SHADOW } from '@/constants/layout';

import { Icon } from './icon';
import { Text } from './text';

interface IconButtonProps {
  icon: IconName;
  /** What a screen reader says. */
  label: string;
  onPress: () => void;
  /** Without the round card behind it. */
  bare?: boolean;
  badge?: number;
  testID?: string;
}

const LARGEST_BADGE = 99;

export function IconButton({ icon, label, onPress, bare = false, badge = 0, testID }: IconButtonProps): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={label}
      testID={testID}
      onPress={() => onPress()}
      style={bare ? undefined : CARD_SHADOW}
      className={`h-12 w-12 items-center justify-center rounded-full active:opacity-60 ${bare ? '' : 'bg-card'}`}
    >
      <Icon name={icon} color={bare ? 'muted' : 'ink'} />
      {badge > 0 && (
        <View className="absolute -top-0.5 end-0 min-w-5 items-center rounded-full bg-red px-1 py-0.5">
          <Text variant="tiny" color="card" maxFontSizeMultiplier={1.2}>
            {badge > LARGEST_BADGE ? `${LARGEST_BADGE}+` : badge}
          </Text>
        </View>
      )}
    </Pressable>
  );
}
