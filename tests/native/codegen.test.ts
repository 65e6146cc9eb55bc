import { execFileSync } from 'node:child_process';
import { existsSync, mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dependencies } from '../../package.json';
import { registerCleanup } from '../support/cleanup';

const runCli = (...args) =>
  execFileSync('node_modules/.bin/react-native', args, { encoding: 'utf8', stdio: 'pipe' });

it('autolinks every dependency that has native code, on both platforms', () => {
  const nativeNames = Object.keys(dependencies).filter(name =>
    existsSync(`node_modules/${name}/android`),
  );

  const linkedLibraries = Object.values(JSON.parse(runCli('config')).dependencies).filter(
    ({ platforms }) => platforms.android && platforms.ios,
  );

  expect(linkedLibraries.map(library => library.name).sort()).toEqual(nativeNames.sort());
});

it.each([
  [
    'android',
    [
      'recordError(String errorName, ReadableArray stackFrames)',
      'class NativePrivacyCoverSpec',
      'setEnabled(boolean isEnabled)',
    ],
  ],
  ['ios', ['@"CrashReporter": @"CrashReporterModule"', '@"PrivacyCover": @"PrivacyCoverModule"']],
])("generates the %s bindings of the app's native modules", (platform, expectedTexts) => {
  const outputDirectory = mkdtempSync(`${tmpdir()}/dukanike-`);
  registerCleanup(() => rmSync(outputDirectory, { recursive: true }));

  runCli('codegen', '--platform', platform, '--outputPath', outputDirectory);

  const generatedCode = readdirSync(outputDirectory, { recursive: true })
    .filter(path => /\.(java|mm)$/.test(path))
    .map(path => readFileSync(`${outputDirectory}/${path}`, 'utf8'))
    .join();
  expect(expectedTexts.filter(text => !generatedCode.includes(text))).toEqual([]);
});
