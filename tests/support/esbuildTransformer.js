const { transformSync } = require('esbuild');

/** For tests without React Native. It is faster than Babel, and keeps async functions native. */
module.exports = {
  process(sourceText, sourcefile) {
    const options = { loader: 'ts', format: 'cjs', target: 'node20', sourcemap: true, sourcefile };
    return transformSync(sourceText, options);
  },
};
