import { useSessionStore } from '@/stores/session-store';

/** How many changes and photos wait on this phone for other users. */
export function useColleagueBacklog(): number {
  return useSessionStore(({ colleagueBacklog }) => colleagueBacklog);
}
