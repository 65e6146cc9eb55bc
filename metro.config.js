const { existsSync, readFileSync } = require('node:fs');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

// Babel's output depends on its configuration and on the inlined settings. Metro's cache key does not.
const cacheInputs = [
  ...['babel.config.js', '.env']
    .map(fileName => `${__dirname}/${fileName}`)
    .filter(existsSync)
    .map(path => readFileSync(path, 'utf8')),
  ...Object.entries(process.env).filter(([name]) => /^(FIREBASE|GOOGLE_MAPS)_/.test(name)),
];

// Other tools create and remove directories here, and Metro's watcher crashes when one disappears.
const escapedRoot = __dirname.replace(/[^\w/]/g, '\\$&');
const generatedPaths = new RegExp(
  `^${escapedRoot}/(build|screenshots|\\.emulator-data|firebase-export-\\w+)(/|$)`,
);

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  cacheVersion: cacheInputs.join(),
  resolver: { blockList: [generatedPaths] },
});
