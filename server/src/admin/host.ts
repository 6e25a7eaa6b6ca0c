import { setTimeout as sleep } from 'node:timers/promises';

import { DataFolderInUse } from '../db/data-folder';
import { startServer, type RunningServer, type ServerOptions } from '../runtime/server';
import { connectToServer, listenForCommands } from './socket';

const RETRY_MS = 200;
const LONGEST_WAIT_MS = 15_000;

/** Another server on the folder is refused at once, but a command that has it for a moment is waited for. */
async function startWhenFree(options: ServerOptions, dataDir: string): Promise<RunningServer> {
  for (let waited = 0; ; waited += RETRY_MS) {
    try {
      return await startServer(options);
    } catch (error) {
      if (!(error instanceof DataFolderInUse)) throw error;
      const otherServer = await connectToServer(dataDir);
      await otherServer?.close();
      if (otherServer || waited >= LONGEST_WAIT_MS) throw error;
    }
    await sleep(RETRY_MS);
  }
}

/** Starts a server that the administration commands can work beside. */
export async function startWithCommands(options: ServerOptions): Promise<RunningServer> {
  if (options.target.kind !== 'embedded') return startServer(options);
  const { dataDir } = options.target;
  const server = await startWhenFree(options, dataDir);
  const stopListening = await listenForCommands(dataDir, server.services).catch((error: Error) => {
    // Some shared and mounted file systems hold no sockets. That is no reason to stop a shift.
    console.error(`Commands will work only while this server is stopped: ${error.message}`);
    return async (): Promise<void> => undefined;
  });
  let closing: Promise<void> | undefined;
  return { ...server, close: () => (closing ??= stopListening().then(server.close)) };
}
