import type { Step } from '@dock-scheduling/domain';
import type { ReactNode } from 'react';
import { Platform, View } from 'react-native';

import { Button } from '@/components/kit/button';
import { IconTile } from '@/components/kit/icon';
import { Sheet } from '@/components/kit/sheet';
import { Text } from '@/components/kit/text';
import { STATUS_LOOKS } from '@/constants/status-looks';
import { useRecorder } from '@/hooks/schedules/use-recorder';
import type { Sighting } from '@/lib/sync/types';
import { t } from '@/lib/text';

import { reportRecording } from './report-recording';

interface ConfirmStepSheetProps {
  /** The schedule as it was when the sheet opened. A live update behind the sheet changes nothing here. */
  seen: Sighting;
  step: Step;
  onClose: () => void;
}

export function ConfirmStepSheet({ seen, step, onClose }: ConfirmStepSheetProps): ReactNode {
  const { recordStep } = useRecorder();

  async function confirm(): Promise<void> {
    if (await reportRecording(recordStep(seen))) onClose();
  }

  return (
    <Sheet testID="confirm-sheet" title={t('steps.confirmTitle')} onClose={onClose}>
      <View accessible className="items-center gap-3 rounded-2xl bg-fill px-4 py-5">
        <IconTile round size={56} {...STATUS_LOOKS[step]} />
        <Text variant="headline" align="center">
          {t(`steps.action.${step}`)}
        </Text>
        <View className="rounded-xl border-2 border-ink bg-card px-4 py-1">
          <Text variant="display" numberOfLines={1} adjustsFontSizeToFit>
            {seen.schedule.plate}
          </Text>
        </View>
        <Text variant="title" align="center" numberOfLines={3}>
          {seen.schedule.supplierName}
        </Text>
      </View>
      <Text variant="small" color="muted" align="center">
        {t('steps.confirmHint')}
      </Text>
      <Button
        testID="confirm-step"
        icon="check"
        label={t('steps.confirm')}
        // Android gives the focus to a button when a key arrives, and a hardware scanner's Enter would then press it.
        focusable={Platform.OS !== 'android'}
        onPress={confirm}
      />
    </Sheet>
  );
}
