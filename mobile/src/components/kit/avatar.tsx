import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './text';

function initialsOf(name: string): string {
  const words = name.trim().split(/\s+/);
  const ends = words.length > 1 ? [words[0], words.at(-1)] : words;
  return ends.map((word = '') => [...word][0]?.toUpperCase() ?? '').join('');
}

export function Avatar({ name, size = 40 }: { name: string; size?: number }): ReactNode {
  return (
    <View
      aria-hidden
      className="items-center justify-center rounded-full bg-accent"
      style={{ width: size, height: size }}
    >
      <Text variant={size > 48 ? 'heading' : 'label'} color="on-accent" allowFontScaling={false}>
        {initialsOf(name)}
      </Text>
    </View>
  );
}
