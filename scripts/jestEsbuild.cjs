// A Jest transformer that only strips types and turns imports into `require`, many times faster than Babel.
const { transformSync } = require('esbuild');

module.exports = {
  /** @param {string} source @param {string} path @returns {{ code: string, map: string }} */
  process: (source, path) =>
    transformSync(source, {
      sourcefile: path,
      loader: path.endsWith('.ts') ? 'ts' : 'js',
      format: 'cjs',
      supported: { 'dynamic-import': false },
      sourcemap: true,
      sourcesContent: false,
    }),
};
