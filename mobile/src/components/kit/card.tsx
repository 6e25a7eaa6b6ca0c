import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import type { IconName } from '@/constants/icons';
import { CARD_SHADOW } from '@/constants/layout';
import type { Tone } from '@/constants/palette';

import { IconTile } from './icon';
import { Text } from './text';

export function Caption({ children }: { children: string }): ReactNode {
  return (
    <Text role="heading" variant="caption" color="muted">
      {children}
    </Text>
  );
}

interface CardProps {
  caption?: string;
  children: ReactNode;
  testID?: string;
}

export function Card({ caption, children, testID }: CardProps): ReactNode {
  return (
    <View testID={testID} style={CARD_SHADOW} className="gap-3.5 rounded-2xl bg-card p-5">
      {caption !== undefined && <Caption>{caption}</Caption>}
      {children}
    </View>
  );
}

/** A label and its value. The value wraps when it is long. */
export function FactRow({ label, value }: { label: string; value: string }): ReactNode {
  return (
    <View accessible className="flex-row items-baseline gap-4">
      <Text variant="small" color="muted" className="max-w-[50%]">
        {label}
      </Text>
      <Text variant="value" align="end" selectable className="min-w-0 flex-1">
        {value}
      </Text>
    </View>
  );
}

interface ListCardProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  subtitle?: string;
  /** Beside the title, or under it when both do not fit. */
  pill?: ReactNode;
  /** A dot, switch or chevron at the end of the first row. */
  end?: ReactNode;
  /** The footer. */
  children?: ReactNode;
  onPress?: () => void;
  testID?: string;
}

export function ListCard({
  icon,
  tone,
  title,
  subtitle,
  pill,
  end,
  children,
  onPress,
  testID,
}: ListCardProps): ReactNode {
  const content = (
    <>
      <View className="flex-row items-center gap-3">
        <IconTile icon={icon} tone={tone} />
        <View className="flex-1">
          <View className="flex-row flex-wrap items-center justify-between gap-x-2">
            <Text variant="strong" className="min-w-0 shrink">
              {title}
            </Text>
            {pill}
          </View>
          {subtitle !== undefined && (
            <Text variant="small" color="muted">
              {subtitle}
            </Text>
          )}
        </View>
        {end}
      </View>
      {children}
    </>
  );
  const shape = 'gap-3 rounded-2xl bg-card p-4';
  return onPress ? (
    <Pressable
      role="button"
      testID={testID}
      onPress={() => onPress()}
      style={CARD_SHADOW}
      className={`${shape} active:opacity-70`}
    >
      {content}
    </Pressable>
  ) : (
    <View testID={testID} style={CARD_SHADOW} className={shape}>
      {content}
    </View>
  );
}
