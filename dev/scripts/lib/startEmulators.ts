import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdirSync, mkdtempSync, openSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { resolve } from 'node:path';
import { context as createBuildContext } from 'esbuild';
import { DEFAULT_REGION } from '../../../domain/region';
import { waitUntil } from '../../client/waitUntil';
import { EMULATOR_PROJECT_ID, getPortOffset, getPorts, LOOPBACK_HOST } from '../../emulators/ports';
import { assertPortsFree } from './assertPortsFree';
import { getFunctionsBuildOptions } from './getFunctionsBuildOptions';
import { addCleanupTask, findExecutable } from './processes';

const STARTUP_TIMEOUT_MS = 240_000;

/** These stop the Firebase CLI and the Admin SDK from contacting any other host. */
const LOCAL_ONLY_ENVIRONMENT = {
  METADATA_SERVER_DETECTION: 'none',
  NO_UPDATE_NOTIFIER: '1',
  npm_config_offline: 'true',
};

function assertPrerequisites(): void {
  if (!findExecutable('java')) {
    throw new Error('java is not on PATH. The Firestore emulator needs Java 17 or later.');
  }
  if (!findExecutable('firebase')) {
    throw new Error(
      'firebase is not on PATH. Install it with: npm install --global firebase-tools@14',
    );
  }
}

/** Paths in a Firebase configuration are relative to its file, so this one is in the project root. */
async function writeEmulatorConfig(): Promise<string> {
  const { auth, firestore, functions, eventarc, tasks, hub, logging, firestoreWebsocket } =
    getPorts();
  const portsByEmulator = { auth, firestore, functions, eventarc, tasks, hub, logging };
  await assertPortsFree({ ...portsByEmulator, firestoreWebsocket });

  const addresses = Object.fromEntries(
    Object.entries(portsByEmulator).map(([name, port]) => [name, { host: LOOPBACK_HOST, port }]),
  );
  const emulators = {
    ...addresses,
    firestore: { ...addresses.firestore, websocketPort: firestoreWebsocket },
    ui: { enabled: false },
    singleProjectMode: false,
  };
  const configPath = `firebase.local-${getPortOffset()}.json`;
  writeFileSync(
    configPath,
    JSON.stringify({ ...JSON.parse(readFileSync('firebase.json', 'utf8')), emulators }),
  );
  addCleanupTask(() => rmSync(configPath, { force: true }));
  return configPath;
}

interface EmulatorOptions {
  /** Imported at start and exported at exit. */
  dataDirectory?: string;
  shouldWatchFunctions?: boolean;
}

/** Builds the functions, and starts the emulators until the script ends or calls the returned function. */
export async function startEmulators({
  dataDirectory,
  shouldWatchFunctions,
}: EmulatorOptions = {}): Promise<() => Promise<unknown>> {
  assertPrerequisites();
  const configPath = await writeEmulatorConfig();
  const functionsBuild = await createBuildContext(getFunctionsBuildOptions(DEFAULT_REGION));
  addCleanupTask(() => functionsBuild.dispose());
  await functionsBuild.rebuild();
  if (shouldWatchFunctions) {
    await functionsBuild.watch();
  }

  // The CLI locates its running emulators through a file in TMPDIR that is named after the project.
  const temporaryDirectory = mkdtempSync(resolve(tmpdir(), 'dukanike-'));
  addCleanupTask(() => rmSync(temporaryDirectory, { recursive: true, force: true }));
  const logPath = `build/emulators-${getPortOffset()}.log`;
  mkdirSync('build', { recursive: true });
  const logFile = openSync(logPath, 'w');

  console.error(`Starting the emulators (log: ${logPath})`);
  const dataArguments = dataDirectory ? ['--import', dataDirectory, '--export-on-exit'] : [];
  const child = spawn(
    'firebase',
    [
      'emulators:start',
      '--only',
      'auth,firestore,functions',
      '--project',
      EMULATOR_PROJECT_ID,
      '--config',
      configPath,
      ...dataArguments,
    ],
    {
      // In its own process group it receives one SIGINT, from this script. A second would skip the export.
      detached: true,
      stdio: ['ignore', logFile, logFile],
      env: {
        ...process.env,
        ...LOCAL_ONLY_ENVIRONMENT,
        TMPDIR: temporaryDirectory,
        FUNCTIONS_DISCOVERY_TIMEOUT: '120',
      },
    },
  );
  const exit = once(child, 'exit');
  function stopEmulators() {
    child.kill('SIGINT');
    return exit;
  }
  addCleanupTask(stopEmulators);

  const readLog = () => readFileSync(logPath, 'utf8');
  await waitUntil(
    () => child.exitCode !== null || readLog().includes('All emulators ready'),
    STARTUP_TIMEOUT_MS,
  );
  if (child.exitCode !== null || readLog().includes('Failed to load function definition')) {
    throw new Error(`The emulators did not start. See ${logPath}.`);
  }
  return stopEmulators;
}
