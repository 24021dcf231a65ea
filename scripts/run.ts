import { spawnSync } from 'node:child_process';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

export const root: string = fileURLToPath(new URL('..', import.meta.url));

const environment: Record<string, string> = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

const entries = {
  expo: 'expo/bin/cli',
  jest: 'jest/bin/jest.js',
  playwright: '@playwright/test/cli.js',
  vitest: 'vitest/vitest.mjs',
};

interface Options {
  cwd?: string;
  env?: Record<string, string>;
  /** Shows its output only if it fails. */
  quiet?: boolean;
}

/** Runs one of the project's tools, and ends this process if it fails. */
export function run(tool: keyof typeof entries, args: string[], { cwd = '.', env, quiet }: Options = {}): void {
  const { status, stdout } = spawnSync(process.execPath, [join(root, 'node_modules', entries[tool]), ...args], {
    cwd: join(root, cwd),
    env: { ...process.env, ...environment, ...env },
    stdio: ['inherit', quiet ? 'pipe' : 'inherit', 'inherit'],
  });
  if (status === 0) return;
  if (stdout) process.stdout.write(stdout);
  process.exit(status ?? 1);
}
