import { NotificationFeedbackType, notificationAsync } from 'expo-haptics';

import { joinFacts } from '@/lib/format';
import { photoRefusalText } from '@/lib/photo-refusal-text';
import { t } from '@/lib/text';
import { showToast, useToasts } from '@/stores/toasts';

import { useSyncNotices } from './sync/use-sync-notices';

/** Tells the user what became of changes that were sent in the background. */
export function useNoticeToasts(): void {
  useSyncNotices((notice) => {
    switch (notice.type) {
      case 'refused':
        void notificationAsync(NotificationFeedbackType.Error);
        return showToast('error', t(`errors.${notice.code}`), joinFacts(notice.plate, t('panel.conflicted')));
      case 'bayCleared':
        return showToast('info', t('bays.cleared', { bay: notice.bayCode }), notice.plate);
      case 'photoRefused':
        return showToast('error', t('queue.photoRefused'), photoRefusalText(notice));
      case 'backlogSynced':
        // A refusal from the same batch matters more.
        if (useToasts.getState().current?.kind === 'error') return;
        return showToast('success', t('queue.backlogSynced', { count: notice.count }));
    }
  });
}
