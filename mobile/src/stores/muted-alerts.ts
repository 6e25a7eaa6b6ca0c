import type { NotificationKind } from '@dock-scheduling/domain';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

interface MutedAlerts {
  /** Phones are shared, so each user has a choice of their own. */
  byUser: Record<string, Partial<Record<NotificationKind, boolean>>>;
}

export const useMutedAlerts = create<MutedAlerts>()(
  persist((): MutedAlerts => ({ byUser: {} }), {
    name: 'muted-alerts',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

export function setAlertMuted(userId: string, kind: NotificationKind, muted: boolean): void {
  useMutedAlerts.setState(({ byUser }) => ({ byUser: { ...byUser, [userId]: { ...byUser[userId], [kind]: muted } } }));
}
