import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

import { MINUTE_MS, SERVER_TIME_HEADER, STEPS, toInstant } from '@dock-scheduling/domain';
import type {
  Bay,
  List,
  Location,
  NewSchedule,
  Schedule,
  ScheduleDetail,
  SignedIn,
  Step,
} from '@dock-scheduling/domain';
import axios from 'axios';

export const PASSWORD = 'stand-in';

export const OPERATOR = 'operator@acme.test';
export const OPERATOR_2 = 'operator2@acme.test';
export const COORDINATOR = 'coordinator@acme.test';
export const MANAGER = 'manager@acme.test';
export const ADMIN = 'admin@acme.test';

/** Every test starts at 09:30 on Wednesday 6 January at North DC, far from midnight. */
export const START = '2027-01-06T12:30:00.000Z';

export function minutesFromStart(minutes: number): string {
  return toInstant(Date.parse(START) + minutes * MINUTE_MS);
}

/** A one-hour slot. */
export function slotAt(minutes: number): Pick<Schedule, 'slotStart' | 'slotEnd'> {
  return { slotStart: minutesFromStart(minutes), slotEnd: minutesFromStart(minutes + 60) };
}

/** Starts the stand-in from source, on a free port. */
export async function startStandIn(repository: string): Promise<{ url: string; stop: () => Promise<void> }> {
  const command = ['--import', 'tsx', 'server/src/cli/main.ts', 'stand-in', '--port', '0'];
  const server = spawn(process.execPath, command, { cwd: repository, stdio: ['ignore', 'pipe', 'inherit'] });
  const exited = once(server, 'exit');
  const stop = async (): Promise<void> => {
    server.kill();
    await exited;
  };
  for await (const line of createInterface({ input: server.stdout })) {
    const url = /http:\/\/[\w.]+:\d+/.exec(line)?.[0];
    if (!url) continue;
    server.stdout.resume();
    return { url, stop };
  }
  throw new Error('The stand-in ended before it printed its address');
}

type Fault =
  | { path: string; times: number; status?: number; delayMs?: number; dropResponse?: boolean }
  | { dropSockets: true }
  | { expireSessions: true };

export interface ScheduleSetup extends Partial<NewSchedule> {
  /** How far to take it. Confirmed, unless given. */
  status?: 'requested' | 'confirmed' | Step;
  /** A bay's name, such as `Dock 2`. Steps past arrival need one. */
  bay?: string;
  /** The coordinator who books it, at their first location. */
  by?: string;
}

/** Sets up and inspects a stand-in through its HTTP API. */
export class StandIn {
  private readonly sessions = new Map<string, SignedIn>();
  private booked = 0;

  constructor(readonly url: string) {}

  async reset(): Promise<void> {
    this.booked = 0;
    this.sessions.clear();
    await this.send('POST', '/stand-in/reset');
    await this.setClock(START);
  }

  async setClock(now: string): Promise<void> {
    await this.send('POST', '/stand-in/clock', { now });
  }

  async advanceClock(minutes: number): Promise<void> {
    const { headers } = await axios.get(`${this.url}/health`, { proxy: false });
    await this.setClock(toInstant(Date.parse(headers[SERVER_TIME_HEADER]) + minutes * MINUTE_MS));
  }

  async inject(fault: Fault): Promise<void> {
    if ('expireSessions' in fault) this.sessions.clear();
    await this.send('POST', '/stand-in/faults', fault);
  }

  async session(email: string): Promise<SignedIn> {
    const session =
      this.sessions.get(email) ?? (await this.send<SignedIn>('POST', '/auth/sign-in', { email, password: PASSWORD }));
    this.sessions.set(email, session);
    return session;
  }

  /** Any route, as any account. Throws unless it succeeds. */
  async call<T>(email: string, method: string, path: string, body?: unknown): Promise<T> {
    return this.send<T>(method, path, body, (await this.session(email)).accessToken);
  }

  async location(email = COORDINATOR): Promise<Location> {
    const { items } = await this.call<List<Location>>(email, 'GET', '/locations');
    return items[0]!;
  }

  detail({ id }: Pick<Schedule, 'id'>, email = MANAGER): Promise<ScheduleDetail> {
    return this.call(email, 'GET', `/schedules/${id}`);
  }

  /** A write on top of the schedule's latest version. */
  async write(
    schedule: Pick<Schedule, 'id'>,
    action: string,
    body: object = {},
    email = COORDINATOR,
  ): Promise<Schedule> {
    const { updatedAt } = await this.detail(schedule, email);
    return this.call(email, 'POST', `/schedules/${schedule.id}/${action}`, { expectedUpdatedAt: updatedAt, ...body });
  }

  async bay(locationId: string, code: string): Promise<Bay> {
    const { items } = await this.call<List<Bay>>(MANAGER, 'GET', `/bays?locationId=${locationId}`);
    return items.find((bay) => bay.code === code)!;
  }

  async assignBay(schedule: Schedule, code: string, email = COORDINATOR): Promise<Schedule> {
    return this.write(schedule, 'bay', { bayId: (await this.bay(schedule.locationId, code)).id }, email);
  }

  /** Books a delivery for 10:00, with the plate TRK0001, TRK0002 and so on. */
  async book({ status = 'confirmed', bay, by = COORDINATOR, ...fields }: ScheduleSetup = {}): Promise<Schedule> {
    this.booked += 1;
    let schedule = await this.call<Schedule>(by, 'POST', '/schedules', {
      plate: `TRK${String(this.booked).padStart(4, '0')}`,
      locationId: (await this.location(by)).id,
      supplier: { name: 'Sample Foods', taxId: 'SAMPLE-1' },
      ...slotAt(30),
      driverName: 'Sam Driver',
      vehicleType: 'truck',
      cargoType: 'chilled',
      weightKg: 12_500,
      ...fields,
    });
    if (status === 'requested') return schedule;
    schedule = await this.write(schedule, 'confirm', {}, by);
    if (bay) schedule = await this.assignBay(schedule, bay, by);
    for (const step of STEPS.slice(0, STEPS.indexOf(status as Step) + 1)) {
      schedule = await this.write(schedule, 'transition', { step }, by);
    }
    return schedule;
  }

  private async send<T>(method: string, path: string, data?: unknown, token?: string): Promise<T> {
    const reply = await axios.request<T>({
      method,
      url: this.url + path,
      data: data ?? (method === 'GET' ? undefined : {}),
      headers: token ? { authorization: `Bearer ${token}` } : {},
      proxy: false,
      validateStatus: null,
    });
    if (reply.status >= 400) throw new Error(`${method} ${path} gave ${reply.status}: ${JSON.stringify(reply.data)}`);
    return reply.data;
  }
}
