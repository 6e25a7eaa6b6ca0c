/** The version of all that the phone stores. Any change but a new optional field raises it, and then both are read. */
export const FORMAT = 1;

export const SERVER_KEY = 'dock/server';
export const USER_KEY = 'dock/user';
export const CLOCK_KEY = 'dock/clock';

type Area = 'outbox' | 'photos' | 'cache' | 'location';

export interface Owner {
  server: string;
  userId: string;
}

export function areaPrefix(area: Area): string {
  return `dock/${area}/`;
}

export function ownedPrefix(area: Area, { server, userId }: Owner): string {
  return `${areaPrefix(area)}${encodeURIComponent(server)}/${userId}/`;
}

export function encodeRecord(record: object): string {
  return JSON.stringify({ format: FORMAT, ...record });
}

/** Undefined for what is missing, damaged or in another format. */
export function decodeRecord(text: string | null | undefined): unknown {
  try {
    const record: unknown = JSON.parse(text ?? 'null');
    return (record as { format?: unknown } | null)?.format === FORMAT ? record : undefined;
  } catch {
    return undefined;
  }
}
