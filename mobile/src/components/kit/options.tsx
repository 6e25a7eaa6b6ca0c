import { Children, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import type { IconName } from '@/constants/icons';

import { Caption } from './card';
import { Icon } from './icon';
import { Text } from './text';

/** The grey group of rows in a sheet. */
export function OptionGroup({ caption, children }: { caption?: string; children: ReactNode }): ReactNode {
  return (
    <View className="gap-2">
      {caption !== undefined && <Caption>{caption}</Caption>}
      <View className="overflow-hidden rounded-xl bg-fill">
        {Children.toArray(children).map((row, index) => (
          <View key={index} className={index > 0 ? 'border-t border-card' : ''}>
            {row}
          </View>
        ))}
      </View>
    </View>
  );
}

interface OptionRowProps {
  label: string;
  detail?: string;
  icon?: IconName;
  /** Given, the row is one of a set of choices. Left out, it is an action. */
  chosen?: boolean;
  disabled?: boolean;
  onPress: () => void;
  testID?: string;
}

export function OptionRow({
  label,
  detail,
  icon,
  chosen,
  disabled = false,
  onPress,
  testID,
}: OptionRowProps): ReactNode {
  return (
    <Pressable
      role={chosen === undefined ? 'button' : 'radio'}
      aria-checked={chosen}
      disabled={disabled}
      testID={testID}
      onPress={() => onPress()}
      className="min-h-14 flex-row items-center gap-3 px-4 py-2 active:bg-grey-soft"
    >
      {icon && <Icon name={icon} color={disabled ? 'edge' : 'ink'} />}
      <View className="flex-1">
        <Text variant={disabled ? 'body' : 'value'} color={disabled ? 'muted' : 'ink'}>
          {label}
        </Text>
        {detail !== undefined && (
          <Text variant="small" color="muted">
            {detail}
          </Text>
        )}
      </View>
      {disabled && <Icon name="lock" size={18} color="muted" />}
      {chosen && (
        <View className="h-7 w-7 items-center justify-center rounded-full bg-accent">
          <Icon name="check" size={18} color="on-accent" />
        </View>
      )}
    </Pressable>
  );
}
