import { engine } from '@/lib/sync/app-engine';

const serverNow = (): number => engine.clock.now();

export function useServerClock(): () => number {
  return serverNow;
}
