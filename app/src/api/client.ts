import type { Input, Reply, Route } from '@hvac/core/protocol/api';
import type { RefusalBody } from '@hvac/core/protocol/errors';
import { pack, unpack, WIRE_TYPE } from '@hvac/core/protocol/wire';
import axios, { type AxiosInstance, type AxiosRequestConfig, type AxiosResponse } from 'axios';
import { failureOf, NoSignal } from './failures';

export type Api = AxiosInstance;

const BYTES_TYPE = 'application/octet-stream';
/** A request on a dead connection is given up after this long with nothing heard. */
const SILENCE_MS = 20_000;
/** One bar of signal. Sending gets this much longer. */
const SLOWEST_BYTES_PER_MS = 8;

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

  const response = await unlessSilent(api, bytes?.length ?? 0, {
    method,
    url: path.replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(params[name] ?? '')),
    params: query,
    // Given a view, axios would send the whole buffer behind it.
    data: bytes?.buffer.slice(bytes.byteOffset, bytes.byteOffset + bytes.length),
    headers: bytes && { 'Content-Type': body === bytes ? BYTES_TYPE : WIRE_TYPE },
  });

  const reply = response && bodyOf(response);
  if (response?.status === 413 && !reply) throw failureOf({ error: 'tooLarge', message: 'That is too large to send.' });
  if (!response || !reply) throw new NoSignal();
  if (response.status !== 200) throw failureOf(reply as RefusalBody);
  return reply as Reply<Name>;
}

/** A fixed time limit would either cut off a slow download or wait minutes for a dead one. */
async function unlessSilent(
  api: Api,
  bytesSent: number,
  request: AxiosRequestConfig,
): Promise<AxiosResponse<ArrayBuffer> | null> {
  const closing = api.defaults.signal;
  if (closing?.aborted) return null;
  const ending = new AbortController();
  const end = (): void => ending.abort();
  let timer = setTimeout(end, SILENCE_MS + bytesSent / SLOWEST_BYTES_PER_MS);
  let waiting = true;
  const onDownloadProgress = (): void => {
    clearTimeout(timer);
    if (waiting) timer = setTimeout(end, SILENCE_MS);
  };
  closing?.addEventListener?.('abort', end);
  const response = await api.request({ ...request, signal: ending.signal, onDownloadProgress }).catch(() => null);
  waiting = false;
  clearTimeout(timer);
  closing?.removeEventListener?.('abort', end);
  return response;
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
