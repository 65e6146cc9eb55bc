const { version: runtimeVersion } = require('@babel/runtime/package.json');

module.exports = {
  // Without the runtime's version, Babel copies its newer helpers into every module that uses them.
  presets: [['module:@react-native/babel-preset', { enableBabelRuntime: runtimeVersion }]],
  // zod 4 uses `export * as`, which the React Native preset does not transform.
  plugins: ['@babel/plugin-transform-export-namespace-from'],
  overrides: [
    {
      test: filename => filename?.endsWith('buildSettings.ts') ?? false,
      plugins: ['module:react-native-dotenv'],
    },
  ],
};
