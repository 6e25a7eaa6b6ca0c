import { useLocation } from './locations/use-location';
import { useLocations } from './locations/use-locations';

/** UTC stands in for a location that the user can no longer see. */
const UNKNOWN_TIMEZONE = 'UTC';

export function useTimezone(locationId: string | undefined): string {
  return useLocation(locationId)?.timezone ?? UNKNOWN_TIMEZONE;
}

/** For times that belong to no one schedule: the chosen location's, or the first one's under "All locations". */
export function useHomeTimezone(): string {
  const { selected, locations } = useLocations();
  return (selected ?? locations[0])?.timezone ?? UNKNOWN_TIMEZONE;
}
