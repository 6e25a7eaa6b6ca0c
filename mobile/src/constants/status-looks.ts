import type { Status } from '@dock-scheduling/domain';

import type { IconName } from './icons';
import type { Tone } from './palette';

export interface Look {
  icon: IconName;
  tone: Tone;
}

/** How each status is drawn, wherever it appears. Its name is `status.<status>` in the text catalogue. */
export const STATUS_LOOKS: Record<Status, Look> = {
  requested: { icon: 'requested', tone: 'grey' },
  rescheduled: { icon: 'rescheduled', tone: 'grey' },
  confirmed: { icon: 'confirmed', tone: 'lime' },
  arrived: { icon: 'arrival', tone: 'blue' },
  unloading: { icon: 'unloading', tone: 'violet' },
  verifying: { icon: 'verifying', tone: 'teal' },
  received: { icon: 'checkCircle', tone: 'green' },
  no_show: { icon: 'noShow', tone: 'grey' },
  rejected: { icon: 'blocked', tone: 'grey' },
  cancelled: { icon: 'close', tone: 'grey' },
};
