import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { packagePath } from '../../src/package-root';
import { Client, overHttp } from '../support/client';

export const RELEASES_DIR = packagePath('server/test/stored/releases');
export const READER = 'operator@acme.test';

const sha256 = (content: Buffer | string) => createHash('sha256').update(content).digest('hex');

export function migrationHash(name: string) {
  return sha256(readFileSync(packagePath(`server/migrations/${name}`), 'utf8').replaceAll('\r\n', '\n'));
}

/** Signs in and reads all that a user can see, with each photo as its hash. */
export async function readEverything(url: string) {
  const client = await Client.signIn(overHttp(url), READER);
  const read = async (path: string) => (await client.get(path)).body;
  const headers = { authorization: `Bearer ${client.accessToken}` };
  const download = async (path: string) =>
    sha256(Buffer.from(await (await fetch(url + path, { headers })).arrayBuffer()));
  const search = async (type: string) =>
    (await read(`/search?type=${type}&q=STORED&from=2027-01-01&to=2027-01-31`)).items;

  const schedules = await Promise.all((await search('schedules')).map((found: { id: string }) => client.detail(found)));
  const attachments = schedules.flatMap((schedule) => schedule.attachments);
  return {
    user: await read('/me'),
    locations: await read('/locations'),
    bays: await read('/bays'),
    inbox: await read('/notifications'),
    orders: await search('orders'),
    invoices: await search('invoices'),
    schedules,
    photos: await Promise.all(attachments.flatMap((photo) => [download(photo.url), download(photo.thumbnailUrl)])),
  };
}
