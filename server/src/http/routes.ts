import type { IncomingMessage, Server, ServerResponse } from 'node:http';

import { IDEMPOTENCY_HEADER, idField } from '@dock-scheduling/domain';
import type { FastifyBaseLogger, FastifyInstance, FastifyReply } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import { z } from 'zod';

import type { Identity } from '../db/database';
import type { Answer } from '../refusal';
import type { ApiServices } from '../services';

declare module 'fastify' {
  interface FastifyRequest {
    /** Set on every route that needs a token. */
    identity: Identity;
  }
}

export type Api = FastifyInstance<Server, IncomingMessage, ServerResponse, FastifyBaseLogger, ZodTypeProvider>;

/** Declares the routes of one subject. */
export type Routes = (api: Api, services: ApiServices) => void;

export const noContent = { 204: z.undefined() };

export const idempotencyHeaders = z.looseObject({ [IDEMPOTENCY_HEADER]: idField.optional() });

export function sendAnswer(reply: FastifyReply, { status, body }: Answer): FastifyReply {
  return reply.code(status).type('application/json; charset=utf-8').send(body);
}

/** Sends JSON that the database has already written, without parsing it. */
export function sendJson(reply: FastifyReply, body: string): FastifyReply {
  return sendAnswer(reply, { status: 200, body });
}
