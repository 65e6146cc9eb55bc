module.exports = {
  presets: ['module:@react-native/babel-preset'],
  // zod 4 uses `export * as`, which the React Native preset does not transform.
  plugins: ['@babel/plugin-transform-export-namespace-from'],
  overrides: [
    {
      test: filename => filename?.endsWith('buildSettings.ts') ?? false,
      plugins: ['module:react-native-dotenv'],
    },
  ],
};
