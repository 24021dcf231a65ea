const { buildSync } = require('esbuild');
const { readdirSync, readFileSync } = require('node:fs');
const { join } = require('node:path');

/**
 * Metro bundles the whole of a package, and the whole of zod/mini would add a fifth to what a launch loads. This writes
 * a copy with only the functions that the source calls, and returns its path. Restart Metro after calling a new one.
 */
module.exports = function shakeZod() {
  const calls = ['src', '../core/src']
    .flatMap((folder) => readdirSync(join(__dirname, folder), { recursive: true, withFileTypes: true }))
    .filter(({ name }) => /(?<!\.test)\.tsx?$/.test(name))
    .map(({ parentPath, name }) => readFileSync(join(parentPath, name), 'utf8'))
    .filter((source) => source.includes("from 'zod/mini'"))
    .flatMap((source) => source.match(/(?<=\bz\s*\.)\w+/g) ?? []);
  const zod = require('zod/mini');
  const names = [...new Set(calls)].filter((name) => name !== 'core' && !name.startsWith('Zod') && name in zod).sort();
  const outfile = join(__dirname, '.expo/zod-mini.js');
  const stdin = { contents: `export { ${names.join()} } from 'zod/mini';`, resolveDir: __dirname };
  buildSync({ stdin, outfile, bundle: true, format: 'esm' });
  return outfile;
};
