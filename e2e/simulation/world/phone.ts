import { SyncEngine } from '../../../mobile/src/lib/sync/engine';
import type { Ports } from '../../../mobile/src/lib/sync/ports';
import { SERVER, type Backend } from './backend';
import { Network } from './network';
import type { Timeline } from './timeline';

export const VAULT_KEY = 'vault';

export interface DiskOperation {
  kind: 'read' | 'write' | 'remove';
  key: string;
}

/** A device that runs the app's real engine. Its storage outlives the app, and nothing else does. */
export class Phone {
  readonly network: Network;
  readonly disk = new Map<string, string>();
  /** The app's own folder, which the system never clears. */
  readonly documents = new Map<string, Blob>();
  /** Where a picker leaves its files. */
  readonly cacheFolder = new Map<string, Blob>();
  clockErrorMs = 0;
  /** How long the device has slept, which its steady clock does not count. */
  sleptMs = 0;
  diskDelay: () => number = () => 2;
  diskFails: (operation: DiskOperation) => boolean = () => false;
  /** Called on either side of everything that the app awaits, so that it can be killed there. */
  onAwait: () => void = () => undefined;
  engine!: SyncEngine;
  private life: { isAlive: boolean } = { isAlive: false };
  private diskFreeAt = 0;
  private readonly timeline: Timeline;

  constructor(
    backend: Backend,
    public newKey: () => string,
  ) {
    this.timeline = backend.timeline;
    this.network = new Network(backend);
  }

  get isRunning(): boolean {
    return this.life.isAlive;
  }

  /** Call `engine.start()` next. */
  launch(): SyncEngine {
    this.kill();
    this.life = { isAlive: true };
    this.engine = new SyncEngine(this.portsFor(this.life), SERVER);
    return this.engine;
  }

  /** Nothing that the app awaits ever answers. Requests already sent travel on. */
  kill(): void {
    this.life.isAlive = false;
    this.network.dropSockets();
  }

  private portsFor(life: { isAlive: boolean }): Ports {
    const { timeline, disk, documents } = this;
    const launchedAt = timeline.now - this.sleptMs;
    const survives = (): boolean => {
      if (life.isAlive) this.onAwait();
      return life.isAlive;
    };
    const onDisk = <T>(kind: DiskOperation['kind'], key: string, work: () => T): Promise<T> =>
      new Promise((resolve, reject) => {
        if (!life.isAlive) return;
        this.diskFreeAt = Math.max(this.diskFreeAt, timeline.now) + this.diskDelay();
        timeline.after(this.diskFreeAt - timeline.now, () => {
          if (!survives()) return;
          if (this.diskFails({ kind, key })) return reject(new Error('Storage failed'));
          const result = work();
          if (survives()) resolve(result);
        });
      });
    const write = (key: string, value: string): Promise<void> => onDisk('write', key, () => void disk.set(key, value));
    const remove = (key: string): Promise<void> => onDisk('remove', key, () => void disk.delete(key));

    return {
      storage: {
        keys: () => onDisk('read', '', () => [...disk.keys()]),
        read: (keys) => onDisk('read', keys[0] ?? '', () => keys.map((key) => [key, disk.get(key) ?? null] as const)),
        write,
        remove,
      },
      vault: {
        read: () => onDisk('read', VAULT_KEY, () => disk.get(VAULT_KEY) ?? null),
        write: (secret) => write(VAULT_KEY, secret),
        remove: () => remove(VAULT_KEY),
      },
      files: {
        keep: (key, uri) =>
          onDisk('write', key, () => {
            const file = this.cacheFolder.get(uri) ?? new Blob([]);
            documents.set(key, file);
            return file.size;
          }),
        formPart: (key) => onDisk('read', key, () => documents.get(key) ?? null),
        remove: (key) => onDisk('remove', key, () => void documents.delete(key)),
      },
      transport: (request) => (survives() ? this.network.send(request, survives) : new Promise(() => undefined)),
      openSocket: (_url, handlers) =>
        life.isAlive
          ? this.network.openSocket(handlers, () => life.isAlive)
          : { send: () => undefined, close: () => undefined },
      time: {
        wall: () => timeline.now + this.clockErrorMs,
        steady: () => timeline.now - this.sleptMs - launchedAt,
        after: (ms, task) => timeline.after(ms, () => void (life.isAlive && task())),
      },
      newKey: () => this.newKey(),
    };
  }
}
