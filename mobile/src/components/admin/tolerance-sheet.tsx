import { toleranceField, type Location } from '@dock-scheduling/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { Button } from '@/components/kit/button';
import { Field } from '@/components/kit/field';
import { Sheet } from '@/components/kit/sheet';
import { useSiteWrite } from '@/hooks/admin/use-site-write';
import { t } from '@/lib/text';

import { ConnectionNote } from './connection-note';

// Number() alone would read a blank as 0, and 1.000 as 1.
const typedMinutes = z.string().transform((text) => (/^-?\d+$/.test(text.trim()) ? Number(text) : NaN));
const resolver = zodResolver(z.object({ waitToleranceMin: typedMinutes.pipe(toleranceField) }));

export function ToleranceSheet({ location, onClose }: { location: Location; onClose: () => void }): ReactNode {
  const { control, handleSubmit, setError, formState } = useForm({
    resolver,
    defaultValues: { waitToleranceMin: String(location.waitToleranceMin) },
  });
  const { save, saving } = useSiteWrite({
    onSaved: onClose,
    onFailure: (message) => setError('waitToleranceMin', { message }),
  });
  const submit = handleSubmit((body) => save({ method: 'PATCH', path: `/locations/${location.id}/tolerance`, body }));

  return (
    <Sheet title={t('admin.tolerance')} unsaved={formState.isDirty} onClose={onClose}>
      <ConnectionNote />
      <Field
        control={control}
        name="waitToleranceMin"
        icon="clock"
        label={t('admin.toleranceLabel')}
        hint={t('admin.toleranceHint')}
        inputMode="numeric"
      />
      <Button label={t('common.save')} busy={saving} onPress={submit} />
    </Sheet>
  );
}
