import { BottomSheetTextInput, useBottomSheetInternal } from '@gorhom/bottom-sheet';
import { useState, type ComponentType, type ReactNode, type Ref } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { Platform, StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { FONTS } from '@/constants/fonts';
import type { IconName } from '@/constants/icons';
import { t } from '@/lib/text';
import { usePalette } from '@/providers/theme';

import { Icon } from './icon';
import { IconButton } from './icon-button';
import { Text } from './text';

interface FieldFrameProps {
  label?: string;
  error?: string;
  hint?: string;
  children: ReactNode;
}

/** The label above a control, and its error or hint below. */
export function FieldFrame({ label, error, hint, children }: FieldFrameProps): ReactNode {
  const note = error ?? hint;
  return (
    <View className="gap-1.5">
      {label !== undefined && <Text variant="label">{label}</Text>}
      {children}
      {note !== undefined && (
        <Text role={error ? 'alert' : undefined} variant="small" color={error ? 'red' : 'muted'}>
          {note}
        </Text>
      )}
    </View>
  );
}

type InputProps = TextInputProps & { ref?: Ref<TextInput> };

interface TextBoxProps extends InputProps {
  label: string;
  /** Keeps the label for screen readers only. */
  hideLabel?: boolean;
  icon?: IconName;
  error?: string;
  hint?: string;
  /** For a box that stands on the page, where the grey fill would not show. */
  onPage?: boolean;
  end?: ReactNode;
}

// A sheet has to know of its input to stay above the keyboard. Its own input throws on the web.
const SheetInput = (Platform.OS === 'web' ? TextInput : BottomSheetTextInput) as ComponentType<InputProps>;

export function TextBox(props: TextBoxProps): ReactNode {
  const { label, hideLabel, icon, error, hint, onPage, end, secureTextEntry, onFocus, onBlur, ...input } = props;
  const palette = usePalette();
  const Input = useBottomSheetInternal(true) ? SheetInput : TextInput;
  const [focused, setFocused] = useState(false);
  const [revealed, setRevealed] = useState(false);
  const restingBorder = onPage ? 'border-line' : 'border-transparent';
  const border = error ? 'border-red' : focused ? 'border-ink' : restingBorder;

  return (
    <FieldFrame label={hideLabel ? undefined : label} error={error} hint={hint}>
      <View
        className={`min-h-14 flex-row items-center rounded-2xl border-[1.5px] pe-1 ps-4 ${border} ${onPage ? 'bg-card' : 'bg-fill'}`}
      >
        {icon && (
          <View className="me-3">
            <Icon name={icon} size={20} color="muted" />
          </View>
        )}
        <Input
          aria-label={label}
          placeholderTextColor={palette.muted}
          maxFontSizeMultiplier={2}
          secureTextEntry={secureTextEntry && !revealed}
          style={[styles.input, input.multiline && styles.multiline, { color: palette.ink }]}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          {...input}
        />
        {secureTextEntry && (
          <IconButton
            bare
            icon={revealed ? 'hide' : 'show'}
            label={t(revealed ? 'common.hidePassword' : 'common.showPassword')}
            onPress={() => setRevealed(!revealed)}
          />
        )}
        {end}
      </View>
    </FieldFrame>
  );
}

interface FieldProps<Values extends FieldValues, Output> extends Omit<TextBoxProps, 'value' | 'error' | 'ref'> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

/** A text box bound to a form. */
export function Field<Values extends FieldValues, Output>({
  control,
  name,
  ...box
}: FieldProps<Values, Output>): ReactNode {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <TextBox
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
      {...box}
    />
  );
}

const styles = StyleSheet.create({
  // The frame's border shows the focus, so the browser's outline is not needed.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 52,
    paddingEnd: 12,
    fontFamily: FONTS.regular,
    fontSize: 16,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 96, paddingVertical: 14, textAlignVertical: 'top' },
});
