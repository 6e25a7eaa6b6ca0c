import { describeIssues, SERVER_TIME_HEADER, toInstant } from '@dock-scheduling/domain';
import compress from '@fastify/compress';
import cors from '@fastify/cors';
import Fastify, { type FastifyServerOptions } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import type { z } from 'zod';

import { liveRoute } from '../live/route';
import { Refusal } from '../refusal';
import type { ApiServices } from '../services';
import { answerForFailure } from './failures';
import { markOpen, serveOpenApi } from './openapi';
import { GZIP_OPTIONS } from './reusable-json';
import { OPEN_ROUTES, SIGNED_IN_ROUTES } from './route-table';
import { sendAnswer, type Api, type Routes } from './routes';
import { webApp } from './web-app';

/** Room for a full replay batch of the longest notes. */
export const BODY_LIMIT_BYTES = 2 * 1024 * 1024;
/** Room for a 10 MB photo on a weak signal. */
const REQUEST_TIMEOUT_MS = 10 * 60_000;

export interface AppOptions {
  webDir?: string;
  logger?: FastifyServerOptions['logger'];
  /** Addresses of the reverse proxies whose `X-Forwarded-For` is believed. */
  trustProxy?: string;
  /** Origins of web apps on other hosts that may call the API. */
  allowedOrigins?: string[];
  /** Runs before the routes are declared, so its hooks reach all of them. */
  extend?: Routes;
}

export async function buildApp(services: ApiServices, options: AppOptions = {}): Promise<Api> {
  const stamp = (): Record<string, string> => ({
    [SERVER_TIME_HEADER]: toInstant(services.now()),
    'x-content-type-options': 'nosniff',
  });
  const app = Fastify({
    logger: options.logger,
    trustProxy: options.trustProxy,
    bodyLimit: BODY_LIMIT_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    // Fastify's own refusal is not in our error format. A request that slips in during a shutdown is served instead.
    return503OnClosing: false,
    routerOptions: { maxParamLength: 1000 },
    frameworkErrors: (error, request, reply) =>
      void sendAnswer(reply.headers(stamp()), answerForFailure(error, request.log)),
  }).withTypeProvider<ZodTypeProvider>();

  // Many clients label every POST as JSON, also one without a body.
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, body, done) =>
    body === '' ? done(null) : parseJson(request, body, done),
  );
  app.setValidatorCompiler<z.ZodType>(({ schema }) => (input) => {
    const parsed = schema.safeParse(input ?? {});
    if (parsed.success) return { value: parsed.data };
    return { error: new Refusal('invalid_input', describeIssues(parsed.error.issues)) };
  });
  // Reply schemas only document the API. The tests hold replies to them, so requests need not pay for that.
  app.setSerializerCompiler(() => (body) => JSON.stringify(body));
  app.setErrorHandler((error, request, reply) => sendAnswer(reply, answerForFailure(error, request.log)));
  app.setNotFoundHandler((_request, reply) => sendAnswer(reply, new Refusal('not_found').toAnswer()));

  let closing = false;
  app.addHook('preClose', async () => {
    closing = true;
  });
  app.addHook('onSend', (_request, reply, _payload, done) => {
    reply.headers(stamp());
    // Phones are shared, so no reply may stay in a browser's or a proxy's cache unless its route says so.
    if (!reply.hasHeader('cache-control')) reply.header('cache-control', 'no-store');
    // A connection kept alive after its last reply would hold up the shutdown.
    if (closing) reply.header('connection', 'close');
    done();
  });

  if (options.allowedOrigins) {
    const methods = ['GET', 'POST', 'PATCH', 'DELETE'];
    await app.register(cors, { origin: options.allowedOrigins, methods, exposedHeaders: [SERVER_TIME_HEADER] });
  }
  await app.register(compress, {
    encodings: ['gzip'],
    threshold: 4096,
    zlibOptions: GZIP_OPTIONS,
    globalDecompression: false,
  });
  await liveRoute(app, services);
  await serveOpenApi(app);
  options.extend?.(app, services);

  await app.register(async (open: Api) => {
    open.addHook('onRoute', markOpen);
    for (const routes of OPEN_ROUTES) routes(open, services);
  });
  await app.register(async (signedIn: Api) => {
    signedIn.decorateRequest('identity');
    signedIn.addHook('onRequest', async (request) => {
      request.identity = await services.tokens.verify(request.headers.authorization?.replace(/^Bearer +/i, '') ?? '');
    });
    for (const routes of SIGNED_IN_ROUTES) routes(signedIn, services);
  });
  if (options.webDir) await app.register(webApp, { webDir: options.webDir });
  return app;
}
