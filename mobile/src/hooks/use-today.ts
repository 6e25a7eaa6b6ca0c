import { dayAt, type Day } from '@dock-scheduling/domain';

import { useTick } from './sync/use-tick';
import { useHomeTimezone } from './use-timezone';

/** Today at the chosen location, by the server's clock. */
export function useToday(): Day {
  const timezone = useHomeTimezone();
  return useTick((now) => dayAt(now, timezone));
}
