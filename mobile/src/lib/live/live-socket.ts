import { LIVE_CLOSE_UNAUTHORIZED, LIVE_HEARTBEAT_MS, scheduleSchema, type LiveEvent } from '@dock-scheduling/domain';

import type { Session } from '../session/session';
import type { Cancel, Ports, Socket } from '../sync/ports';
import { backoffMs } from '../sync/retry-loop';
import { ignore } from '../sync/serial';
import { Signal } from '../sync/signal';

const CONNECT_TIMEOUT_MS = 10_000;
const SILENCE_LIMIT_MS = 2.5 * LIVE_HEARTBEAT_MS;
const LONGEST_PAUSE_MS = 30_000;

function readEvent(text: string): LiveEvent | undefined {
  try {
    const event = JSON.parse(text) as LiveEvent;
    return event.type === 'schedule.updated' ? { ...event, schedule: scheduleSchema.parse(event.schedule) } : event;
  } catch {
    return undefined;
  }
}

/** Keeps `/live` open for one session, and notices when it has died without closing. */
export class LiveSocket {
  isUp = false;
  readonly events = new Signal<LiveEvent>();
  /** A socket that was up has gone. */
  readonly dropped = new Signal();
  private socket: Socket | null = null;
  /** Either the watchdog of the open socket, or the pause before the next. */
  private cancelTimer: Cancel | null = null;
  private failures = 0;

  constructor(
    private readonly session: Session,
    private readonly ports: Pick<Ports, 'openSocket' | 'time'>,
  ) {}

  /** Does nothing while a socket is open or opening. */
  connect(): void {
    if (this.socket || this.session.hasEnded) return;
    const { tokens, owner } = this.session;
    const socket: Socket = this.ports.openSocket(`${owner.server.replace(/^http/, 'ws')}/live`, {
      onOpen: () => {
        if (socket === this.socket) socket.send(JSON.stringify({ type: 'auth', accessToken: tokens.accessToken }));
      },
      onMessage: (text) => {
        if (socket === this.socket) this.receive(text);
      },
      onClose: (code) => {
        if (socket !== this.socket) return;
        if (code === LIVE_CLOSE_UNAUTHORIZED) this.session.renew(tokens).catch(ignore);
        this.retry();
      },
    });
    this.socket = socket;
    this.setTimer(CONNECT_TIMEOUT_MS, () => this.retry());
  }

  close(): void {
    const { socket } = this;
    this.socket = null;
    this.isUp = false;
    this.cancelTimer?.();
    socket?.close();
  }

  private receive(text: string): void {
    const event = readEvent(text);
    if (!event) return;
    if (event.type === 'ready') this.isUp = true;
    if (event.type === 'heartbeat') this.failures = 0;
    this.setTimer(SILENCE_LIMIT_MS, () => this.retry());
    this.events.emit(event);
  }

  private retry(): void {
    const wasUp = this.isUp;
    this.close();
    this.failures += 1;
    this.setTimer(backoffMs(this.failures, LONGEST_PAUSE_MS), () => this.connect());
    if (wasUp) this.dropped.emit();
  }

  private setTimer(ms: number, task: () => void): void {
    this.cancelTimer?.();
    this.cancelTimer = this.ports.time.after(ms, task);
  }
}
