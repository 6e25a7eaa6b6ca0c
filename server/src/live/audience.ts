import { LIVE_CLOSE_UNAUTHORIZED, type LiveEvent } from '@dock-scheduling/domain';
import type { WebSocket } from '@fastify/websocket';

import type { Database } from '../db/database';
import { prepare } from '../db/query';
import type { BusMessage } from './bus';

/** A phone this far behind is cut off. It fetches again when it reconnects. */
const MAX_BACKLOG_BYTES = 1024 * 1024;

interface Access {
  sessionId: string;
  userId: string;
  role: string;
  locationIds: string[];
}

const selectAccess = prepare<[sessionIds: string[]], Access>(`
  select s.id as "sessionId", u.id as "userId", u.role,
    array(select location_id from user_locations where user_id = u.id order by 1) as "locationIds"
  from sessions s join users u on u.id = s.user_id where s.id = any($1) and not u.disabled`);

function encode(event: LiveEvent): Buffer {
  return Buffer.from(JSON.stringify(event));
}

function send(socket: WebSocket, event: Buffer): void {
  if (socket.bufferedAmount > MAX_BACKLOG_BYTES) socket.terminate();
  else socket.send(event, { binary: false });
}

export function turnAway(socket: WebSocket): void {
  socket.close(LIVE_CLOSE_UNAUTHORIZED, 'session_expired');
}

/** The signed-in sockets of this process, and what each may hear. */
export class Audience {
  readonly #members = new Map<WebSocket, Access>();

  constructor(private readonly database: Database) {}

  async admit(socket: WebSocket, sessionId: string): Promise<void> {
    const access = (await this.#readAccess([sessionId])).get(sessionId);
    if (!access) return turnAway(socket);
    if (socket.readyState !== socket.OPEN) return;
    this.#members.set(socket, access);
    socket.once('close', () => this.#members.delete(socket));
    send(socket, encode({ type: 'ready' }));
  }

  tell({ locationId, userId, event }: Extract<BusMessage, { kind: 'event' }>): void {
    let encoded: Buffer | undefined;
    for (const [socket, access] of this.#members) {
      if (access.locationIds.includes(locationId) && (userId === undefined || userId === access.userId)) {
        send(socket, (encoded ??= encode(event)));
      }
    }
  }

  tellEveryone(event: LiveEvent): void {
    const encoded = encode(event);
    for (const socket of this.#members.keys()) send(socket, encoded);
  }

  /** Applies ended sessions, disabled users and changed roles or locations to the open sockets. */
  async recheck(): Promise<void> {
    const members = [...this.#members];
    if (members.length === 0) return;
    const current = await this.#readAccess(members.map(([, access]) => access.sessionId));
    for (const [socket, before] of members) {
      if (!this.#members.has(socket)) continue;
      const access = current.get(before.sessionId);
      if (!access) {
        this.#members.delete(socket);
        turnAway(socket);
      } else if (JSON.stringify(access) !== JSON.stringify(before)) {
        this.#members.set(socket, access);
        send(socket, encode({ type: 'resync' }));
      }
    }
  }

  async #readAccess(sessionIds: string[]): Promise<Map<string, Access>> {
    const rows = await this.database.asOwner((tx) => tx.finish(selectAccess(sessionIds)));
    return new Map(rows.map((access) => [access.sessionId, access]));
  }
}
