import { nextStep, type Schedule } from '@dock-scheduling/domain';
import { useState, type ReactNode } from 'react';

import { Button } from '@/components/kit/button';
import { STATUS_LOOKS } from '@/constants/status-looks';
import { useRecorder } from '@/hooks/schedules/use-recorder';
import type { Sighting } from '@/lib/sync/types';
import { t } from '@/lib/text';

import { AssignBaySheet } from './assign-bay-sheet';
import { ConfirmStepSheet } from './confirm-step-sheet';

/** The button for the next receiving step, with the sheet that it opens. */
export function StepAction({ schedule }: { schedule: Schedule }): ReactNode {
  const { look } = useRecorder();
  const [seen, setSeen] = useState<Sighting>();
  const step = nextStep(schedule.status);
  const close = (): void => setSeen(undefined);

  return (
    <>
      {step && (
        <Button
          testID="next-step"
          icon={STATUS_LOOKS[step].icon}
          label={t(`steps.action.${step}`)}
          onPress={() => setSeen(look(schedule.id))}
        />
      )}
      {seen?.needsBay && <AssignBaySheet seen={seen} reason={t('errors.bay_required')} onClose={close} />}
      {seen?.step && !seen.needsBay && <ConfirmStepSheet seen={seen} step={seen.step} onClose={close} />}
    </>
  );
}
