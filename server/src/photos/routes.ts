import { attachmentSchema, IDEMPOTENCY_HEADER, idParamsSchema } from '@dock-scheduling/domain';
import multipart from '@fastify/multipart';

import { prepare } from '../db/query';
import { idempotencyHeaders, sendAnswer, type Api, type Routes } from '../http/routes';
import { found } from '../refusal';
import { addPhoto } from './add-photo';
import { THUMBNAIL_TYPE } from './decode';
import { readUpload } from './upload';

const tags = ['Photos'];

interface Image {
  type: string;
  bytes: Buffer;
}

const IMAGES = {
  file: {
    summary: 'A photo as it was uploaded',
    select: prepare<[attachmentId: string], Image>(`
      select mime_type as type, content as bytes from attachments join attachment_files on attachment_id = id
      where id = $1`),
  },
  thumbnail: {
    summary: "A photo's upright JPEG thumbnail",
    select: prepare<[attachmentId: string], Image>(
      `select '${THUMBNAIL_TYPE}' as type, thumbnail as bytes from attachment_files where attachment_id = $1`,
    ),
  },
};

export const photoRoutes: Routes = (api, services) => {
  // In a scope of its own, so that no other route accepts a form.
  void api.register(async (forms: Api) => {
    await forms.register(multipart);
    forms.post(
      '/schedules/:id/attachments',
      {
        schema: {
          tags,
          summary: 'Add a photo',
          description:
            'A multipart form with `file` (JPEG, PNG or WebP, at most 10 MB), and optionally `caption`, ' +
            '`occurredAt` and `sentAt`.',
          params: idParamsSchema,
          headers: idempotencyHeaders,
          response: { 201: attachmentSchema },
        },
      },
      async (request, reply) => {
        const { identity, params, headers } = request;
        // Timed before the form is read, so that a slow upload does not make the photo later.
        const target = {
          identity,
          scheduleId: params.id,
          key: headers[IDEMPOTENCY_HEADER],
          receivedAt: services.now(),
        };
        return sendAnswer(reply, await addPhoto(services, target, await readUpload(request, reply)));
      },
    );
  });

  for (const [name, { summary, select }] of Object.entries(IMAGES)) {
    api.get(
      `/attachments/:id/${name}`,
      { schema: { tags, summary, params: idParamsSchema } },
      async ({ identity, params }, reply) => {
        const [image] = await services.database.asUser(identity, (tx) => tx.finish(select(params.id)));
        const { type, bytes } = found(image);
        return reply.type(type).send(bytes);
      },
    );
  }
};
