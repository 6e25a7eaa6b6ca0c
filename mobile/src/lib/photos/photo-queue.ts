import {
  attachmentSchema,
  captionField,
  ERROR_CODES,
  LIMITS,
  type Attachment,
  type Instant,
} from '@dock-scheduling/domain';
import { z } from 'zod';

import type { ScheduleCache } from '../cache/schedule-cache';
import { ApiError, isRefusal } from '../http/api-error';
import type { ServerLink } from '../http/server-link';
import type { Session } from '../session/session';
import { bySequence, type Shelf } from '../storage/shelf';
import type { Ports } from '../sync/ports';
import { RetryLoop } from '../sync/retry-loop';
import { ignore } from '../sync/serial';
import { tapSchema, type ServerClock } from '../sync/server-clock';
import { Signal } from '../sync/signal';
import type { NewPhoto, SyncNotice } from '../sync/types';

/** Enough for the largest photo at about 300 kbit/s. */
const UPLOAD_TIMEOUT_MS = 300_000;
const LONGEST_PAUSE_MS = 60_000;

export const photoEntrySchema = z.object({
  /** The idempotency key, and the name of the file. */
  key: z.guid(),
  seq: z.number(),
  scheduleId: z.guid(),
  plate: z.string(),
  caption: z.string(),
  mimeType: z.string(),
  ...tapSchema.shape,
  refusal: z.object({ code: z.enum([...ERROR_CODES, 'file_missing']), message: z.string() }).nullable(),
});
export type PhotoEntry = z.infer<typeof photoEntrySchema>;

export interface PhotoQueueParts extends Pick<Ports, 'files' | 'time' | 'newKey'> {
  shelf: Shelf<PhotoEntry>;
  session: Session;
  link: ServerLink;
  cache: ScheduleCache;
  clock: ServerClock;
  announce: (notice: SyncNotice) => void;
}

function formOf({ caption, tappedAt }: PhotoEntry, file: Blob, sentAt: Instant): FormData {
  const form = new FormData();
  form.append('caption', caption);
  form.append('occurredAt', tappedAt);
  form.append('sentAt', sentAt);
  form.append('file', file);
  return form;
}

/** Photos wait apart from the outbox, so that a slow upload never delays a step. */
export class PhotoQueue {
  readonly changed = new Signal();
  readonly uploaded = new Signal<Attachment>();
  entries: readonly PhotoEntry[] = [];
  private readonly loop: RetryLoop;

  constructor(private readonly parts: PhotoQueueParts) {
    this.loop = new RetryLoop(parts.time, LONGEST_PAUSE_MS, () => this.drain());
  }

  get unreadable(): number {
    return this.parts.shelf.unreadable;
  }

  async load(): Promise<void> {
    const found = await this.parts.shelf.readNew();
    this.setEntries([...this.entries, ...found].sort(bySequence));
  }

  async add({ scheduleId, uri, mimeType, caption }: NewPhoto): Promise<'saved' | 'too_large'> {
    const { shelf, files, cache, clock, newKey } = this.parts;
    const entry: PhotoEntry = {
      key: newKey(),
      seq: shelf.nextSeq(clock.now()),
      scheduleId,
      plate: cache.schedules.get(scheduleId)?.plate ?? '',
      caption: captionField.parse(caption),
      mimeType,
      ...clock.tap(),
      refusal: null,
    };
    let isSaved = false;
    try {
      // The copy is measured, because pickers misreport sizes.
      if ((await files.keep(entry.key, uri)) > LIMITS.photoBytes) return 'too_large';
      await shelf.add(entry);
      isSaved = true;
    } finally {
      if (!isSaved) await files.remove(entry.key).catch(ignore);
    }
    this.setEntries([...this.entries, entry]);
    this.wake();
    return 'saved';
  }

  /** The entry goes before the file, so that no entry is left without one. */
  async remove(key: string): Promise<void> {
    await this.parts.shelf.remove(key);
    this.setEntries(this.entries.filter((entry) => entry.key !== key));
    await this.parts.files.remove(key).catch(ignore);
  }

  wake(): void {
    this.loop.wake();
  }

  sendNow(): void {
    void this.loop.hurry();
  }

  stop(): void {
    this.loop.stop();
  }

  private async drain(): Promise<void> {
    const { link, session } = this.parts;
    let hasFailed = false;
    for (const entry of this.entries) {
      if (link.offline || session.hasEnded) break;
      if (entry.refusal || !this.entries.includes(entry)) continue;
      // One that keeps failing does not hold up those behind it.
      await this.upload(entry).catch(() => {
        hasFailed = true;
      });
    }
    if (hasFailed) throw new ApiError('unavailable');
  }

  private async upload(entry: PhotoEntry): Promise<void> {
    const { shelf, files, session, cache, link, clock } = this.parts;
    if (!clock.isConfirmed()) await link.confirmClock();
    if (link.offline) return;
    const file = await files.formPart(entry.key, entry.mimeType);
    if (!file) {
      const wasSentByOtherTab = !(await shelf.holds(entry.key));
      return wasSentByOtherTab ? this.remove(entry.key) : this.refuse(entry, { code: 'file_missing', message: '' });
    }
    try {
      const attachment = await session.request(() => ({
        method: 'POST',
        path: `/schedules/${entry.scheduleId}/attachments`,
        body: formOf(entry, file, clock.sendTimeFor(entry)),
        idempotencyKey: entry.key,
        schema: attachmentSchema,
        timeoutMs: UPLOAD_TIMEOUT_MS,
      }));
      cache.addAttachment(attachment);
      this.uploaded.emit(attachment);
    } catch (error) {
      if (!isRefusal(error)) throw error;
      return this.refuse(entry, { code: error.code, message: error.message });
    }
    await this.remove(entry.key);
  }

  private async refuse(entry: PhotoEntry, refusal: NonNullable<PhotoEntry['refusal']>): Promise<void> {
    if (!this.entries.includes(entry)) return;
    const refused = { ...entry, refusal };
    this.setEntries(this.entries.map((other) => (other === entry ? refused : other)));
    this.parts.announce({ type: 'photoRefused', scheduleId: entry.scheduleId, ...refusal });
    await this.parts.shelf.rewrite(refused).catch(ignore);
  }

  private setEntries(entries: readonly PhotoEntry[]): void {
    this.entries = entries;
    this.changed.emit();
  }
}
