import type { Input, Reply, Route } from '@hvac/core/protocol/api';
import type { RefusalBody } from '@hvac/core/protocol/errors';
import { pack, unpack, WIRE_TYPE } from '@hvac/core/protocol/wire';
import axios, { type AxiosInstance, type AxiosRequestConfig, type AxiosResponse } from 'axios';
import { failureOf, NoSignal } from './failures';
import { Link, type Way } from './link';

export type Api = AxiosInstance & { link: Link };

const BYTES_TYPE = 'application/octet-stream';
/** A request on a dead connection is given up after this long with nothing heard. */
const SILENCE_MS = 20_000;
/** The system reports bytes as sent once it has buffered them, so this many may still be on their way. */
const BUFFERED_BYTES = 1024 * 1024;
/** A smaller body is buffered whole, so its progress says nothing. */
const REPORTED_BYTES = 64 * 1024;

export function createApi(serverUrl: string, token?: string): Api {
  const api = axios.create({
    baseURL: serverUrl,
    maxRedirects: 0,
    responseType: 'arraybuffer',
    validateStatus: null,
    headers: { Accept: WIRE_TYPE, ...(token && { Authorization: `Bearer ${token}` }) },
  });
  return Object.assign(api, { link: new Link() });
}

interface Options {
  /** Ends the request at once, as `NoSignal`. */
  signal?: AbortSignal;
}

interface Parts extends Options {
  params?: Record<string, string>;
  query?: object;
  body?: object;
}

/** Every request goes through here. It rejects only with the failures in `failures.ts`. */
export async function call<Name extends Route>(
  api: Api,
  route: Name,
  ...[input]: object extends Input<Name> ? [(Input<Name> & Options)?] : [Input<Name> & Options]
): Promise<Reply<Name>> {
  const { params = {}, query, body, signal } = (input ?? {}) as Parts;
  const [method, path] = route.split(' ') as [string, string];
  const bytes = body instanceof Uint8Array ? body : body && pack(body);

  const response = await unlessSilent(api, bytes?.length ?? 0, {
    method,
    signal,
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

/** A fixed time limit would either cut off a slow transfer or wait minutes for a dead one. */
async function unlessSilent(
  api: Api,
  bytesSent: number,
  request: AxiosRequestConfig,
): Promise<AxiosResponse<ArrayBuffer> | null> {
  const { link } = api;
  const stoppers = [api.defaults.signal, request.signal];
  if (stoppers.some((signal) => signal?.aborted)) return null;
  const ending = new AbortController();
  const end = (): void => ending.abort();
  const started = performance.now();
  let timer: ReturnType<typeof setTimeout> | undefined;

  const allow = (ms: number, blamed?: Way): void => {
    clearTimeout(timer);
    if (!link.requests.has(allow)) return;
    timer = setTimeout(() => {
      if (blamed) link.timedOut(blamed);
      end();
    }, ms);
  };
  let answering = false;
  const onUploadProgress = (): void => {
    if (!answering) allow(SILENCE_MS + Math.min(bytesSent, BUFFERED_BYTES) / link.rate('up'), 'up');
  };
  const onDownloadProgress = (): void => {
    answering = true;
    allow(SILENCE_MS, 'down');
  };

  link.requests.add(allow);
  if (bytesSent > 0) onUploadProgress();
  else allow(SILENCE_MS, 'down');
  for (const signal of stoppers) signal?.addEventListener?.('abort', end);
  const response = await api
    .request<ArrayBuffer>({
      ...request,
      signal: ending.signal,
      onDownloadProgress,
      ...(bytesSent > REPORTED_BYTES && { onUploadProgress }),
    })
    .catch(() => null);
  link.requests.delete(allow);
  clearTimeout(timer);
  for (const signal of stoppers) signal?.removeEventListener?.('abort', end);

  const received = response?.data.byteLength ?? 0;
  if (response?.status === 200) {
    link.carried(bytesSent > received ? 'up' : 'down', Math.max(bytesSent, received), performance.now() - started);
  } else if (!response && !ending.signal.aborted) link.lost();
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
