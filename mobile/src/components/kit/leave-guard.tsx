import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';

import { t } from '@/lib/text';

import { DiscardChoice, Sheet } from './sheet';

/** Asks before its screen is left while `unsaved` is true. */
export function LeaveGuard({ unsaved }: { unsaved: boolean }): ReactNode {
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction | null>(null);
  usePreventRemove(unsaved, ({ data }) => setLeaving(data.action));
  if (!leaving) return null;
  return (
    <Sheet title={t('common.discardTitle')} onClose={() => setLeaving(null)}>
      <DiscardChoice onKeep={() => setLeaving(null)} onDiscard={() => navigation.dispatch(leaving)} />
    </Sheet>
  );
}
