import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { Button } from '@/components/kit/button';
import { Field } from '@/components/kit/field';
import { Sheet } from '@/components/kit/sheet';
import { useServerAddress } from '@/hooks/session/use-server-address';
import { serverAddressField } from '@/lib/session/server-address';
import { t } from '@/lib/text';

const resolver = zodResolver(z.object({ address: serverAddressField }));

export function ServerSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { address, save } = useServerAddress();
  const { control, handleSubmit, setError, formState } = useForm({ resolver, defaultValues: { address } });

  const submit = handleSubmit(async (form) => {
    const result = await save(form.address);
    if (result === 'ok') onClose();
    else setError('address', { message: t(result === 'invalid' ? 'errors.invalid_input' : 'errors.notSaved') });
  });

  return (
    <Sheet title={t('server.title')} unsaved={formState.isDirty} onClose={onClose}>
      <Field
        control={control}
        name="address"
        icon="server"
        label={t('server.label')}
        placeholder={t('server.placeholder')}
        hint={t('server.hint')}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        onSubmitEditing={() => submit()}
      />
      <Button label={t('common.save')} busy={formState.isSubmitting} onPress={submit} />
    </Sheet>
  );
}
