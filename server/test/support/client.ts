import { randomUUID } from 'node:crypto';

import { HOUR_MS, STEPS, toInstant, type Schedule, type Status } from '@dock-scheduling/domain';

import { sampleId } from '../../src/sites/sample-site';

export const NORTH = sampleId('North DC');
export const SOUTH = sampleId('South DC');
export const RIVAL = sampleId('Rival DC');

export const bayId = (code: string, location = 'North DC') => sampleId(location, code);

export interface Reply {
  status: number;
  // eslint-disable-next-line @typescript-eslint/no-explicit-any -- tests read whatever a route answers
  body: any;
  headers: Record<string, unknown>;
}

export type Method = 'GET' | 'POST' | 'PATCH' | 'DELETE';
export type Send = (method: Method, path: string, body: unknown, headers: Record<string, string>) => Promise<Reply>;

/** Sends to a server that listens. */
export function overHttp(url: string): Send {
  return async (method, path, body, headers) => {
    const type = body === undefined ? undefined : { 'content-type': 'application/json' };
    const response = await fetch(url + path, { method, headers: { ...type, ...headers }, body: JSON.stringify(body) });
    const text = await response.text();
    return {
      status: response.status,
      body: text ? JSON.parse(text) : undefined,
      headers: Object.fromEntries(response.headers),
    };
  };
}

/** The API as one user calls it. */
export class Client {
  constructor(
    private readonly transport: Send,
    readonly accessToken?: string,
    readonly refreshToken?: string,
  ) {}

  static async signIn(transport: Send, email: string, password = 'stand-in') {
    const { body } = await new Client(transport).post('/auth/sign-in', { email, password });
    return new Client(transport, body.accessToken, body.refreshToken);
  }

  send(method: Method, path: string, body?: unknown, headers: Record<string, string> = {}) {
    const token = this.accessToken && { authorization: `Bearer ${this.accessToken}` };
    return this.transport(method, path, body, { ...token, ...headers });
  }

  get(path: string) {
    return this.send('GET', path);
  }

  post(path: string, body?: unknown, key?: string) {
    return this.send('POST', path, body, key ? { 'idempotency-key': key } : {});
  }

  patch(path: string, body: unknown) {
    return this.send('PATCH', path, body);
  }

  /** Posts a write to a schedule, based on the version given. */
  write(schedule: Schedule, action: string, fields: object = {}, key?: string) {
    const base = 'after' in fields ? {} : { expectedUpdatedAt: schedule.updatedAt };
    return this.post(`/schedules/${schedule.id}/${action}`, { ...base, ...fields }, key);
  }

  async detail(schedule: Pick<Schedule, 'id'>) {
    return (await this.get(`/schedules/${schedule.id}`)).body;
  }
}

export function accepted(reply: Reply) {
  if (reply.status >= 300) throw new Error(`Refused with ${reply.status}: ${reply.body?.message}`);
  return reply.body;
}

/** A valid `POST /schedules` body for a one-hour slot. */
export function booking(slotStart: number, overrides: object = {}) {
  return {
    locationId: NORTH,
    ticketCode: randomUUID().slice(0, 13),
    supplier: { name: 'Sample Dairy', taxId: 'SAMPLE-1' },
    slotStart: toInstant(slotStart),
    slotEnd: toInstant(slotStart + HOUR_MS),
    driverName: 'Sample Driver',
    plate: 'ABC1D23',
    vehicleType: 'truck',
    cargoType: 'chilled',
    weightKg: 8400,
    ...overrides,
  };
}

/** Creates a schedule and takes it to a status. From unloading on it is in `bay`, or else in parking. */
export async function scheduleIn(
  coordinator: Client,
  status: Exclude<Status, 'no_show'>,
  body: ReturnType<typeof booking>,
  bay?: string,
): Promise<Schedule> {
  let schedule: Schedule = accepted(await coordinator.post('/schedules', body));
  const write = async (action: string, fields?: object) =>
    (schedule = accepted(await coordinator.write(schedule, action, fields)));
  if (status === 'requested') return schedule;
  if (status === 'rejected') return write('reject', { reason: 'No room' });
  if (status === 'cancelled') return write('cancel');
  if (status === 'rescheduled') return write('reschedule', { slotStart: body.slotStart, slotEnd: body.slotEnd });
  await write('confirm');
  if (bay) await write('bay', { bayId: bay });
  for (const step of STEPS) {
    if (schedule.status === status) break;
    if (step === 'unloading' && !schedule.bayId) {
      const bays = accepted(await coordinator.get(`/bays?locationId=${schedule.locationId}`)).items;
      await write('bay', { bayId: bays.at(-1).id });
    }
    await write('transition', { step });
  }
  return schedule;
}
