import { may, nextStep } from '@dock-scheduling/domain';
import type { ReactNode } from 'react';

import { DecisionBar } from '@/components/decisions/decision-bar';
import { ActionBar } from '@/components/kit/screen';
import { useUser } from '@/hooks/session/use-user';
import type { ScheduleRow } from '@/lib/sync/types';

import { StepAction } from './step-action';

/** The foot of Schedule Detail: what this user may do next. */
export function DetailActions({ row: { schedule } }: { row: ScheduleRow }): ReactNode {
  const { role } = useUser();
  return (
    <>
      {may(role, 'decide') && <DecisionBar schedule={schedule} />}
      {may(role, 'receive') && nextStep(schedule.status) !== null && (
        <ActionBar>
          <StepAction schedule={schedule} />
        </ActionBar>
      )}
    </>
  );
}
