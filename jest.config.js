// Stops the Admin SDK from looking for Google's metadata server.
process.env.METADATA_SERVER_DETECTION = 'none';

/** Dependencies that ship ES modules or Flow, which Babel must transform. */
const UNCOMPILED_PACKAGES = [
  'react-native',
  '@react-native',
  '@react-navigation',
  '@shopify/flash-list',
  'nanoid',
];

const sharedOptions = {
  testEnvironment: 'node',
  roots: ['domain', 'src', 'functions/src', 'dev', 'tests'],
  transformIgnorePatterns: [`node_modules/(?!${UNCOMPILED_PACKAGES.join('|')})`],
  setupFilesAfterEnv: ['./tests/support/setUpCleanup.ts', './tests/support/setUpFetch.ts'],
};

module.exports = {
  // Each test that uses the emulators signs up its own accounts, and the first calls start cold.
  testTimeout: 120_000,
  // Workers mostly wait for the emulators, so two cores keep three busy.
  maxWorkers: 3,
  workerIdleMemoryLimit: '1500MB',
  projects: [
    { ...sharedOptions, displayName: 'node', testMatch: ['**/*.test.ts'], transform: { '\\.[jt]s$': './tests/support/esbuildTransformer.js' } },
    {
      ...sharedOptions,
      displayName: 'app',
      preset: '@react-native/jest-preset',
      testMatch: ['**/*.test.tsx'],
      setupFiles: ['react-native-gesture-handler/jestSetup', '@shopify/flash-list/jestSetup'],
    },
  ],
};
