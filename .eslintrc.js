const NATIVE_LIBRARIES = [
  '@env',
  '@notifee/*',
  '@react-native-async-storage/*',
  '@react-native-community/*',
  '@react-native-documents/*',
  'react-native-biometrics',
  'react-native-ble-plx',
  'react-native-blob-util',
  'react-native-image-picker',
  'react-native-keychain',
  'react-native-maps',
  'react-native-permissions',
  'react-native-share',
];
const NATIVE_CODE = [...NATIVE_LIBRARIES, '**/platform/native/**'];
const REACT_CODE = ['react', 'react-native', 'react-i18next', '**/components/**', '**/hooks/**'];
const SCREEN_CODE = ['**/screens/**', '**/navigation/**'];

/** Production code never imports development code, nor the layers above its own. */
function restrictImports(files, patterns) {
  return {
    files,
    excludedFiles: ['*.test.*'],
    rules: {
      'no-restricted-imports': ['error', { patterns: ['**/dev/**', '**/tests/**', ...patterns] }],
    },
  };
}

module.exports = {
  root: true,
  extends: '@react-native',
  plugins: ['i18next'],
  ignorePatterns: ['build/', 'coverage/', 'functions/lib/'],
  overrides: [
    {
      files: ['*.ts', '*.tsx', '*.mts'],
      parser: '@typescript-eslint/parser',
      plugins: ['@typescript-eslint'],
      rules: { '@typescript-eslint/no-explicit-any': 'error' },
    },
    restrictImports(['index.js', 'src/platform/native/**'], SCREEN_CODE),
    restrictImports(['src/App.tsx', 'src/{screens,navigation,providers,redux}/**'], NATIVE_CODE),
    restrictImports(['src/hooks/**'], [...NATIVE_CODE, ...SCREEN_CODE]),
    restrictImports(
      ['src/{components,constants,i18n,utils}/**'],
      [...NATIVE_CODE, ...SCREEN_CODE, '**/hooks/**', '**/services/**'],
    ),
    restrictImports(['src/services/**'], [...NATIVE_CODE, ...SCREEN_CODE, ...REACT_CODE]),
    restrictImports(['functions/**'], [...REACT_CODE, '**/src/**']),
    restrictImports(['domain/**'], [...REACT_CODE, '**/src/**', 'firebase*']),
    {
      files: ['src/**/*.tsx'],
      excludedFiles: ['*.test.*'],
      rules: {
        'i18next/no-literal-string': [
          'error',
          {
            mode: 'jsx-only',
            'jsx-attributes': {
              include: [
                '.*[lL]abel',
                'title',
                'subtitle',
                '.*[mM]essage',
                'placeholder',
                'hint',
                'caption',
                'unit',
              ],
            },
            callees: { exclude: ['t', 'format.*'] },
          },
        ],
      },
    },
  ],
};
