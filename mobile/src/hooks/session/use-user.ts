import type { User } from '@dock-scheduling/domain';

import { useSessionStore } from '@/stores/session-store';

export function useUser(): User {
  const user = useSessionStore(({ lastUser }) => lastUser);
  if (!user) throw new Error('useUser is for screens behind Sign-in');
  return user;
}
