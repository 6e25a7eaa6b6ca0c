import { randomBytes, webcrypto } from 'node:crypto';

import { MINUTE_MS } from '@dock-scheduling/domain';
import { jwtVerify, SignJWT } from 'jose';

import type { Database, Identity } from '../db/database';
import { settleSetting } from '../db/settings';
import { Refusal, UsageError } from '../refusal';
import type { Clock } from '../services';

const ACCESS_TOKEN_MS = 15 * MINUTE_MS;
const MIN_SECRET_LENGTH = 32;
const REMEMBERED_TOKENS = 5000;

interface Verified extends Identity {
  expiresAt: number;
}

/** A token names a session and nothing else. The role and locations are read anew for every request. */
export class AccessTokens {
  /** A phone sends one token for a quarter of an hour, so its signature is checked once. */
  readonly #verified = new Map<string, Verified>();

  private constructor(
    private readonly key: webcrypto.CryptoKey,
    /** The clock that tokens and sessions expire by. */
    readonly now: Clock,
  ) {}

  /** Without a configured secret, one is generated and kept in the database, where every instance finds it. */
  static async open(database: Database, now: Clock, configuredSecret?: string): Promise<AccessTokens> {
    const secret =
      configuredSecret ??
      (await database.asOwner((tx) => settleSetting(tx, 'signing_secret', randomBytes(32).toString('base64url'))));
    if (secret.length < MIN_SECRET_LENGTH) {
      throw new UsageError(`DOCK_SIGNING_SECRET must have at least ${MIN_SECRET_LENGTH} characters.`);
    }
    const algorithm = { name: 'HMAC', hash: 'SHA-256' };
    const key = await webcrypto.subtle.importKey('raw', Buffer.from(secret), algorithm, false, ['sign', 'verify']);
    return new AccessTokens(key, now);
  }

  issue({ sessionId }: Identity): Promise<string> {
    return new SignJWT({ sid: sessionId })
      .setProtectedHeader({ alg: 'HS256' })
      .setExpirationTime(new Date(this.now() + ACCESS_TOKEN_MS))
      .sign(this.key);
  }

  async verify(token: string): Promise<Identity> {
    const verified = this.#verified.get(token) ?? (await this.#checkSignature(token));
    if (verified.expiresAt <= this.now()) throw new Refusal('session_expired');
    return verified;
  }

  async #checkSignature(token: string): Promise<Verified> {
    const options = { algorithms: ['HS256'], currentDate: new Date(this.now()), requiredClaims: ['sid', 'exp'] };
    const { payload } = await jwtVerify<{ sid: string; exp: number }>(token, this.key, options).catch(() => {
      throw new Refusal('session_expired');
    });
    const verified = { sessionId: payload.sid, expiresAt: payload.exp * 1000 };
    if (this.#verified.size >= REMEMBERED_TOKENS) this.#verified.clear();
    this.#verified.set(token, verified);
    return verified;
  }
}
