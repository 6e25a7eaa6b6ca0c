import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Icon } from '@/components/kit/icon';
import { Text } from '@/components/kit/text';
import { t } from '@/lib/text';

interface FilterButtonProps {
  /** What is filtered, for a screen reader. */
  name: string;
  value: string;
  active: boolean;
  onPress: () => void;
}

/** A pill that shows a filter's value and opens its sheet. */
export function FilterButton({ name, value, active, onPress }: FilterButtonProps): ReactNode {
  const ink = active ? 'on-accent' : 'ink';
  return (
    <Pressable
      role="button"
      aria-label={t('filters.named', { name, value })}
      onPress={() => onPress()}
      className="min-h-12 max-w-full justify-center self-start active:opacity-70"
    >
      <View
        className={`flex-row items-center gap-1 rounded-full border py-2 pe-2.5 ps-4 ${active ? 'border-accent bg-accent' : 'border-line bg-card'}`}
      >
        <Text variant="label" color={ink} className="shrink">
          {value}
        </Text>
        <Icon name="chevronDown" size={18} color={ink} />
      </View>
    </Pressable>
  );
}
