import type { DecisionChange, Schedule } from '@dock-scheduling/domain';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Banner } from '@/components/kit/banner';
import { Button } from '@/components/kit/button';
import { Sheet } from '@/components/kit/sheet';
import { Text } from '@/components/kit/text';
import { useDecision } from '@/hooks/schedules/use-decision';
import { useConnection } from '@/hooks/sync/use-connection';
import { useTimezone } from '@/hooks/use-timezone';
import { formatSlot, joinFacts } from '@/lib/format';
import { t } from '@/lib/text';

export interface SeenProps {
  /** The schedule as it was when the sheet opened. A live update behind the sheet changes nothing here. */
  seen: Schedule;
  onClose: () => void;
}

interface DecisionSheetProps extends SeenProps {
  title: string;
  action: string;
  danger?: boolean;
  unsaved?: boolean;
  /** Checks the form, and calls `send` if it holds. */
  onSubmit: (send: (change: DecisionChange) => void) => void;
  children: ReactNode;
}

export function DecisionSheet(props: DecisionSheetProps): ReactNode {
  const { seen, onClose, title, action, danger, unsaved, onSubmit, children } = props;
  const timezone = useTimezone(seen.locationId);
  const { offline } = useConnection();
  const [failure, setFailure] = useState<string>();
  const { decide, sending } = useDecision({ onSettled: onClose, onFailure: setFailure });

  function submit(): void {
    setFailure(undefined);
    onSubmit((change) => decide(seen, change));
  }

  return (
    <Sheet title={title} unsaved={unsaved} onClose={onClose}>
      <View accessible>
        <Text variant="value">{joinFacts(seen.plate, seen.supplierName)}</Text>
        <Text variant="small" color="muted">
          {formatSlot(seen, timezone)}
        </Text>
      </View>
      {children}
      {offline && <Banner icon="offline" tone="amber" message={t('decisions.needsConnection')} />}
      {!offline && failure !== undefined && <Banner icon="alert" tone="red" message={failure} />}
      <Button
        variant={danger ? 'danger' : 'primary'}
        label={action}
        disabled={offline}
        busy={sending}
        onPress={submit}
      />
    </Sheet>
  );
}
