import { parseArgs } from 'node:util';
import { seedDatabase } from '../seed/seedDatabase';
import { runScript, waitForInterrupt } from './lib/processes';
import { startEmulators } from './lib/startEmulators';
import { startOfferSweep } from './lib/startOfferSweep';
import { startPreview } from './lib/startPreview';

// Keeps disposable emulators and the preview running, for repeated runs of single tests or scenes.
runScript(async () => {
  const { values } = parseArgs({ options: { seed: { type: 'boolean' } } });
  await startEmulators({ shouldWatchFunctions: true });
  if (values.seed) {
    await seedDatabase();
  }
  startOfferSweep();
  console.log(`Ready: ${await startPreview('watch')}`);
  await waitForInterrupt();
});
