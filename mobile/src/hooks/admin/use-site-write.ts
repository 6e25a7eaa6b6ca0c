import { useMutation } from '@tanstack/react-query';

import { useCatchUp } from '@/hooks/sync/use-catch-up';
import { useRequest } from '@/hooks/sync/use-request';
import { errorText } from '@/lib/error-text';
import { t } from '@/lib/text';
import { showToast } from '@/stores/toasts';

interface SiteWrite {
  method: 'POST' | 'PATCH';
  path: string;
  body: object;
}

interface SiteWriteOutcomes {
  onSaved: () => void;
  onFailure: (message: string) => void;
}

/** Changes a bay or a location, and reloads them so that every screen shows it. */
export function useSiteWrite({ onSaved, onFailure }: SiteWriteOutcomes): {
  save: (write: SiteWrite) => void;
  saving: boolean;
} {
  const request = useRequest();
  const catchUp = useCatchUp();
  const { mutate, isPending } = useMutation({
    mutationFn: (write: SiteWrite) => request(write).then(catchUp),
    onSuccess: () => {
      showToast('success', t('admin.saved'));
      onSaved();
    },
    onError: (error) => onFailure(errorText(error)),
  });
  return { save: (write) => mutate(write), saving: isPending };
}
