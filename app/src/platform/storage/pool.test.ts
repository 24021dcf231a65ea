import { afterEach, beforeEach, expect, it, vi } from 'vitest';

const held = () => new DOMException('Cannot be modified', 'NoModificationAllowedError');
const reload = vi.fn();
let [heldUntil, whenPoolIsFree] = [0, null];

beforeEach(async () => {
  vi.resetModules();
  ({ whenPoolIsFree } = await import('./pool.web'));
  vi.useFakeTimers({ now: 0 });
  const file = {
    kind: 'file',
    createWritable: async () => (Date.now() < heldUntil ? Promise.reject(held()) : { abort: async () => {} }),
  };
  const folder = { getDirectoryHandle: async () => folder, values: () => [file] };
  vi.stubGlobal('navigator', { storage: { getDirectory: async () => folder } });
  vi.stubGlobal('location', { reload });
});
afterEach(() => void vi.useRealTimers().unstubAllGlobals());

async function open(work = async () => Date.now()) {
  const opened = whenPoolIsFree(work).catch((error) => error.message);
  await vi.runAllTimersAsync();
  return opened;
}

it("waits for the last page's worker before SQLite starts", async () => {
  heldUntil = 700;
  expect(await open()).toBe(700);
});

it('gives up in plain words, and opens at the next try', async () => {
  heldUntil = 10_000;
  expect(await open()).toContain('Nothing is lost');
  expect(await open()).toBe(10_000);
});

it('starts a fresh page at the next try if SQLite met the held files all the same', async () => {
  heldUntil = 0;
  expect(await open(() => Promise.reject(new Error(String(held()))))).toContain('Nothing is lost');
  void whenPoolIsFree(async () => {});
  expect(reload).toHaveBeenCalledOnce();
});
