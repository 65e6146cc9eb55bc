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

module.exports = mergeConfig(getDefaultConfig(__dirname), { cacheVersion: cacheInputs.join() });
