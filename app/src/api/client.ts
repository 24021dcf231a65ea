import type { Input, Reply, Route } from '@hvac/core/protocol/api';
import type { RefusalBody } from '@hvac/core/protocol/errors';
import { pack, unpack, WIRE_TYPE } from '@hvac/core/protocol/wire';
import axios, { type AxiosInstance, type AxiosResponse } from 'axios';
import { failureOf, NoSignal } from './failures';

export type Api = AxiosInstance;

const BYTES_TYPE = 'application/octet-stream';
const TIMEOUT_MS = 20_000;
/** For files and pages of records, which can take this long on one bar of signal. */
const BULK_TIMEOUT_MS = 300_000;
const BULK_BYTES = 64 * 1024;

export function createApi(serverUrl: string, token?: string): Api {
  return axios.create({
    baseURL: serverUrl,
    maxRedirects: 0,
    responseType: 'arraybuffer',
    validateStatus: null,
    headers: { Accept: WIRE_TYPE, ...(token && { Authorization: `Bearer ${token}` }) },
  });
}

interface Parts {
  params?: Record<string, string>;
  query?: object;
  body?: object;
}

/** Every request goes through here. It rejects only with the failures in `failures.ts`. */
export async function call<Name extends Route>(
  api: Api,
  route: Name,
  ...[input]: object extends Input<Name> ? [Input<Name>?] : [Input<Name>]
): Promise<Reply<Name>> {
  const { params = {}, query, body } = (input ?? {}) as Parts;
  const [method, path] = route.split(' ') as [string, string];
  const bytes = body instanceof Uint8Array ? body : body && pack(body);
  const bulk = route === 'GET /media/:key' || route === 'GET /sync/pull' || (bytes?.length ?? 0) > BULK_BYTES;

  const response = await api
    .request<ArrayBuffer>({
      method,
      url: path.replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(params[name] ?? '')),
      params: query,
      // Given a view, axios would send the whole buffer behind it.
      data: bytes?.buffer.slice(bytes.byteOffset, bytes.byteOffset + bytes.length),
      headers: bytes && { 'Content-Type': body === bytes ? BYTES_TYPE : WIRE_TYPE },
      timeout: bulk ? BULK_TIMEOUT_MS : TIMEOUT_MS,
    })
    .catch(() => null);

  const reply = response && bodyOf(response);
  if (response?.status === 413 && !reply) throw failureOf({ error: 'tooLarge', message: 'That is too large to send.' });
  if (!response || !reply) throw new NoSignal();
  if (response.status !== 200) throw failureOf(reply as RefusalBody);
  return reply as Reply<Name>;
}

/** Null for an answer that was cut short or came from something on the way, such as a Wi-Fi sign-in page. */
function bodyOf({ headers, data, status }: AxiosResponse<ArrayBuffer>): unknown {
  const type = String(headers['content-type']);
  if (type.startsWith(BYTES_TYPE) && status === 200) return new Uint8Array(data);
  try {
    return type.startsWith(WIRE_TYPE) ? unpack(data) : null;
  } catch {
    return null;
  }
}
