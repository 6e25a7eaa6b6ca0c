import { rejectReasonField } from '@dock-scheduling/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { Field } from '@/components/kit/field';
import { t } from '@/lib/text';

import { DecisionSheet, type SeenProps } from './decision-sheet';

const resolver = zodResolver(z.object({ reason: rejectReasonField }));

export function RejectSheet(props: SeenProps): ReactNode {
  const { control, handleSubmit, formState } = useForm({ resolver, defaultValues: { reason: '' } });
  return (
    <DecisionSheet
      {...props}
      danger
      title={t('decisions.rejectTitle')}
      action={t('decisions.reject')}
      unsaved={formState.isDirty}
      onSubmit={(send) => handleSubmit(({ reason }) => send({ action: 'reject', reason }))()}
    >
      <Field control={control} name="reason" multiline label={t('decisions.reason')} />
    </DecisionSheet>
  );
}
