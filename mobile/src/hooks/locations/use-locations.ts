import type { Location } from '@dock-scheduling/domain';

import { engine } from '@/lib/sync/app-engine';
import { useLocationStore } from '@/stores/location-store';

export interface Locations {
  locations: readonly Location[];
  /** Null is "All locations". */
  selectedId: string | null;
  selected: Location | null;
  select: (id: string | null) => void;
}

const select = (id: string | null): void => engine.workspace.selectLocation(id);

export function useLocations(): Locations {
  const { locations, selectedId } = useLocationStore((view) => view);
  return { locations, selectedId, selected: locations.find(({ id }) => id === selectedId) ?? null, select };
}
