import { ERRORS, IDEMPOTENCY_HEADER } from '@dock-scheduling/domain';

import type { HttpReply, Ports } from '../sync/ports';
import { RetryLoop } from '../sync/retry-loop';
import type { ServerClock } from '../sync/server-clock';
import { Signal } from '../sync/signal';
import type { ApiCall } from '../sync/types';
import { ApiError, errorFromReply } from './api-error';

const TIMEOUT_MS = 10_000;
const LONGEST_PROBE_PAUSE_MS = 4000;

export interface Credentials {
  accessToken?: string;
  /** Aborts when the session that the call belongs to ends. */
  ended?: AbortSignal;
}

function queryString(query: ApiCall<unknown>['query'] = {}): string {
  const pairs = Object.entries(query).flatMap(([name, value]) =>
    value === undefined ? [] : [`${name}=${encodeURIComponent(value)}`],
  );
  return pairs.length > 0 ? `?${pairs.join('&')}` : '';
}

/** Talks to one server, and knows from its replies whether it is there and what time it is. */
export class ServerLink {
  /** Our API does not answer. The system's network flag has no say in this. */
  offline = false;
  readonly changed = new Signal();
  private readonly watch: RetryLoop;

  constructor(
    readonly server: string,
    private readonly ports: Pick<Ports, 'transport' | 'time'>,
    private readonly clock: ServerClock,
  ) {
    this.watch = new RetryLoop(ports.time, LONGEST_PROBE_PAUSE_MS, async () => {
      if (!(await this.isHealthy())) throw new ApiError('unreachable');
    });
  }

  /** Finds out now whether the server is there, and keeps asking until it is. */
  check(): Promise<void> {
    return this.watch.hurry();
  }

  async isHealthy(): Promise<boolean> {
    try {
      await this.call({ path: '/health' });
      return true;
    } catch {
      this.setOffline(true);
      return false;
    }
  }

  /** Ends with the server having vouched for the clock, or offline. */
  async confirmClock(): Promise<void> {
    await this.isHealthy();
    if (!this.clock.isConfirmed() && !this.offline) throw new ApiError('timeout');
  }

  close(): void {
    this.watch.stop();
  }

  async call<T = void>(call: ApiCall<T>, credentials: Credentials = {}): Promise<T> {
    const readClock = this.clock.startExchange();
    const reply = await this.exchange(call, credentials);
    const serverTime = Date.parse(reply.serverTime ?? '');
    // Without our header it is a captive portal's page or a proxy's, whatever its status says.
    if (Number.isNaN(serverTime)) throw this.noAnswer('unreachable');
    readClock(serverTime);
    if (reply.status < 500) this.setOffline(false);
    if (reply.status >= 300) throw errorFromReply(reply.status, reply.body);
    if (!call.schema) return undefined as T;
    const parsed = call.schema.safeParse(reply.body);
    if (!parsed.success) throw new ApiError('server_error', reply.status, ERRORS.server_error.message);
    return parsed.data;
  }

  private exchange(call: ApiCall<unknown>, { accessToken, ended }: Credentials): Promise<HttpReply> {
    const headers: Record<string, string> = {};
    if (accessToken) headers.authorization = `Bearer ${accessToken}`;
    if (call.idempotencyKey) headers[IDEMPOTENCY_HEADER] = call.idempotencyKey;
    const url = this.server + call.path + queryString(call.query);
    const request = new AbortController();

    return new Promise((resolve, reject) => {
      let open = true;
      const finish = (settle: () => void): void => {
        if (!open) return;
        open = false;
        cancelTimeout();
        ended?.removeEventListener('abort', onEnded);
        call.signal?.removeEventListener('abort', onCancelled);
        settle();
      };
      const giveUp = (reason: () => ApiError): void =>
        finish(() => {
          request.abort();
          reject(reason());
        });
      const onEnded = (): void => giveUp(() => new ApiError('signed_out'));
      const onCancelled = (): void => giveUp(() => new ApiError('unreachable'));
      const cancelTimeout = this.ports.time.after(call.timeoutMs ?? TIMEOUT_MS, () =>
        giveUp(() => this.noAnswer('timeout')),
      );
      if (ended?.aborted) return onEnded();
      if (call.signal?.aborted) return onCancelled();
      ended?.addEventListener('abort', onEnded);
      call.signal?.addEventListener('abort', onCancelled);
      this.ports
        .transport({ method: call.method ?? 'GET', url, headers, body: call.body, signal: request.signal })
        .then(
          (reply) => finish(() => resolve(reply)),
          () => giveUp(() => this.noAnswer('unreachable')),
        );
    });
  }

  private noAnswer(code: 'unreachable' | 'timeout'): ApiError {
    this.setOffline(true);
    return new ApiError(code);
  }

  private setOffline(offline: boolean): void {
    if (offline === this.offline) return;
    this.offline = offline;
    if (offline) this.watch.wake();
    this.changed.emit();
  }
}
