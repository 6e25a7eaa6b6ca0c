import {
  IDEMPOTENCY_HEADER,
  idParamsSchema,
  newScheduleSchema,
  noteSchema,
  replayReplySchema,
  replaySchema,
  scheduleSchema,
  WRITE_SCHEMAS,
  type ScheduleWrite,
  type WriteAction,
} from '@dock-scheduling/domain';

import { idempotencyHeaders, sendAnswer, sendJson, type Routes } from '../http/routes';
import { replay } from './replay';
import { requestSchedule } from './request';
import { submitWrite } from './write';

const tags = ['Schedules'];

const SUMMARIES: Record<WriteAction, string> = {
  transition: 'Record a receiving step',
  bay: 'Assign a dock or parking space',
  notes: 'Add a note',
  confirm: 'Confirm a schedule',
  reject: 'Reject a request',
  reschedule: 'Move a request to another slot',
  cancel: 'Cancel a schedule before arrival',
};

export const scheduleWriteRoutes: Routes = (api, services) => {
  api.post(
    '/schedules',
    {
      schema: {
        tags,
        summary: 'Request a schedule',
        headers: idempotencyHeaders,
        body: newScheduleSchema,
        response: { 201: scheduleSchema },
      },
    },
    async ({ identity, headers, body }, reply) =>
      sendAnswer(reply, await requestSchedule(services, identity, body, headers[IDEMPOTENCY_HEADER])),
  );

  for (const action of Object.keys(WRITE_SCHEMAS) as WriteAction[]) {
    api.post(
      `/schedules/:id/${action}`,
      {
        schema: {
          tags,
          summary: SUMMARIES[action],
          params: idParamsSchema,
          headers: idempotencyHeaders,
          body: WRITE_SCHEMAS[action],
          response: action === 'notes' ? { 201: noteSchema } : { 200: scheduleSchema },
        },
      },
      async ({ identity, params, headers, body }, reply) => {
        const write = { action, ...body } as ScheduleWrite;
        const submission = {
          identity,
          scheduleId: params.id,
          key: headers[IDEMPOTENCY_HEADER],
          write,
          receivedAt: services.now(),
        };
        return sendAnswer(reply, await submitWrite(services, submission));
      },
    );
  }

  api.post(
    '/replay',
    {
      schema: {
        tags,
        summary: 'Apply a backlog of steps, bay changes and notes in order',
        description:
          "Each item has `key`, `scheduleId`, `action` (`transition`, `bay` or `notes`) and that route's fields.",
        body: replaySchema,
        response: { 200: replayReplySchema },
      },
    },
    async ({ identity, body, log }, reply) => sendJson(reply, await replay(services, identity, body, log)),
  );
};
