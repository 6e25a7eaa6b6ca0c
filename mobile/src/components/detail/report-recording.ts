import { NotificationFeedbackType, notificationAsync } from 'expo-haptics';

import type { RecordResult } from '@/lib/sync/types';
import { t } from '@/lib/text';
import { showToast } from '@/stores/toasts';

/** Lets the user feel that a change was saved, or says why it was not. False means that its sheet should stay open. */
export async function reportRecording(recording: Promise<RecordResult>): Promise<boolean> {
  const result = await recording.catch(() => 'notSaved' as const);
  if (result === 'repeat') return false;
  void notificationAsync(result === 'saved' ? NotificationFeedbackType.Success : NotificationFeedbackType.Error);
  if (result !== 'saved') showToast('error', t(`errors.${result}`));
  return result !== 'notSaved';
}
