import { promisify } from 'node:util';
import { gzip, type ZlibOptions } from 'node:zlib';

import { negotiate } from '@fastify/accept-negotiator';
import type { FastifyReply } from 'fastify';

/** Replies cross a weak signal. The fastest level already makes a Panel a sixth of its size. */
export const GZIP_OPTIONS: ZlibOptions = { level: 1, chunkSize: 64 * 1024 };

/** A reply that many requests share, encoded and compressed once. */
export class ReusableJson {
  readonly bytes: Buffer;
  #gzipped: Promise<Buffer> | undefined;

  constructor(json: string) {
    this.bytes = Buffer.from(json);
  }

  async send(reply: FastifyReply): Promise<FastifyReply> {
    reply.type('application/json; charset=utf-8');
    if (!negotiate(reply.request.headers['accept-encoding'] ?? '', ['gzip'])) return reply.send(this.bytes);
    const gzipped = await (this.#gzipped ??= promisify(gzip)(this.bytes, GZIP_OPTIONS));
    return reply.header('content-encoding', 'gzip').send(gzipped);
  }
}
