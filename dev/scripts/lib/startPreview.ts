import { getPorts, LOOPBACK_HOST } from '../../emulators/ports';
import { assertPortsFree } from './assertPortsFree';
import { runProcess } from './processes';
import { startServer } from './startServer';

const CONFIG_ARGUMENT = '--config=dev/preview/vite.config.mts';

/** Serves the browser preview until the script ends, and returns its URL. */
export async function startPreview(mode: 'watch' | 'build'): Promise<string> {
  const port = getPorts().preview;
  await assertPortsFree({ preview: port });

  if (mode === 'build') {
    await runProcess('vite', ['build', CONFIG_ARGUMENT]);
  }
  await startServer(
    'vite',
    [
      mode === 'build' ? 'preview' : 'dev',
      CONFIG_ARGUMENT,
      `--host=${LOOPBACK_HOST}`,
      `--port=${port}`,
      '--strictPort',
    ],
    port,
  );
  return `http://${LOOPBACK_HOST}:${port}`;
}
