import { build } from 'esbuild';
import { join } from 'node:path';
import { root } from '../run';

export async function buildServer(outfile: string = join(root, 'dist/cli.js')): Promise<void> {
  await build({
    entryPoints: [join(root, 'server/src/cli.ts')],
    outfile,
    bundle: true,
    platform: 'node',
    target: 'node20',
    format: 'esm',
    loader: { '.ttf': 'base64' },
    // All else is bundled, so the package installs one dependency.
    external: ['better-sqlite3'],
    banner: {
      js: "#!/usr/bin/env node\nimport { createRequire as requireFrom } from 'node:module'; const require = requireFrom(import.meta.url);",
    },
    logLevel: 'error',
  });
}
