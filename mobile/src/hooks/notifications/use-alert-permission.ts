import { useQuery, useQueryClient } from '@tanstack/react-query';

import { devicePush } from '@/lib/push/device-push';
import type { AlertPermission } from '@/lib/push/push-gateway';

/** Heads the keys of all that depends on the permission. */
export const PUSH_KEY = 'push';
export const PERMISSION_KEY = [PUSH_KEY, 'permission'];

export function useAlertPermission(): { permission: AlertPermission | undefined; ask: () => Promise<void> } {
  const queries = useQueryClient();
  const { data } = useQuery({ queryKey: PERMISSION_KEY, queryFn: () => devicePush.alerts.permission() });
  return {
    permission: data,
    ask: async () => {
      await devicePush.alerts.askPermission();
      await queries.invalidateQueries({ queryKey: [PUSH_KEY] });
    },
  };
}
