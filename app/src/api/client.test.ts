import { pack, WIRE_TYPE } from '@hvac/core/protocol/wire';
import { afterEach, expect, it, vi } from 'vitest';
import { call, createApi } from './client';
import { Conflict, NoSignal, Refused, Unauthorised } from './failures';

afterEach(() => vi.useRealTimers());

function apiWith(adapter) {
  const api = createApi('http://localhost', 'token');
  api.defaults.adapter = adapter;
  return api;
}

const answer = (status, type, data) => ({ status, headers: { 'content-type': type }, data });
const refusal = (status, error) => answer(status, WIRE_TYPE, pack({ error, message: 'No.' }));
const page = (status) => answer(status, 'text/html', new TextEncoder().encode('<h1>Hotel Wi-Fi</h1>'));

it.each([
  ['an ended session', refusal(401, 'unauthorised'), Unauthorised],
  ['a 409', refusal(409, 'staleKey'), Conflict],
  ['a refusal', refusal(403, 'forbidden'), Refused],
  ['a failing server', refusal(503, 'unavailable'), NoSignal],
  ['a Wi-Fi sign-in page', page(200), NoSignal],
  ["a proxy's 401", page(401), NoSignal],
  ["a proxy's size limit", page(413), Refused],
  ['a reply cut short', answer(200, WIRE_TYPE, pack({ backups: [1, 2, 3] }).subarray(0, 11)), NoSignal],
])('types %s', async (_, response, failure) => {
  const error = await call(
    apiWith(async () => response),
    'GET /backups',
  ).catch((thrown) => thrown);
  expect(error.constructor).toBe(failure);
});

it('sends only the bytes of a view', async () => {
  const adapter = vi.fn(async () => answer(200, WIRE_TYPE, pack({ key: 'a' })));
  await call(apiWith(adapter), 'POST /media', { query: { id: 'a' }, body: Uint8Array.of(1, 2, 3, 4).subarray(1, 3) });
  expect(new Uint8Array(adapter.mock.calls[0][0].data)).toEqual(Uint8Array.of(2, 3));
});

it('waits for a slow download, and gives up once it goes silent', async () => {
  vi.useFakeTimers();
  let request;
  const api = apiWith(
    (config) => new Promise((_, reject) => (request = config).signal.addEventListener('abort', reject)),
  );
  const outcome = call(api, 'GET /sync/pull', { query: {} }).catch((error) => error);
  for (let piece = 0; piece < 10; piece++) {
    await vi.advanceTimersByTimeAsync(15_000);
    request.onDownloadProgress();
  }
  expect(request.signal.aborted).toBe(false);
  await vi.advanceTimersByTimeAsync(20_000);
  expect(await outcome).toBeInstanceOf(NoSignal);
});

function hanging() {
  vi.useFakeTimers();
  const requests = [];
  const api = apiWith(
    (config) => new Promise((_, reject) => requests.push(config) && config.signal.addEventListener('abort', reject)),
  );
  const upload = (bytes, signal?) =>
    call(api, 'POST /media', { query: { id: 'a' }, body: new Uint8Array(bytes), signal }).catch((error) => error);
  return { api, requests, upload };
}

it('waits for an upload as long as it moves, however fast the link once was', async () => {
  const { api, requests, upload } = hanging();
  api.link.carried('up', 1_000_000, 100);
  const outcome = upload(900_000);
  for (let piece = 0; piece < 40; piece++) {
    await vi.advanceTimersByTimeAsync(15_000);
    requests[0].onUploadProgress();
  }
  expect(requests[0].signal.aborted).toBe(false);
  await vi.advanceTimersByTimeAsync(300_000);
  expect(await outcome).toBeInstanceOf(NoSignal);
});

it('halves what it sends after each timeout, and grows again with the link', async () => {
  const { api, upload } = hanging();
  const sizes = [api.link.fit('up')];
  for (let attempt = 0; attempt < 2; attempt++) {
    await Promise.all([upload(sizes.at(-1)), vi.advanceTimersByTimeAsync(25_000)]);
    sizes.push(api.link.fit('up'));
  }
  api.link.carried('up', 4_000, 100);
  expect([...sizes, api.link.fit('up')]).toEqual([16_000, 8_000, 4_000, 160_000]);
});

it('on a change of network, gives up the requests that have stopped and keeps those that move', async () => {
  const { api, requests, upload } = hanging();
  void [upload(10), upload(10)];
  await vi.advanceTimersByTimeAsync(10);
  api.link.changed();
  requests[1].onDownloadProgress();
  await vi.advanceTimersByTimeAsync(1_000);
  expect(requests.map(({ signal }) => signal.aborted)).toEqual([true, false]);
});

it("ends a request at its caller's signal", async () => {
  const stop = new AbortController();
  const outcome = hanging().upload(10, stop.signal);
  await vi.advanceTimersByTimeAsync(10);
  stop.abort();
  expect(await outcome).toBeInstanceOf(NoSignal);
});
