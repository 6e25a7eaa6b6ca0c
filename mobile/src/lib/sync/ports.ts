/** All that the engine needs from a device. The app and the simulation each pass in their own. */
export interface Ports {
  storage: KeyValueStore;
  vault: Vault;
  files: PhotoFiles;
  transport: Transport;
  openSocket: OpenSocket;
  time: Time;
  newKey: () => string;
}

export interface KeyValueStore {
  keys(): Promise<readonly string[]>;
  read(keys: readonly string[]): Promise<readonly (readonly [key: string, value: string | null])[]>;
  write(key: string, value: string): Promise<void>;
  remove(key: string): Promise<void>;
}

/** Holds one secret. */
export interface Vault {
  read(): Promise<string | null>;
  write(secret: string): Promise<void>;
  remove(): Promise<void>;
}

export interface PhotoFiles {
  /** Copies a picked file to where the system does not clear it, and gives its true size in bytes. */
  keep(key: string, uri: string): Promise<number>;
  /** The file as `FormData` takes it, or null if it is gone. */
  formPart(key: string, mimeType: string): Promise<Blob | null>;
  remove(key: string): Promise<void>;
}

export interface HttpRequest {
  method: string;
  url: string;
  headers: Record<string, string>;
  body: unknown;
  signal: AbortSignal;
}

export interface HttpReply {
  status: number;
  serverTime: string | null;
  body: unknown;
}

/** Resolves for every status, and rejects only when nothing answered. */
export type Transport = (request: HttpRequest) => Promise<HttpReply>;

export interface SocketHandlers {
  onOpen(): void;
  onMessage(text: string): void;
  onClose(code: number): void;
}

export interface Socket {
  send(text: string): void;
  close(): void;
}

export type OpenSocket = (url: string, handlers: SocketHandlers) => Socket;

export type Cancel = () => void;

export interface Time {
  /** The device's clock, which may be wrong and may jump. */
  wall(): number;
  /** Never jumps, but restarts with the app and may stand still while the device sleeps. */
  steady(): number;
  after(ms: number, task: () => void): Cancel;
}
