import { tokensSchema, userSchema, type SignedIn, type Tokens, type User } from '@dock-scheduling/domain';
import { z } from 'zod';

import { decodeRecord, encodeRecord, USER_KEY } from '../storage/layout';
import { readRecord } from '../storage/records';
import type { Ports } from '../sync/ports';
import { createSerial } from '../sync/serial';

const storedTokensSchema = tokensSchema.extend({ server: z.string(), userId: z.string() });
const storedUserSchema = z.object({ user: userSchema });

/**
 * Stores who is signed in: the tokens in the vault, and the user beside the queue. A session needs both,
 * so tokens that outlive a reinstall in the iOS keychain sign nobody in.
 */
export class SessionKeeper {
  private readonly serial = createSerial();

  constructor(private readonly ports: Pick<Ports, 'storage' | 'vault'>) {}

  async read(server: string): Promise<SignedIn | undefined> {
    const [secret, stored] = await Promise.all([
      this.ports.vault.read(),
      readRecord(this.ports.storage, USER_KEY, storedUserSchema),
    ]);
    const tokens = storedTokensSchema.safeParse(decodeRecord(secret)).data;
    if (!stored || tokens?.server !== server || tokens.userId !== stored.user.id) return undefined;
    return { accessToken: tokens.accessToken, refreshToken: tokens.refreshToken, user: stored.user };
  }

  saveTokens(server: string, userId: string, { accessToken, refreshToken }: Tokens): Promise<void> {
    return this.serial(() => this.ports.vault.write(encodeRecord({ server, userId, accessToken, refreshToken })));
  }

  saveUser(user: User): Promise<void> {
    return this.serial(() => this.ports.storage.write(USER_KEY, encodeRecord({ user })));
  }

  async forget(): Promise<void> {
    await this.serial(() => Promise.allSettled([this.ports.vault.remove(), this.ports.storage.remove(USER_KEY)]));
  }
}
