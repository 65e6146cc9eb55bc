import { runProcess, runScript } from './lib/processes';
import { shiftPorts } from './lib/shiftPorts';
import { startEmulators } from './lib/startEmulators';
import { startPreview } from './lib/startPreview';

runScript(async () => {
  shiftPorts(2);
  await Promise.all([startEmulators(), startPreview('build')]);
  await runProcess('jest', process.argv.slice(2));
});
