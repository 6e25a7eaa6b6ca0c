import { tokensSchema, type SignedIn, type Tokens, type User } from '@dock-scheduling/domain';

import { ApiError } from '../http/api-error';
import type { ServerLink } from '../http/server-link';
import type { Owner } from '../storage/layout';
import { ignore } from '../sync/serial';
import { Signal } from '../sync/signal';
import type { ApiCall } from '../sync/types';
import type { SessionKeeper } from './session-keeper';

function isUnauthorized(error: unknown): boolean {
  return error instanceof ApiError && error.status === 401;
}

/** One sign-in of one user. Every request goes through the session it was made in, and ends with it. */
export class Session {
  readonly owner: Owner;
  user: User;
  tokens: Tokens;
  /** The user's record or the access token has changed. */
  readonly changed = new Signal();
  /** The server has refused to renew the session. */
  readonly expired = new Signal();
  private readonly lifetime = new AbortController();
  private renewal: Promise<void> | null = null;

  constructor(
    { user, ...tokens }: SignedIn,
    private readonly link: ServerLink,
    private readonly keeper: SessionKeeper,
  ) {
    this.owner = { server: link.server, userId: user.id };
    this.user = user;
    this.tokens = tokens;
  }

  get hasEnded(): boolean {
    return this.lifetime.signal.aborted;
  }

  /** A call given as a function is made anew for the attempt after a renewal. */
  async request<T = void>(call: ApiCall<T> | (() => ApiCall<T>)): Promise<T> {
    const attempt = (): Promise<T> =>
      this.link.call(typeof call === 'function' ? call() : call, {
        accessToken: this.tokens.accessToken,
        ended: this.lifetime.signal,
      });
    const used = this.tokens;
    try {
      return await attempt();
    } catch (error) {
      if (!isUnauthorized(error)) throw error;
      await this.renew(used);
      return attempt();
    }
  }

  /** Replaces tokens that the server has turned down, once for all who used them. */
  renew(refused: Tokens): Promise<void> {
    if (refused !== this.tokens) return Promise.resolve();
    this.renewal ??= this.refresh().finally(() => {
      this.renewal = null;
    });
    return this.renewal;
  }

  updateUser(user: User): void {
    if (this.hasEnded || JSON.stringify(user) === JSON.stringify(this.user)) return;
    this.user = user;
    this.keeper.saveUser(user).catch(ignore);
    this.changed.emit();
  }

  end(): void {
    this.lifetime.abort();
  }

  private async refresh(): Promise<void> {
    const body = { refreshToken: this.tokens.refreshToken };
    try {
      this.tokens = await this.link.call(
        { method: 'POST', path: '/auth/refresh', body, schema: tokensSchema },
        { ended: this.lifetime.signal },
      );
    } catch (error) {
      if (isUnauthorized(error)) {
        this.expired.emit();
        throw new ApiError('signed_out');
      }
      // Whatever else went wrong with the renewal is no verdict on the caller's own request.
      throw error instanceof ApiError && error.status !== null
        ? new ApiError('unavailable', 503, error.message)
        : error;
    }
    if (this.hasEnded) return;
    // If this fails, the stored refresh token still works at the next start.
    this.keeper.saveTokens(this.owner.server, this.owner.userId, this.tokens).catch(ignore);
    this.changed.emit();
  }
}
