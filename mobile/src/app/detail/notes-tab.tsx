import { may } from '@dock-scheduling/domain';
import type { ReactNode } from 'react';

import { DetailFallback } from '@/components/detail/detail-fallback';
import { NoteCard } from '@/components/detail/note-card';
import { NoteForm } from '@/components/detail/note-form';
import { OutdatedDetailBanner } from '@/components/detail/outdated-detail-banner';
import { ScrollBody } from '@/components/kit/screen';
import { EmptyState } from '@/components/kit/states';
import type { RecordScreenProps } from '@/constants/routes';
import { useScheduleDetail } from '@/hooks/schedules/use-schedule-detail';
import { useUser } from '@/hooks/session/use-user';
import { useTimezone } from '@/hooks/use-timezone';
import { formatDayAndTime } from '@/lib/format';
import { t } from '@/lib/text';

export function NotesTab({ route }: RecordScreenProps): ReactNode {
  const { id } = route.params;
  const view = useScheduleDetail(id);
  const { row, detail, state, pending, refresh } = view;
  const user = useUser();
  const timezone = useTimezone(row?.schedule.locationId);

  const saved = (detail?.notes ?? []).map((note) => ({
    key: note.changeKey ?? note.id,
    author: note.authorName,
    body: note.body,
    at: note.createdAt,
    unsent: false,
  }));
  const unsent = pending.flatMap(({ key, change, tappedAt }) =>
    change.action === 'notes' ? [{ key, author: user.name, body: change.body, at: tappedAt, unsent: true }] : [],
  );
  const newestFirst = [...saved, ...unsent].reverse();

  return (
    <ScrollBody>
      <OutdatedDetailBanner view={view} />
      {may(user.role, 'receive') && <NoteForm scheduleId={id} />}
      {newestFirst.map((note) => (
        <NoteCard
          key={note.key}
          author={note.author}
          body={note.body}
          when={formatDayAndTime(note.at, timezone)}
          pending={note.unsent}
        />
      ))}
      {!detail && <DetailFallback state={state} refresh={refresh} />}
      {detail && newestFirst.length === 0 && (
        <EmptyState icon="note" title={t('notes.empty')} hint={t('notes.emptyHint')} />
      )}
    </ScrollBody>
  );
}
