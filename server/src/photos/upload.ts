import type { Readable } from 'node:stream';
import { finished } from 'node:stream/promises';

import { LIMITS, PHOTO_TOO_LARGE, photoFieldsSchema, type PhotoFields } from '@dock-scheduling/domain';
import type { FastifyReply, FastifyRequest } from 'fastify';

import { parseOrRefuse, Refusal } from '../refusal';

/** Room for the text parts and the form's own boundaries and headers. */
const FORM_BYTES = 64 * 1024;
/** One byte over, so that a file which is cut off at the limit is seen to be too large. */
const PART_LIMITS = { fileSize: LIMITS.photoBytes + 1, fieldSize: 4096, parts: 10 };
const DISCARD_MS = 5000;

export interface Upload extends PhotoFields {
  content: Buffer;
}

async function readFile(file: Readable): Promise<Buffer> {
  const chunks: Buffer[] = [];
  let size = 0;
  for await (const chunk of file as AsyncIterable<Buffer>) {
    size += chunk.length;
    if (size > LIMITS.photoBytes) throw new Refusal('too_large', PHOTO_TOO_LARGE);
    chunks.push(chunk);
  }
  return Buffer.concat(chunks);
}

async function readForm(request: FastifyRequest): Promise<Upload> {
  if (Number(request.headers['content-length']) > LIMITS.photoBytes + FORM_BYTES) {
    throw new Refusal('too_large', PHOTO_TOO_LARGE);
  }
  let content: Buffer | undefined;
  const fields = new Map<string, unknown>();
  for await (const part of request.parts({ limits: PART_LIMITS })) {
    if (part.type === 'field') {
      fields.set(part.fieldname, part.value);
    } else if (part.fieldname === 'file' && !content) {
      content = await readFile(part.file);
    } else {
      throw new Refusal('invalid_input', 'file: Send one photo, in the part named "file"');
    }
  }
  if (!content) throw new Refusal('invalid_input', 'file: Required');
  return { content, ...parseOrRefuse(photoFieldsSchema, Object.fromEntries(fields)) };
}

/** Many clients read no answer until they have sent everything, and closing on them would lose the refusal. */
async function discardRest({ raw }: FastifyRequest, reply: FastifyReply): Promise<void> {
  raw.unpipe().resume();
  if (reply.raw.shouldKeepAlive) return;
  await finished(raw, { signal: AbortSignal.timeout(DISCARD_MS) }).catch(() => undefined);
}

/** Reads the form's parts, in any order. The file's name and declared type count for nothing. */
export async function readUpload(request: FastifyRequest, reply: FastifyReply): Promise<Upload> {
  try {
    return await readForm(request);
  } catch (error) {
    await discardRest(request, reply);
    if (error instanceof Refusal) throw error;
    throw new Refusal('invalid_input', `file: Must come in a multipart form (${(error as Error).message})`);
  }
}
