import { useQuery, useQueryClient } from '@tanstack/react-query';

import { useBeforeSignOut } from '@/hooks/session/use-before-sign-out';
import { useUser } from '@/hooks/session/use-user';
import { useRequest } from '@/hooks/sync/use-request';
import { useForeground } from '@/hooks/use-foreground';
import { devicePush } from '@/lib/push/device-push';

import { PERMISSION_KEY, PUSH_KEY } from './use-alert-permission';

const PATH = '/device-tokens';

/** Keeps this phone's token on the server for as long as the user is signed in. */
export function useDeviceToken(): void {
  const { gateway, platform } = devicePush;
  const user = useUser();
  const request = useRequest();
  const queries = useQueryClient();

  // As a query, it is tried again on each reconnect and return to the app, until a token is recorded.
  const { data: recorded } = useQuery({
    queryKey: [PUSH_KEY, 'token'],
    queryFn: async () => {
      const token = platform && (await gateway.register(user.id, platform));
      void queries.invalidateQueries({ queryKey: PERMISSION_KEY });
      if (token) await request({ method: 'POST', path: PATH, body: { platform, token } });
      return token;
    },
    staleTime: ({ state }) => (state.data ? 'static' : 0),
  });

  useForeground(() => void queries.invalidateQueries({ queryKey: [PUSH_KEY] }, { cancelRefetch: false }));

  useBeforeSignOut(async () => {
    if (!recorded) return;
    await Promise.allSettled([
      request({ method: 'DELETE', path: PATH, body: { platform, token: recorded } }),
      gateway.unregister(recorded),
    ]);
  });
}
