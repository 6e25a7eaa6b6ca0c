import type { ReactNode } from 'react';
import { Pressable, ScrollView, View } from 'react-native';

import { GUTTER } from '@/constants/layout';

import { Text } from './text';

export interface Choice<T> {
  value: T;
  label: string;
}

interface ChoicesProps<T> {
  /** Names the group for a screen reader. */
  label: string;
  options: readonly Choice<T>[];
  value: T;
  onChange: (value: T) => void;
}

export function Segments<T>({ label, options, value, onChange }: ChoicesProps<T>): ReactNode {
  return (
    <View role="radiogroup" aria-label={label} className="flex-row rounded-xl bg-line">
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Pressable
            key={option.label}
            role="radio"
            aria-checked={chosen}
            onPress={() => onChange(option.value)}
            className="min-h-12 flex-auto p-1 active:opacity-70"
          >
            <View className={`grow justify-center rounded-lg px-2 ${chosen ? 'bg-thumb' : 'bg-transparent'}`}>
              <Text variant="label" align="center" color={chosen ? 'ink' : 'muted'} maxFontSizeMultiplier={1.4}>
                {option.label}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}

/** Scrolls sideways, out through the gutter of the column that it stands in. */
export function FilterPills<T>({ label, options, value, onChange }: ChoicesProps<T>): ReactNode {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={{ marginHorizontal: -GUTTER, flexGrow: 0 }}
    >
      <View role="radiogroup" aria-label={label} className="flex-row gap-2 px-5">
        {options.map((option) => {
          const chosen = option.value === value;
          return (
            <Pressable
              key={option.label}
              role="radio"
              aria-checked={chosen}
              onPress={() => onChange(option.value)}
              className="min-h-12 justify-center active:opacity-70"
            >
              <View
                className={`rounded-full border px-4 py-2 ${chosen ? 'border-accent bg-accent' : 'border-line bg-card'}`}
              >
                <Text variant="label" color={chosen ? 'on-accent' : 'ink'}>
                  {option.label}
                </Text>
              </View>
            </Pressable>
          );
        })}
      </View>
    </ScrollView>
  );
}
