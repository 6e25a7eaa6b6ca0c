import { noteBodyField } from '@dock-scheduling/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { z } from 'zod';

import { Button } from '@/components/kit/button';
import { Card } from '@/components/kit/card';
import { Field } from '@/components/kit/field';
import { LeaveGuard } from '@/components/kit/leave-guard';
import { useRecorder } from '@/hooks/schedules/use-recorder';
import { t } from '@/lib/text';

const resolver = zodResolver(z.object({ body: noteBodyField }));

export function NoteForm({ scheduleId }: { scheduleId: string }): ReactNode {
  const { recordNote } = useRecorder();
  const { control, handleSubmit, reset, setError, formState } = useForm({ resolver, defaultValues: { body: '' } });

  const add = handleSubmit(async ({ body }) => {
    try {
      await recordNote(scheduleId, body);
      reset();
      Keyboard.dismiss();
    } catch {
      setError('body', { message: t('errors.notSaved') });
    }
  });

  return (
    <Card>
      <Field control={control} name="body" multiline label={t('notes.label')} placeholder={t('notes.placeholder')} />
      <Button
        compact
        variant="secondary"
        icon="add"
        label={t('notes.add')}
        disabled={!formState.isDirty}
        busy={formState.isSubmitting}
        onPress={add}
      />
      <LeaveGuard unsaved={formState.isDirty} />
    </Card>
  );
}
