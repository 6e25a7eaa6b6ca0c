import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';

import pg from 'pg';

import type { Database } from '../db/database';
import { connectionConfig } from '../db/postgres';
import { prepare } from '../db/query';
import { LiveBus, resync, type BusMessage } from './bus';

const CHANNEL = 'dock_live';
/** NOTIFY takes under 8,000 bytes. The rest is room for the envelope. */
const PAYLOAD_BYTES = 7800;
/** Messages that are published within this time share one NOTIFY. */
const GATHER_MS = 5;
const RETRY_MS = 500;
const PROBE_MS = 15_000;

const notify = prepare<[payloads: string[]]>(`select pg_notify('${CHANNEL}', payload) from unnest($1::text[]) payload`);

function encode(message: BusMessage): string {
  const text = JSON.stringify(message);
  const fits = message.kind !== 'event' || Buffer.byteLength(text) <= PAYLOAD_BYTES;
  return fits ? text : JSON.stringify(resync(message.locationId));
}

function pack(senderId: string, messages: readonly BusMessage[]): string[] {
  const packets: string[][] = [];
  let room = 0;
  for (const text of messages.map(encode)) {
    const size = Buffer.byteLength(text) + 1;
    if (size > room) {
      packets.push([]);
      room = PAYLOAD_BYTES;
    }
    packets.at(-1)?.push(text);
    room -= size;
  }
  return packets.map((texts) => `${senderId}[${texts.join(',')}]`);
}

/**
 * Also carries the news to the other instances on the same PostgreSQL. It notifies after the commit,
 * because NOTIFY inside a transaction makes all commits take turns.
 */
export class SharedBus extends LiveBus {
  readonly #id = randomUUID();
  #unsent: BusMessage[] = [];
  #sending: Promise<void> | undefined;
  #listener: pg.Client | undefined;
  #closed = false;

  constructor(private readonly database: Database) {
    super();
  }

  override publish(messages: readonly BusMessage[]): void {
    if (messages.length === 0) return;
    this.deliver(messages);
    this.#unsent.push(...messages);
    this.#sending ??= this.#sendUnsent();
  }

  /** Starts hearing the other instances, and keeps doing so across restarts of the database. */
  async listen(url: string): Promise<void> {
    const listener = new pg.Client({ ...connectionConfig(url), query_timeout: PROBE_MS });
    listener.on('error', () => undefined);
    listener.on('notification', ({ payload = '' }) => {
      if (!payload.startsWith(this.#id)) this.deliver(JSON.parse(payload.slice(this.#id.length)) as BusMessage[]);
    });
    try {
      await listener.connect();
      await listener.query(`listen ${CHANNEL}`);
    } catch (error) {
      await listener.end();
      throw error;
    }
    // A connection that only listens would never notice that its peer has vanished.
    const probe = setInterval(() => void listener.query('select').catch(() => listener.end()), PROBE_MS);
    listener.once('end', () => {
      clearInterval(probe);
      void this.#listenAgain(url);
    });
    this.#listener = listener;
    if (this.#closed) await listener.end();
  }

  override async close(): Promise<void> {
    this.#closed = true;
    await this.#sending;
    await this.#listener?.end();
    await super.close();
  }

  async #listenAgain(url: string): Promise<void> {
    while (!this.#closed) {
      try {
        await this.listen(url);
        this.deliver([{ kind: 'gap' }]);
        return;
      } catch {
        await sleep(RETRY_MS);
      }
    }
  }

  async #sendUnsent(): Promise<void> {
    while (this.#unsent.length > 0) {
      await sleep(GATHER_MS);
      const payloads = pack(this.#id, this.#unsent.splice(0));
      try {
        await this.database.runAlone(notify(payloads));
      } catch {
        if (this.#closed) break;
        await sleep(RETRY_MS);
        this.#unsent = [{ kind: 'gap' }];
      }
    }
    this.#sending = undefined;
  }
}
