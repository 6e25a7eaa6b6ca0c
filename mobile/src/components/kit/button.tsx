import type { ReactNode } from 'react';
import { ActivityIndicator, Pressable, type PressableProps } from 'react-native';

import type { IconName } from '@/constants/icons';
import type { ColorName } from '@/constants/palette';
import { usePalette } from '@/providers/theme';

import { Icon } from './icon';
import { Text } from './text';

const VARIANTS = {
  primary: { ground: 'bg-accent', ink: 'on-accent' },
  secondary: { ground: 'bg-grey-soft', ink: 'ink' },
  danger: { ground: 'bg-red-soft', ink: 'red' },
  plain: { ground: 'bg-transparent', ink: 'ink' },
} as const satisfies Record<string, { ground: string; ink: ColorName }>;

const DISABLED = { ground: 'bg-fill', ink: 'muted' } as const;

interface ButtonProps extends Pick<PressableProps, 'aria-label' | 'testID' | 'focusable'> {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  /** 48 high instead of 56, for actions that are not the screen's main one. */
  compact?: boolean;
  busy?: boolean;
  disabled?: boolean;
  className?: string;
}

export function Button(props: ButtonProps): ReactNode {
  const {
    label,
    onPress,
    variant = 'primary',
    icon,
    compact,
    busy = false,
    disabled = false,
    className = '',
    ...rest
  } = props;
  const palette = usePalette();
  const { ground, ink } = disabled ? DISABLED : VARIANTS[variant];
  return (
    <Pressable
      role="button"
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      className={`flex-row items-center justify-center gap-2 rounded-2xl px-4 py-2 active:opacity-70 ${ground} ${compact ? 'min-h-12' : 'min-h-14'} ${className}`}
      {...rest}
    >
      {busy ? <ActivityIndicator aria-hidden color={palette[ink]} /> : icon && <Icon name={icon} color={ink} />}
      <Text variant={compact ? 'value' : 'strong'} color={ink} align="center" className="shrink">
        {label}
      </Text>
    </Pressable>
  );
}
