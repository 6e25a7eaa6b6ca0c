import type { HttpReply, HttpRequest, Socket, SocketHandlers } from '../../../mobile/src/lib/sync/ports';
import { SERVER, ServerSocket, type Backend, type Breakdown } from './backend';

export const LATENCY_MS = 40;
const CLOSE_ABNORMAL = 1006;

/** What becomes of one request. Left empty, it goes there and back. */
export interface Fate {
  /** `lost` fails at once, and `swallowed` leaves the phone waiting. */
  request?: number | 'lost' | 'swallowed';
  reply?: number | 'lost' | 'swallowed';
  /** The server gets the same request again after this long. */
  repeatAfterMs?: number;
  /** Answers in the server's place. */
  impostor?: HttpReply;
  breakdown?: Breakdown;
}

export interface Sent extends Omit<HttpRequest, 'signal'> {
  path: string;
  at: number;
}

export const PORTAL_PAGE: HttpReply = { status: 200, serverTime: null, body: '<html>Accept our terms</html>' };

export function isWrite({ path }: Sent): boolean {
  return /^\/replay|\/(transition|bay|notes)$/.test(path);
}

/** The idempotency keys of a write, in order. */
export function keysIn(sent: Sent): string[] {
  const items = (sent.body as { items?: { key: string }[] } | undefined)?.items;
  return items?.map(({ key }) => key) ?? [sent.headers['idempotency-key'] ?? ''];
}

/** One phone's way to the server. */
export class Network {
  signal: 'good' | 'none' | 'portal' = 'good';
  fate: (request: Sent) => Fate = () => ({});
  /** Sockets do not open, while requests still go through. */
  blocksSockets = false;
  /** A live event's delay. Null loses it. */
  eventDelay: () => number | null = () => LATENCY_MS;
  onSent: (request: Sent) => void = () => undefined;
  /** Time stands still while this runs. */
  onServed: (request: Sent) => Promise<void> | void = () => undefined;
  onReplied: (request: Sent, reply: HttpReply) => void = () => undefined;
  private readonly sockets = new Set<ServerSocket>();

  constructor(private readonly backend: Backend) {}

  /** `isListening` is false once the app that asked has been killed. */
  send({ signal, ...request }: HttpRequest, isListening: () => boolean): Promise<HttpReply> {
    const { timeline } = this.backend;
    const sent = { ...request, path: request.url.slice(SERVER.length), at: timeline.now };
    this.onSent(sent);
    const fate: Fate = {
      good: this.fate,
      none: () => ({ request: 'lost' }) as const,
      portal: () => ({ impostor: PORTAL_PAGE }),
    }[this.signal](sent);

    return new Promise((resolve, reject) => {
      const tell = (ms: number, reply: HttpReply | null): void =>
        void timeline.after(ms, () => {
          if (!isListening() || signal.aborted) return;
          if (!reply || this.signal === 'none') return reject(new Error('Network error'));
          this.onReplied(sent, reply);
          resolve(reply);
        });
      const serve = async (): Promise<HttpReply> => {
        const reply = await this.backend.answer(request, fate.breakdown);
        await this.onServed(sent);
        return reply;
      };

      const { request: there = LATENCY_MS, reply: back = LATENCY_MS } = fate;
      if (fate.impostor) return tell(LATENCY_MS, fate.impostor);
      if (there === 'lost') return tell(1, null);
      if (there === 'swallowed') return;
      if (fate.repeatAfterMs !== undefined) timeline.after(there + fate.repeatAfterMs, serve);
      timeline.after(there, async () => {
        const reply = await serve();
        if (back === 'lost') tell(LATENCY_MS, null);
        else if (back !== 'swallowed') tell(back, reply);
      });
    });
  }

  /** Without a signal a socket stays open and falls silent, as a real one does. */
  openSocket(handlers: SocketHandlers, isListening: () => boolean): Socket {
    const { timeline } = this.backend;
    const far = new ServerSocket();
    const tell = (ms: number, task: () => void): void => void timeline.after(ms, () => isListening() && task());
    if (this.signal !== 'good' || this.blocksSockets) {
      tell(LATENCY_MS, () => handlers.onClose(CLOSE_ABNORMAL));
      return { send: () => undefined, close: () => undefined };
    }
    this.sockets.add(far);
    far.on('outgoing', (text: string) => {
      const delay = this.signal === 'good' ? this.eventDelay() : null;
      if (delay !== null) tell(delay, () => handlers.onMessage(text));
    });
    far.once('close', (code: number) => {
      this.sockets.delete(far);
      tell(LATENCY_MS, () => handlers.onClose(code));
    });
    tell(LATENCY_MS, () => handlers.onOpen());
    return {
      send: (text) => void timeline.after(LATENCY_MS, () => this.backend.admit(far, JSON.parse(text).accessToken)),
      close: () => far.close(CLOSE_ABNORMAL),
    };
  }

  dropSockets(): void {
    for (const socket of this.sockets) socket.close(CLOSE_ABNORMAL);
  }
}
