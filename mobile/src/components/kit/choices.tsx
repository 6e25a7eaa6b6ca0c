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

interface RadioGroupProps<T> extends ChoicesProps<T> {
  className: string;
  optionClassName: string;
  renderOption: (label: string, chosen: boolean) => ReactNode;
}

function RadioGroup<T>(props: RadioGroupProps<T>): ReactNode {
  const { label, options, value, onChange, className, optionClassName, renderOption } = props;
  return (
    <View role="radiogroup" aria-label={label} className={`flex-row ${className}`}>
      {options.map((option) => (
        <Pressable
          key={option.label}
          role="radio"
          aria-checked={option.value === value}
          onPress={() => onChange(option.value)}
          className={`min-h-12 active:opacity-70 ${optionClassName}`}
        >
          {renderOption(option.label, option.value === value)}
        </Pressable>
      ))}
    </View>
  );
}

function renderSegment(label: string, chosen: boolean): ReactNode {
  return (
    <View className={`grow justify-center rounded-lg px-2 ${chosen ? 'bg-thumb' : 'bg-transparent'}`}>
      <Text variant="label" align="center" color={chosen ? 'ink' : 'muted'} maxFontSizeMultiplier={1.4}>
        {label}
      </Text>
    </View>
  );
}

export function Segments<T>(props: ChoicesProps<T>): ReactNode {
  return (
    <RadioGroup
      {...props}
      className="rounded-xl bg-line"
      optionClassName="flex-auto p-1"
      renderOption={renderSegment}
    />
  );
}

function renderPill(label: string, chosen: boolean): ReactNode {
  return (
    <View className={`rounded-full border px-4 py-2 ${chosen ? 'border-accent bg-accent' : 'border-line bg-card'}`}>
      <Text variant="label" color={chosen ? 'on-accent' : 'ink'}>
        {label}
      </Text>
    </View>
  );
}

/** Scrolls sideways, out through the gutter of the column that it stands in. */
export function FilterPills<T>(props: ChoicesProps<T>): ReactNode {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={{ marginHorizontal: -GUTTER, flexGrow: 0 }}
    >
      <RadioGroup {...props} className="gap-2 px-5" optionClassName="justify-center" renderOption={renderPill} />
    </ScrollView>
  );
}
