import { createHash, randomUUID } from 'node:crypto';

import { annotationTime, LIMITS, may, permissionFor, tapTime, toInstant } from '@dock-scheduling/domain';

import { build, prepare } from '../db/query';
import { scheduleAnnotated } from '../live/bus';
import { found, type Answer } from '../refusal';
import { guardedWrite, type Judgement, type Scene } from '../schedules/guarded-write';
import { appendHistory, historyRows } from '../schedules/history';
import { ATTACHMENT_JSON } from '../schedules/record-json';
import type { Submission } from '../schedules/write';
import type { Services } from '../services';
import { decodePhoto, type DecodedPhoto } from './decode';
import type { Upload } from './upload';

const permission = permissionFor('attachments');

const countPhotos = prepare<[scheduleId: string], { photos: number }>(
  'select (select count(*)::int from attachments where schedule_id = s.id) as photos from schedules s where id = $1',
);

const selectAttachment = prepare<[attachmentId: string], { json: string }>(
  `select ${ATTACHMENT_JSON}::text as json from attachments a where id = $1`,
);

export async function addPhoto(
  services: Services,
  { receivedAt, ...target }: Omit<Submission, 'write'>,
  upload: Upload,
): Promise<Answer> {
  // Decoding is slow. It is done only for those who may add a photo, and before the schedule is locked.
  const [caller, [visible]] = await services.database.asUser(target.identity, (tx, entering) =>
    Promise.all([entering, tx.finish(countPhotos(target.scheduleId))]),
  );
  found(visible);
  const permitted = may(caller.role, permission);
  const photo = permitted ? await decodePhoto(upload.content) : null;

  // The times are left out, so that a photo queued by a release that sent none is still known when it comes again.
  const content = { photo: createHash('sha256').update(upload.content).digest('base64url'), caption: upload.caption };
  return guardedWrite(services, { ...target, content, permission }, async (scene) => {
    if (!photo) return { refused: permitted ? 'not_a_photo' : 'forbidden' };
    const { photos } = found(await scene.tx.first(countPhotos(target.scheduleId)));
    if (photos >= LIMITS.photosPerSchedule) return { refused: 'photo_limit' };
    return storePhoto(scene, { ...upload, ...photo }, tapTime(receivedAt, upload));
  });
}

async function storePhoto(scene: Scene, photo: Upload & DecodedPhoto, tappedAt: number): Promise<Judgement> {
  const { tx, caller, authorship } = scene;
  const { schedule } = scene.stored;
  const id = randomUUID();
  const at = annotationTime(schedule, { tappedAt, now: authorship.now });
  tx.enqueue(
    build.insertInto('attachments').values({
      id,
      schedule_id: schedule.id,
      location_id: schedule.locationId,
      storage_path: `${schedule.id}/${id}`,
      mime_type: photo.mimeType,
      caption: photo.caption,
      created_by: caller.id,
      created_at: at,
      change_key: authorship.changeKey,
    }),
  );
  tx.enqueue(
    build.insertInto('attachment_files').values({
      attachment_id: id,
      location_id: schedule.locationId,
      content: photo.content,
      thumbnail: photo.thumbnail,
    }),
  );
  const payload = { attachmentId: id, tappedAt: toInstant(tappedAt) };
  appendHistory(
    tx,
    historyRows(schedule, [{ type: 'photo_added', fromStatus: null, toStatus: null, payload, at }], authorship),
  );
  const { json } = found(await tx.first(selectAttachment(id)));
  return { answer: { status: 201, body: json }, news: [scheduleAnnotated(schedule)] };
}
