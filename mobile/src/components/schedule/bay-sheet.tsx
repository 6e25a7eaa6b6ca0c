import { BAY_KINDS } from '@dock-scheduling/domain';
import type { ReactNode } from 'react';

import { Banner } from '@/components/kit/banner';
import { OptionGroup, OptionRow } from '@/components/kit/options';
import { Sheet } from '@/components/kit/sheet';
import { EmptyState } from '@/components/kit/states';
import { useBayOptions } from '@/hooks/schedules/use-bay-options';
import { t } from '@/lib/text';

type Option = ReturnType<typeof useBayOptions>[number];

function describe({ bay, occupants, refusal, current }: Option, scheduleId: string): string {
  const plates = occupants
    .filter(({ id }) => id !== scheduleId)
    .map(({ plate }) => plate)
    .join(', ');
  if (refusal === 'bay_inactive') return t('bays.inactive');
  if (refusal === 'dock_taken') return plates ? t('bays.heldBy', { plates }) : t('bays.held');
  if (bay.kind === 'parking' && plates) return t('bays.parked', { plates });
  return t(current ? 'bays.current' : 'bays.free');
}

interface BaySheetProps {
  scheduleId: string;
  /** Why the sheet opened, when the user did not ask for it. */
  reason?: string;
  onPick: (bayId: string) => void;
  onClose: () => void;
}

export function BaySheet({ scheduleId, reason, onPick, onClose }: BaySheetProps): ReactNode {
  const options = useBayOptions(scheduleId).filter(({ bay, current }) => bay.active || current);
  return (
    <Sheet testID="bay-sheet" title={t('bays.assign')} onClose={onClose}>
      {reason !== undefined && <Banner icon="alert" tone="amber" message={reason} />}
      {options.length === 0 && <EmptyState icon="dock" title={t('bays.empty')} hint={t('bays.emptyHint')} />}
      {BAY_KINDS.map((kind) => {
        const ofKind = options.filter(({ bay }) => bay.kind === kind);
        if (ofKind.length === 0) return null;
        return (
          <OptionGroup key={kind} caption={t(`bays.${kind}`)}>
            {ofKind.map((option) => (
              <OptionRow
                key={option.bay.id}
                icon={kind}
                label={option.bay.code}
                detail={describe(option, scheduleId)}
                chosen={option.current}
                disabled={option.refusal !== null}
                onPress={() => onPick(option.bay.id)}
              />
            ))}
          </OptionGroup>
        );
      })}
    </Sheet>
  );
}
