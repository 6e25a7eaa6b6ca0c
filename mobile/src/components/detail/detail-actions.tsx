import { may, nextStep } from '@dock-scheduling/domain';
import type { ReactNode } from 'react';

import { ActionBar } from '@/components/kit/screen';
import { useUser } from '@/hooks/session/use-user';
import type { ScheduleRow } from '@/lib/sync/types';

import { StepAction } from './step-action';

/** The foot of Schedule Detail: what this user may do next. */
export function DetailActions({ row: { schedule } }: { row: ScheduleRow }): ReactNode {
  const { role } = useUser();
  if (!may(role, 'receive') || nextStep(schedule.status) === null) return null;
  return (
    <ActionBar>
      <StepAction schedule={schedule} />
    </ActionBar>
  );
}
