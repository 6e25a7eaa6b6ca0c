import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';

import { STEPS, type Schedule } from '@dock-scheduling/domain';
import { expect } from 'vitest';

import { accepted, bayId, booking, Client, overHttp, type Reply } from './client';

const VISIT = [
  ['confirm', {}],
  ['bay', { bayId: bayId('P1') }],
  ...STEPS.map((step) => ['transition', { step }] as const),
] as const;

/** Takes trucks from request to receipt without pause, sending each write again under its key until it is answered. */
export class GateCrew {
  acknowledged = 0;
  retries = 0;
  readonly #keysBySchedule = new Map<string, string[]>();
  readonly #lanes: Promise<void>[];
  #stopping = false;

  constructor(
    public url: string,
    private readonly accessToken: string,
  ) {
    this.#lanes = Array.from({ length: 4 }, async () => {
      while (!this.#stopping) await this.#visit();
    });
  }

  get client() {
    return new Client(overHttp(this.url), this.accessToken);
  }

  /** Waits for more writes to be acknowledged, and fails at once if a lane does. */
  async progress(writes: number) {
    const goal = this.acknowledged + writes;
    while (this.acknowledged < goal) await Promise.race([sleep(2), ...this.#lanes]);
  }

  /** Finishes the visits under way. History must then hold each acknowledged write once, in order, and no other. */
  async stopAndCheck() {
    this.#stopping = true;
    await Promise.all(this.#lanes);
    for (const [id, keys] of this.#keysBySchedule) {
      const { status, history } = await this.client.detail({ id });
      expect([status, history.map((event) => event.changeKey)]).toEqual(['received', keys]);
    }
  }

  async #visit() {
    const keys: string[] = [];
    const body = booking(Date.now());
    let schedule = await this.#persist(keys, (key) => this.client.post('/schedules', body, key));
    this.#keysBySchedule.set(schedule.id, keys);
    for (const [action, fields] of VISIT) {
      schedule = await this.#persist(keys, (key) => this.client.write(schedule, action, fields, key));
    }
  }

  async #persist(keys: string[], send: (key: string) => Promise<Reply>): Promise<Schedule> {
    const key = randomUUID();
    for (const giveUpAt = Date.now() + 90_000; Date.now() < giveUpAt; await sleep(50)) {
      const reply = await send(key).catch(() => undefined);
      if (reply && reply.status !== 503) {
        keys.push(key);
        this.acknowledged++;
        return accepted(reply);
      }
      this.retries++;
    }
    throw new Error('The server never came back');
  }
}
