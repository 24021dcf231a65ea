import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished } from 'vitest';
import type { Settings } from '../../src/config/config';
import { type RunningServer, type ServerOptions, startServer } from '../../src/start';

export type TestServer = RunningServer & { logged: string[]; travel(ms: number): void };

/** A server whose clock a test can move. */
export async function testServer(settings: Settings = {}, options: ServerOptions = {}): Promise<TestServer> {
  let offset = Date.parse('2027-03-01T09:00:00Z') - Date.now();
  const logged: string[] = [];
  const server = await startServer({
    settings: { RATE_LIMIT: '0', SIGN_IN_RATE_LIMIT: '0', ...settings },
    clock: { now: () => new Date(Date.now() + offset) },
    log: (line) => logged.push(line),
    ...options,
  });
  return { ...server, logged, travel: (ms) => void (offset += ms) };
}

/** A server that closes when the test ends. */
export async function ownServer(settings: Settings = {}, options: ServerOptions = {}) {
  const server = await testServer(settings, options);
  onTestFinished(server.close);
  return server;
}

export function expectNoFailures(server: TestServer) {
  expect(server.logged.filter((line) => line.includes('failed'))).toEqual([]);
}

export function scratchFolder() {
  const folder = mkdtempSync(join(tmpdir(), 'hvac-server-'));
  onTestFinished(() => rmSync(folder, { recursive: true, force: true }));
  return folder;
}

/** What one run of the contract is given. */
export interface Backend {
  /** Shared by the tests that neither move its clock nor restore it. Each makes companies of its own. */
  shared: TestServer;
  /** A second instance on the same database, where there can be one, and otherwise the first. */
  second: TestServer;
  /** The settings of an empty database. */
  empty(): Promise<Settings>;
}

export async function keysOf(store: { keys(companyId?: string): AsyncIterable<string> }, companyId?: string) {
  const keys: string[] = [];
  for await (const key of store.keys(companyId)) keys.push(key);
  return keys.sort();
}
