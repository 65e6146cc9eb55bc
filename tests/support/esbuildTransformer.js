const { transformSync } = require('esbuild');

/** Faster than Babel, and keeps async functions native. */
module.exports = {
  process: (sourceText, sourcefile) =>
    transformSync(sourceText, {
      sourcefile,
      loader: sourcefile.endsWith('.tsx') ? 'tsx' : 'ts',
      jsx: 'automatic',
      format: 'cjs',
      target: 'node20',
      sourcemap: true,
    }),
};
