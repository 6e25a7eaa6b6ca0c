import { LIVE_HEARTBEAT_MS, liveAuthSchema } from '@dock-scheduling/domain';
import websocket, { type WebSocket } from '@fastify/websocket';

import type { Api } from '../http/routes';
import { Refusal } from '../refusal';
import type { ApiServices } from '../services';
import { Audience, turnAway } from './audience';

export const SOCKET_LIMITS = { count: 2000, messageBytes: 4096, authMs: 5000 } as const;

const CLOSE_POLICY_VIOLATION = 1008;
const CLOSE_TRY_LATER = 1013;
/** A phone without signal never answers a close, and must not hold up a shutdown. */
const CLOSE_TIMEOUT_MS = 1000;

function tokenIn(firstMessage: string): string {
  try {
    return liveAuthSchema.parse(JSON.parse(firstMessage)).accessToken;
  } catch {
    throw new Refusal('session_expired');
  }
}

export async function liveRoute(app: Api, { database, bus, tokens }: ApiServices): Promise<void> {
  const options = { maxPayload: SOCKET_LIMITS.messageBytes, closeTimeout: CLOSE_TIMEOUT_MS };
  // The socket closes itself with the right code after an error such as an oversized message.
  await app.register(websocket, { options, errorHandler: () => undefined });
  const audience = new Audience(database);
  const awaitingPong = new WeakSet<WebSocket>();

  const recheck = (): void => void audience.recheck().catch((error: Error) => app.log.warn(error.message));

  const unsubscribe = bus.subscribe((message) => {
    if (message.kind === 'event') return audience.tell(message);
    if (message.kind === 'gap') audience.tellEveryone({ type: 'resync' });
    recheck();
  });

  const heartbeat = setInterval(() => {
    for (const socket of app.websocketServer.clients) {
      if (awaitingPong.has(socket)) socket.terminate();
      else socket.ping();
      awaitingPong.add(socket);
    }
    audience.tellEveryone({ type: 'heartbeat' });
    recheck();
  }, LIVE_HEARTBEAT_MS).unref();

  app.addHook('onClose', async () => {
    clearInterval(heartbeat);
    unsubscribe();
  });

  async function authenticate(socket: WebSocket, firstMessage: string): Promise<void> {
    try {
      await audience.admit(socket, (await tokens.verify(tokenIn(firstMessage))).sessionId);
    } catch (error) {
      if (error instanceof Refusal) turnAway(socket);
      else socket.close(CLOSE_TRY_LATER, 'unavailable');
    }
  }

  app.get('/live', { websocket: true, schema: { hide: true } }, (socket) => {
    if (app.websocketServer.clients.size > SOCKET_LIMITS.count)
      return socket.close(CLOSE_TRY_LATER, 'too_many_sockets');
    const deadline = setTimeout(() => socket.close(CLOSE_POLICY_VIOLATION, 'no_auth_message'), SOCKET_LIMITS.authMs);
    socket.on('pong', () => awaitingPong.delete(socket));
    socket.once('close', () => clearTimeout(deadline));
    socket.once('message', (data) => {
      clearTimeout(deadline);
      void authenticate(socket, data.toString());
    });
  });
}
