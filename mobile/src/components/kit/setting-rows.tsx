import type { ReactNode } from 'react';
import { Platform, Switch, View } from 'react-native';

import type { IconName } from '@/constants/icons';
import type { Tone } from '@/constants/palette';
import { usePalette } from '@/providers/theme';

import { Caption, ListCard } from './card';
import { Icon } from './icon';

/** A caption over a run of cards or rows. */
export function Section({ caption, children }: { caption: string; children: ReactNode }): ReactNode {
  return (
    <View className="gap-2.5 pt-3">
      <Caption>{caption}</Caption>
      {children}
    </View>
  );
}

interface RowProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  subtitle?: string;
  testID?: string;
}

export function LinkRow(props: RowProps & { onPress: () => void }): ReactNode {
  return <ListCard {...props} end={<Icon name="chevronEnd" size={20} color="muted" />} />;
}

export function SwitchRow({
  value,
  onChange,
  ...row
}: RowProps & { value: boolean; onChange: (value: boolean) => void }): ReactNode {
  const palette = usePalette();
  // Except on iOS the thumb is larger than its track, so it has to stand out from the card.
  const onColor = Platform.OS === 'ios' ? palette['on-accent'] : palette.ink;
  const thumbColor = value ? onColor : palette['on-night'];
  return (
    <ListCard
      {...row}
      end={
        <Switch
          aria-label={row.title}
          value={value}
          onValueChange={onChange}
          hitSlop={12}
          trackColor={{ false: palette.edge, true: palette.accent }}
          thumbColor={thumbColor}
          {...(Platform.OS === 'web' && { activeThumbColor: thumbColor, style: { height: 28, width: 52 } })}
        />
      }
    />
  );
}
