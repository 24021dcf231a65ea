import { readdirSync, readFileSync } from 'node:fs';
import { join, sep } from 'node:path';
import { defineConfig } from 'vitest/config';

process.env.TZ = 'Europe/London';

const files = ['core/src', 'core/test', 'server/src', 'server/test', 'app/src', 'app/test']
  .flatMap((folder) =>
    readdirSync(folder, { recursive: true, encoding: 'utf8' }).map((name) => join(folder, name).replaceAll(sep, '/')),
  )
  .filter((file) => file.endsWith('.test.ts'));

/** Mocks, stubs and the store's state outlast a file. The other files share their imports, which take as long as many tests. */
const leavesTraces = (file: string): boolean => /\bvi\.|\/(store|platform)\//.test(file + readFileSync(file, 'utf8'));

export default defineConfig({
  test: {
    setupFiles: ['core/test/seed.ts'],
    maxWorkers: '100%',
    testTimeout: 120_000,
    hookTimeout: 120_000,
    projects: [
      { extends: true, test: { name: 'shared', isolate: false, include: files.filter((file) => !leavesTraces(file)) } },
      { extends: true, test: { name: 'isolated', include: files.filter(leavesTraces) } },
    ],
  },
});
