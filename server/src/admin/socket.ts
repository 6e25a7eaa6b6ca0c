import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { chmodSync, mkdirSync, mkdtempSync, realpathSync, rmSync, symlinkSync } from 'node:fs';
import { connect, createServer, type Socket } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { VERSION } from '../package-root';
import { UsageError } from '../refusal';
import type { Services } from '../services';
import { readLines, writeLine } from './lines';
import { runOperation, type OperationName, type Perform } from './operations';

/** The shortest limit among the systems, which cut a longer path short without a word. */
const MAX_PATH_BYTES = 103;
const SHUTDOWN_GRACE_MS = 15_000;

interface Request {
  version: string;
  name: OperationName;
  input: unknown;
}

type Reply = { line: string } | { result: unknown } | { error: string };

function controlDir(dataDir: string): string {
  return join(dataDir, 'control');
}

async function withSocketPath<T>(dataDir: string, use: (path: string) => Promise<T>): Promise<T> {
  if (process.platform === 'win32') {
    return use(`\\\\.\\pipe\\dock-${createHash('sha256').update(realpathSync(dataDir)).digest('hex')}`);
  }
  const path = join(controlDir(dataDir), 'socket');
  if (Buffer.byteLength(path) <= MAX_PATH_BYTES) return use(path);
  const shortDir = mkdtempSync(join(tmpdir(), 'dock-'));
  try {
    symlinkSync(controlDir(dataDir), join(shortDir, 'to'));
    return await use(join(shortDir, 'to', 'socket'));
  } finally {
    rmSync(shortDir, { recursive: true });
  }
}

async function answer(socket: Socket, services: Services): Promise<void> {
  const send = (reply: Reply): Promise<void> => writeLine(socket, JSON.stringify(reply));
  for await (const text of readLines(socket)) {
    try {
      const { version, name, input } = JSON.parse(text) as Request;
      if (version !== VERSION) {
        throw new UsageError(`The running server is release ${VERSION} and this command is ${version}. Restart it.`);
      }
      await send({ result: await runOperation({ ...services, emit: (line) => send({ line }) }, name, input) });
    } catch (error) {
      await send({ error: (error as Error).message });
    }
  }
}

/**
 * Only one process can have the embedded database open, so the server runs the commands' operations for them.
 * Call it while holding the folder's lock. The function returned stops it.
 */
export async function listenForCommands(dataDir: string, services: Services): Promise<() => Promise<void>> {
  // Made anew, which also clears what a crash left. Only the folder's owner can get through it to the socket.
  const removeSocket = (): void => rmSync(controlDir(dataDir), { recursive: true, force: true });
  removeSocket();
  mkdirSync(controlDir(dataDir), { mode: 0o700 });

  const conversations = new Map<Socket, Promise<unknown>>();
  const server = createServer((socket) => {
    // A command that was interrupted is no fault of the server's.
    socket.on('error', () => undefined);
    const ended = answer(socket, services).catch(() => socket.destroy());
    conversations.set(
      socket,
      ended.finally(() => conversations.delete(socket)),
    );
  });
  await withSocketPath(dataDir, async (path) => {
    await once(server.listen(path), 'listening');
    if (process.platform !== 'win32') chmodSync(path, 0o600);
  });

  return async () => {
    server.close();
    removeSocket();
    const cutOff = setTimeout(() => conversations.forEach((_, socket) => socket.destroy()), SHUTDOWN_GRACE_MS);
    await Promise.all(conversations.values());
    clearTimeout(cutOff);
  };
}

export interface Connection {
  perform: Perform;
  close: () => Promise<void>;
}

function openSocket(dataDir: string): Promise<Socket | undefined> {
  return withSocketPath(dataDir, async (path) => {
    const socket = connect(path);
    await once(socket, 'connect');
    return socket.on('error', () => undefined);
  }).catch((error: NodeJS.ErrnoException) => {
    if (['ENOENT', 'ECONNREFUSED', 'ECONNRESET'].includes(error.code ?? '')) return undefined;
    throw error;
  });
}

/** Undefined unless a server is running on the folder. */
export async function connectToServer(dataDir: string): Promise<Connection | undefined> {
  const socket = await openSocket(dataDir);
  if (!socket) return undefined;
  const replies = readLines(socket);

  const perform: Perform = async (name, input, onLine) => {
    socket.write(`${JSON.stringify({ version: VERSION, name, input } satisfies Request)}\n`);
    for (;;) {
      const next = await replies.next().catch(() => undefined);
      if (!next || next.done) {
        throw new UsageError('The server stopped before it answered. It is safe to run the command again.');
      }
      const reply = JSON.parse(next.value) as Reply;
      if ('error' in reply) throw new UsageError(reply.error);
      if ('result' in reply) return reply.result as never;
      await onLine?.(reply.line);
    }
  };
  return { perform, close: async () => void socket.destroy() };
}
