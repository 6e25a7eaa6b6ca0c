import type { Location } from '@dock-scheduling/domain';

import { useLocationStore } from '@/stores/location-store';

export function useLocation(id: string | undefined): Location | undefined {
  return useLocationStore(({ locations }) => locations.find((location) => location.id === id));
}
