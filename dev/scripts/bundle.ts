import { mkdirSync, readFileSync, statSync } from 'node:fs';
import { relative } from 'node:path';
import { EMULATOR_PROJECT_ID } from '../emulators/ports';
import { TEST_LOGINS, TEST_PASSWORD } from '../seed/testLogins';
import { runProcess, runScript } from './lib/processes';

const OUTPUT_DIRECTORY = 'build/bundles';
const HERMESC_PATH = `node_modules/hermes-compiler/hermesc/${process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin'}/hermesc`;
const FORBIDDEN_STRINGS = [TEST_PASSWORD, TEST_LOGINS.customer.email, EMULATOR_PROJECT_ID];

function assertNoDevelopmentCode(bundlePath: string): void {
  const { sources }: { sources: string[] } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  const bundleText = readFileSync(bundlePath, 'utf8');
  const findings = [
    ...sources
      .map(source => relative('.', source))
      .filter(source => /^(dev|tests|benchmarks)\//.test(source)),
    ...FORBIDDEN_STRINGS.filter(text => bundleText.includes(text)),
  ];
  if (findings.length > 0) {
    throw new Error(`${bundlePath} contains development code: ${findings.join(', ')}`);
  }
}

runScript(async () => {
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  for (const platform of ['android', 'ios']) {
    const bundlePath = `${OUTPUT_DIRECTORY}/${platform}.js`;
    const bytecodePath = `${OUTPUT_DIRECTORY}/${platform}.hbc`;
    await runProcess('react-native', [
      'bundle',
      `--platform=${platform}`,
      '--entry-file=index.js',
      '--dev=false',
      '--minify=false',
      `--bundle-output=${bundlePath}`,
      `--sourcemap-output=${bundlePath}.map`,
    ]);
    assertNoDevelopmentCode(bundlePath);
    await runProcess(HERMESC_PATH, [
      '-O',
      '-w',
      '-emit-binary',
      '-output-source-map',
      '-out',
      bytecodePath,
      bundlePath,
    ]);
    console.log(`${bytecodePath}: ${(statSync(bytecodePath).size / 1e6).toFixed(2)} MB`);
  }
});
