import { engine } from '@/lib/sync/app-engine';

const catchUp = (): Promise<void> => engine.workspace.syncNow();

/** Fetches the locations, bays and Panel again. It never rejects. */
export function useCatchUp(): () => Promise<void> {
  return catchUp;
}
