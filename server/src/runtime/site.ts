import { startWithCommands } from '../admin/host';
import type { DatabaseTarget } from '../db/open';
import { build } from '../db/query';
import { readSetting } from '../db/settings';
import { UsageError } from '../refusal';
import type { ListenOptions, RunningServer } from './server';

/** The server for real use. */
export async function startSite(
  target: DatabaseTarget,
  options: ListenOptions,
): Promise<{ server: RunningServer; hasUsers: boolean }> {
  let hasUsers = false;
  const server = await startWithCommands({
    ...options,
    target,
    signingSecret: process.env.DOCK_SIGNING_SECRET,
    prepare: ({ database }) =>
      database.asOwner(async (tx) => {
        if (await readSetting(tx, 'demo_password')) {
          throw new UsageError("This folder holds the demo's sample data and accounts. Give serve another --data.");
        }
        hasUsers = (await tx.first(build.selectFrom('users').select('id').limit(1))) !== undefined;
      }),
  });
  return { server, hasUsers };
}
