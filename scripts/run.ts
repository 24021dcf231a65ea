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
}

/** What to start Node with. */
export interface Command {
  args: string[];
  cwd: string;
  env: NodeJS.ProcessEnv;
}

function node(args: string[], { cwd = '.', env }: Options = {}): Command {
  return { args, cwd: join(root, cwd), env: { ...process.env, ...environment, ...env } };
}

export function tool(name: keyof typeof entries, args: string[], options?: Options): Command {
  return node([join(root, 'node_modules', entries[name]), ...args], options);
}

export function script(path: string, args: string[] = []): Command {
  return node(['--import', 'tsx', path, ...args]);
}

/** Runs one of the project's tools, and ends this process if it fails. With `quiet` its output shows only then. */
export function run(name: keyof typeof entries, given: string[], options: Options & { quiet?: boolean } = {}): void {
  const { args, ...place } = tool(name, given, options);
  const { status, stdout } = spawnSync(process.execPath, args, {
    ...place,
    stdio: ['inherit', options.quiet ? 'pipe' : 'inherit', 'inherit'],
  });
  if (status === 0) return;
  if (stdout) process.stdout.write(stdout);
  process.exit(status ?? 1);
}
