import axios, { isAxiosError, type AxiosInstance, type AxiosResponse } from 'axios';
import { Conflict, NoSignal, Refused, Unauthorised } from './failures';

export type Api = AxiosInstance;

const TIMEOUT_MS = 30_000;

interface ErrorBody {
  error?: unknown;
  message?: unknown;
}

/** Every request goes through one of these. It rejects only with the failures in `failures.ts`. */
export function createApi(serverUrl: string, token?: string): Api {
  const api = axios.create({
    baseURL: serverUrl,
    timeout: TIMEOUT_MS,
    maxRedirects: 0,
    headers: token ? { Authorization: `Bearer ${token}` } : {},
  });
  api.interceptors.response.use(undefined, (error: unknown) => {
    throw isAxiosError(error) && error.response ? failureOf(error.response) : new NoSignal();
  });
  return api;
}

function failureOf({ status, data }: AxiosResponse<unknown>): Error {
  const { error: code, message } = bodyOf(data);
  // An answer without the server's error body came from something on the way, such as a Wi-Fi sign-in page.
  if (status >= 500 || typeof code !== 'string') return new NoSignal();
  const text = typeof message === 'string' ? message : undefined;
  if (status === 401) return new Unauthorised(text);
  if (status === 409) return new Conflict(status, code, text ?? 'Someone else changed this first. Try again.', data);
  return new Refused(status, code, text ?? 'The server could not accept that.', data);
}

/** A request for a file gets its error as bytes. */
function bodyOf(data: unknown): ErrorBody {
  if (!(data instanceof ArrayBuffer || data instanceof Uint8Array)) return data ?? {};
  try {
    return JSON.parse(new TextDecoder().decode(data)) ?? {};
  } catch {
    return {};
  }
}
