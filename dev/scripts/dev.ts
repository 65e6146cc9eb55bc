import { existsSync, mkdirSync, rmSync } from 'node:fs';
import { getPorts, LOOPBACK_HOST } from '../emulators/ports';
import { seedDatabase } from '../seed/seedDatabase';
import { TEST_LOGINS, TEST_PASSWORD } from '../seed/testLogins';
import { assertPortsFree } from './lib/assertPortsFree';
import { addCleanupTask, runScript, waitForInterrupt } from './lib/processes';
import { startEmulators } from './lib/startEmulators';
import { startOfferSweep } from './lib/startOfferSweep';
import { startPreview } from './lib/startPreview';
import { startServer } from './lib/startServer';

const DATA_DIRECTORY = '.emulator-data';

runScript(async () => {
  const ports = getPorts();
  await assertPortsFree({ metro: ports.metro, preview: ports.preview });

  let isSeeded = existsSync(`${DATA_DIRECTORY}/firebase-export-metadata.json`);
  mkdirSync(DATA_DIRECTORY, { recursive: true });
  // Runs after the export, so that an interrupted seed is not kept.
  addCleanupTask(() => isSeeded || rmSync(DATA_DIRECTORY, { recursive: true, force: true }));
  await startEmulators({ dataDirectory: DATA_DIRECTORY, shouldWatchFunctions: true });
  if (!isSeeded) {
    console.log('Seeding the database');
    await seedDatabase();
    isSeeded = true;
  }

  startOfferSweep();
  await startServer(
    'react-native',
    ['start', '--host', LOOPBACK_HOST, '--port', String(ports.metro), '--no-interactive'],
    ports.metro,
  );
  const previewUrl = await startPreview('watch');

  console.log(`\nPreview    ${previewUrl}`);
  console.log(`Metro      http://${LOOPBACK_HOST}:${ports.metro}`);
  console.log(
    `Emulators  Auth ${ports.auth}, Firestore ${ports.firestore}, Functions ${ports.functions}`,
  );
  console.log(`\nTest logins (password ${TEST_PASSWORD})`);
  for (const { email, roles } of Object.values(TEST_LOGINS)) {
    console.log(`  ${email.padEnd(24)} ${roles.join(', ')}`);
  }
  console.log(
    `\nCtrl+C stops everything and keeps the data. Delete ${DATA_DIRECTORY} to seed again.`,
  );
  await waitForInterrupt();
});
