import { BAY_KINDS, newBaySchema, type Bay } from '@dock-scheduling/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';

import { Button } from '@/components/kit/button';
import { Segments } from '@/components/kit/choices';
import { Field, FieldFrame } from '@/components/kit/field';
import { Sheet } from '@/components/kit/sheet';
import { useSiteWrite } from '@/hooks/admin/use-site-write';
import { t } from '@/lib/text';

import { ConnectionNote } from './connection-note';

const resolver = zodResolver(newBaySchema);

interface BayFormSheetProps {
  locationId: string;
  /** Left out to add one. */
  bay?: Bay;
  onClose: () => void;
}

export function BayFormSheet({ locationId, bay, onClose }: BayFormSheetProps): ReactNode {
  const { control, handleSubmit, setError, formState } = useForm({
    resolver,
    defaultValues: { locationId, code: bay?.code ?? '', kind: bay?.kind ?? 'dock' },
  });
  const { field: kind } = useController({ control, name: 'kind' });
  const { save, saving } = useSiteWrite({ onSaved: onClose, onFailure: (message) => setError('code', { message }) });

  /** Sends only what was changed here, so that a colleague's other change stands. A typed name goes with either button. */
  function submit(active?: boolean): void {
    void handleSubmit((form) => {
      if (!bay) return save({ method: 'POST', path: '/bays', body: form });
      const code = form.code === bay.code ? undefined : form.code;
      if (code === undefined && active === undefined) return onClose();
      save({ method: 'PATCH', path: `/bays/${bay.id}`, body: { code, active } });
    })();
  }

  return (
    <Sheet title={bay?.code ?? t('admin.addTitle')} unsaved={formState.isDirty} onClose={onClose}>
      <ConnectionNote />
      {!bay && (
        <Segments
          label={t('admin.kind')}
          options={BAY_KINDS.map((value) => ({ value, label: t(`admin.kinds.${value}`) }))}
          value={kind.value}
          onChange={kind.onChange}
        />
      )}
      <Field control={control} name="code" icon={kind.value} label={t('admin.name')} autoCorrect={false} />
      <Button label={t('common.save')} busy={saving} onPress={() => submit()} />
      {bay && (
        <FieldFrame hint={bay.active ? t('admin.deactivateHint') : undefined}>
          <Button
            compact
            variant={bay.active ? 'danger' : 'secondary'}
            label={t(bay.active ? 'admin.deactivate' : 'admin.activate')}
            disabled={saving}
            onPress={() => submit(!bay.active)}
          />
        </FieldFrame>
      )}
    </Sheet>
  );
}
