import { SERVER_TIME_HEADER } from '@dock-scheduling/domain';
import { create } from 'axios';

import type { HttpReply, HttpRequest } from '../sync/ports';

const client = create({ validateStatus: null });

export async function axiosTransport({ method, url, headers, body, signal }: HttpRequest): Promise<HttpReply> {
  // Left alone, axios labels a form as URL-encoded in React Native, and an empty POST everywhere.
  const contentType = body instanceof FormData ? 'multipart/form-data' : body !== undefined && 'application/json';
  const reply = await client.request<unknown>({
    method,
    url,
    headers: { ...headers, 'Content-Type': contentType },
    data: body,
    signal,
  });
  const serverTime: unknown = reply.headers[SERVER_TIME_HEADER];
  return { status: reply.status, serverTime: typeof serverTime === 'string' ? serverTime : null, body: reply.data };
}
