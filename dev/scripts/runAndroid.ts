import { getPortOffset, getPorts } from '../emulators/ports';
import { runProcess, runScript } from './lib/processes';

runScript(async () => {
  await runProcess('react-native', ['run-android', '--no-packager', ...process.argv.slice(2)]);
  // run-android forwards Metro's port only.
  const { auth, firestore, functions } = getPorts(0);
  for (const port of [auth, firestore, functions]) {
    await runProcess('adb', ['reverse', `tcp:${port}`, `tcp:${port + getPortOffset()}`]);
  }
});
