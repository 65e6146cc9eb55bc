import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { connect } from 'node:net';
import { MS_PER_MINUTE } from '../../../domain/time/kigaliTime';
import { waitUntil } from '../../client/waitUntil';
import { LOOPBACK_HOST } from '../../emulators/ports';
import { addCleanupTask } from './processes';

async function isListening(port: number): Promise<boolean> {
  const socket = connect(port, LOOPBACK_HOST);
  try {
    await once(socket, 'connect');
    return true;
  } catch {
    return false;
  } finally {
    socket.destroy();
  }
}

/** Starts a server process that runs until the script ends, and waits until it listens on port. */
export async function startServer(command: string, args: string[], port: number): Promise<void> {
  // Vite exits when its standard input ends, so that stays an open pipe.
  const child = spawn(command, args, { stdio: ['pipe', 'inherit', 'inherit'] });
  addCleanupTask(() => child.kill());

  await waitUntil(() => child.exitCode !== null || isListening(port), 2 * MS_PER_MINUTE);
  if (child.exitCode !== null) {
    throw new Error(`${command} exited with code ${child.exitCode}`);
  }
}
