import { MINUTE_MS, type HistoryEvent, type HistoryType, type Instant } from '@dock-scheduling/domain';

import { STATUS_LOOKS, type Look } from '@/constants/status-looks';

import { formatSlot } from './format';
import type { PendingChange } from './sync/types';
import { t } from './text';

/** One entry of a schedule's story, in words. */
export interface HistoryLine {
  key: string;
  look: Look;
  what: string;
  detail?: string;
  who?: string;
  at: Instant;
  /** Set when the change reached the server well after it was made. */
  syncedAt?: Instant;
  pending?: boolean;
}

const LOOKS: Record<HistoryType, Look> = {
  ...STATUS_LOOKS,
  bay_assigned: { icon: 'dock', tone: 'grey' },
  bay_cleared: { icon: 'dock', tone: 'amber' },
  no_show_withdrawn: { icon: 'history', tone: 'amber' },
  note_added: { icon: 'note', tone: 'grey' },
  photo_added: { icon: 'photo', tone: 'grey' },
};

function detailOf({ type, payload }: HistoryEvent, timezone: string): string | undefined {
  const { slotStart, slotEnd, previousSlotStart, previousSlotEnd, clearedBecause, reason } = payload;
  if (type === 'no_show_withdrawn') return t('history.withdrawnBecause');
  if (clearedBecause) return t(`history.clearedBecause.${clearedBecause}`);
  if (slotStart && slotEnd && previousSlotStart && previousSlotEnd) {
    const from = formatSlot({ slotStart: previousSlotStart, slotEnd: previousSlotEnd }, timezone);
    return t('history.moved', { from, to: formatSlot({ slotStart, slotEnd }, timezone) });
  }
  return reason;
}

export function lineOfEvent(event: HistoryEvent, timezone: string): HistoryLine {
  const cameLate = Date.parse(event.recordedAt) - Date.parse(event.at) >= MINUTE_MS;
  return {
    key: event.id,
    look: LOOKS[event.type],
    what: t(`history.event.${event.type}`, { bay: event.payload.bayCode ?? '' }),
    detail: detailOf(event, timezone),
    who: event.actorName ?? t('history.automatic'),
    at: event.at,
    syncedAt: cameLate ? event.recordedAt : undefined,
  };
}

export function lineOfChange({ key, change, tappedAt }: PendingChange): HistoryLine {
  const line = (type: HistoryType, bay = ''): HistoryLine => ({
    key,
    look: LOOKS[type],
    what: t(`history.event.${type}`, { bay }),
    at: tappedAt,
  });
  switch (change.action) {
    case 'transition':
      return line(change.step);
    case 'bay':
      return line('bay_assigned', change.bayCode);
    case 'notes':
      return { ...line('note_added'), detail: change.body };
  }
}
