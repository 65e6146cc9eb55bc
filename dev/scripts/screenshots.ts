import { seedDatabase } from '../seed/seedDatabase';
import { runProcess, runScript } from './lib/processes';
import { shiftPorts } from './lib/shiftPorts';
import { startEmulators } from './lib/startEmulators';
import { startPreview } from './lib/startPreview';

runScript(async () => {
  shiftPorts(4);
  await Promise.all([startEmulators().then(seedDatabase), startPreview('build')]);
  await runProcess('tsx', ['dev/screenshots/captureScreenshots.ts', ...process.argv.slice(2)]);
});
