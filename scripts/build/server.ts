import { build } from 'esbuild';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { root } from '../run';

const manifest = JSON.parse(readFileSync(join(root, 'server/package.json'), 'utf8')) as {
  dependencies: Record<string, string>;
};

export async function buildServer(outfile: string = join(root, 'dist/cli.js')): Promise<void> {
  await build({
    entryPoints: [join(root, 'server/src/cli.ts')],
    outfile,
    bundle: true,
    platform: 'node',
    target: 'node20',
    format: 'esm',
    loader: { '.ttf': 'base64' },
    // The workspace holds two versions of commander, so the server's own is bundled.
    external: Object.keys(manifest.dependencies).filter((name) => !['@hvac/core', 'commander'].includes(name)),
    banner: {
      js: "import { createRequire as requireFrom } from 'node:module'; const require = requireFrom(import.meta.url);",
    },
    logLevel: 'error',
  });
}
