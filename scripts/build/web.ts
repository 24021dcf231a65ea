import { build } from 'esbuild';
import { createHash } from 'node:crypto';
import { cpSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join, relative, sep } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import { root, run } from '../run';
import { vendorFiles } from '../vendor';
import { filesUnder, whenStale } from './stamp';

const out = join(root, 'dist/web');
const INPUTS = [
  'app/src',
  'app/assets',
  'app/public',
  'app/index.ts',
  'app/app.config.ts',
  'app/metro.config.cjs',
  'app/metro.zod.cjs',
  'core/src',
  'scripts/build',
  'scripts/vendor.ts',
  'package-lock.json',
];

async function writeServiceWorker(): Promise<void> {
  const files = filesUnder(out);
  const version = files.reduce((hash, file) => hash.update(readFileSync(file)), createHash('sha256')).digest('hex');
  const paths = files.map((file) => `/${relative(out, file).replaceAll(sep, '/')}`);
  await build({
    entryPoints: [join(root, 'app/src/platform/offline.worker.ts')],
    outfile: join(out, 'service-worker.js'),
    bundle: true,
    minify: true,
    define: { VERSION: JSON.stringify(version.slice(0, 16)), FILES: JSON.stringify(paths) },
  });
}

async function compress(file: string): Promise<void> {
  const bytes = readFileSync(file);
  const quality = { params: { [constants.BROTLI_PARAM_QUALITY]: 6 } };
  writeFileSync(`${file}.br`, await promisify(brotliCompress)(bytes, quality));
  writeFileSync(`${file}.gz`, await promisify(gzip)(bytes));
}

export function buildWeb(): Promise<void> {
  return whenStale('dist/web', INPUTS, async () => {
    console.log('Building the browser app. The first time takes a minute or two.');
    rmSync(out, { recursive: true, force: true });
    // The browser app always talks to the server that served it.
    run('expo', ['export', '--platform', 'web', '--output-dir', out], {
      cwd: 'app',
      quiet: true,
      env: { EXPO_PUBLIC_API_URL: '' },
    });
    rmSync(join(out, 'metadata.json'));
    await writeServiceWorker();
    await Promise.all(
      filesUnder(out)
        .filter((file) => /\.(js|wasm|ttf|json)$/.test(file))
        .map(compress),
    );
    for (const [name, source] of Object.entries(vendorFiles)) {
      cpSync(join(root, 'node_modules', source), join(out, 'vendor', name));
    }
  });
}
