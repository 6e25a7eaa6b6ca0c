import { EventEmitter, once } from 'node:events';
import { request } from 'node:http';
import { text } from 'node:stream/consumers';

import { File } from 'expo-file-system';
import convertRequestBody from 'react-native/Libraries/Network/convertRequestBody';

import { signal } from './signal';

interface FormPart {
  headers: Record<string, string>;
  string?: string;
  uri?: string;
}

const BOUNDARY = 'native-form-boundary';

const events = new EventEmitter().setMaxListeners(0);
const underway = new Map<number, AbortController>();
let lastId = 0;

function multipart(parts: FormPart[]) {
  const chunks = parts.flatMap(({ headers, string, uri }) => {
    if (uri && !headers['content-type']) throw new Error('Binary FormData part needs a content-type header.');
    const head = Object.entries(headers).map(([name, value]) => `${name}: ${value}\r\n`);
    return [`--${BOUNDARY}\r\n${head.join('')}\r\n`, string ?? new File(uri!).bytesSync(), '\r\n'];
  });
  return Buffer.concat([...chunks, `--${BOUNDARY}--\r\n`].map((chunk) => Buffer.from(chunk)));
}

async function exchange(id: number, method: string, url: string, headers: Record<string, string>, data: unknown) {
  if (!signal.online) throw new Error('The Internet connection appears to be offline.');
  const { string, formData } = convertRequestBody(data) ?? {};
  const call = request(url, { method, headers, signal: underway.get(id)!.signal });
  // Android keeps a form's content type if it is given one, and fails unless that is multipart.
  if (formData)
    call.setHeader('content-type', `${headers['content-type'] ?? 'multipart/form-data'}; boundary=${BOUNDARY}`);
  const body = formData ? multipart(formData) : string;
  if (body) call.setHeader('content-length', Buffer.byteLength(body));
  const [reply] = await once(call.end(body), 'response');
  events.emit('didReceiveNetworkResponse', [id, reply.statusCode, reply.headers, url]);
  events.emit('didReceiveNetworkData', [id, await text(reply)]);
}

/** What lies under React Native's XMLHttpRequest, with real requests in place of OkHttp's and NSURLSession's. */
export const networking = {
  addListener(event: string, listener: (args: unknown[]) => void) {
    events.on(event, listener);
    return { remove: () => events.off(event, listener) };
  },
  sendRequest(method, _trackingName, url, headers, data, _responseType, _incremental, _timeout, onCreated) {
    const id = ++lastId;
    underway.set(id, new AbortController());
    onCreated(id);
    exchange(id, method, url, headers, data).then(
      () => events.emit('didCompleteNetworkResponse', [id, null, false]),
      (error) => events.emit('didCompleteNetworkResponse', [id, String(error), false]),
    );
  },
  abortRequest: (id: number) => underway.get(id)?.abort(),
};
