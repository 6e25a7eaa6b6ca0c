import { cleanScannedCode, ticketCodeField } from '@dock-scheduling/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { Keyboard, type TextInput } from 'react-native';
import { z } from 'zod';

import { Button } from '@/components/kit/button';
import { TextBox } from '@/components/kit/field';
import type { TicketReader } from '@/hooks/camera/use-ticket-reader';
import { t } from '@/lib/text';

const resolver = zodResolver(z.object({ code: z.string().overwrite(cleanScannedCode).pipe(ticketCodeField) }));

/** Holds the focus for a hardware scanner, and brings up the keyboard only when it is touched. */
export function CodeForm({ reader: { read, searching } }: { reader: TicketReader }): ReactNode {
  const { control, handleSubmit, reset } = useForm({ resolver, defaultValues: { code: '' } });
  const { field, fieldState } = useController({ control, name: 'code' });
  const input = useRef<TextInput>(null);
  const inView = useIsFocused();
  const [byHand, setByHand] = useState(false);
  // A code that was not found stays, selected, so that the next scan replaces it.
  const [selected, setSelected] = useState(false);

  useEffect(() => {
    if (!inView) return;
    reset();
    input.current?.focus();
    return () => Keyboard.dismiss();
  }, [inView, reset]);

  const submit = handleSubmit(async ({ code }) => setSelected(!(await read(code))));

  return (
    <>
      <TextBox
        ref={input}
        onPage
        icon="scan"
        label={t('scanner.code')}
        value={field.value}
        error={fieldState.error?.message}
        onChangeText={(text) => {
          setSelected(false);
          field.onChange(text);
        }}
        onTouchStart={() => setByHand(true)}
        showSoftInputOnFocus={byHand}
        selection={selected && !byHand ? { start: 0, end: field.value.length } : undefined}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="search"
        blurOnSubmit={false}
        onSubmitEditing={() => submit()}
      />
      <Button label={t('scanner.find')} busy={searching} onPress={submit} />
    </>
  );
}
