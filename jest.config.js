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

const ESBUILD_TRANSFORMER = './tests/support/esbuildTransformer.js';

const sharedOptions = {
  testEnvironment: 'node',
  roots: ['domain', 'src', 'functions/src', 'dev', 'tests'],
  transformIgnorePatterns: [`node_modules/(?!${UNCOMPILED_PACKAGES.join('|')})`],
  // Reading a global is slow inside Jest's sandbox.
  sandboxInjectedGlobals: ['Array', 'Float64Array', 'Math', 'Object', 'Uint8Array'],
  setupFilesAfterEnv: ['./tests/support/setUpCleanup.ts', './tests/support/setUpFetch.ts'],
};

module.exports = {
  // Each test that uses the emulators signs up its own accounts, and the first calls start cold.
  testTimeout: 120_000,
  // Workers mostly wait for the emulators, so two cores keep three busy.
  maxWorkers: 3,
  testSequencer: './tests/support/BrowserFirstSequencer.js',
  workerIdleMemoryLimit: '1500MB',
  projects: [
    {
      ...sharedOptions,
      displayName: 'node',
      testMatch: ['**/*.test.ts'],
      transform: { '\\.[jt]s$': ESBUILD_TRANSFORMER },
    },
    {
      ...sharedOptions,
      displayName: 'app',
      preset: '@react-native/jest-preset',
      testMatch: ['**/*.test.tsx'],
      // The preset's Babel transform still applies to dependencies.
      transform: { '^(?!.*node_modules).*\\.tsx?$': ESBUILD_TRANSFORMER },
      setupFiles: ['react-native-gesture-handler/jestSetup', '@shopify/flash-list/jestSetup'],
    },
  ],
};
