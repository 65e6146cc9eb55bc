import { spawn, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { CommandError } from '../../../domain/commands/CommandError';
import { MS_PER_HOUR } from '../../../domain/time/kigaliTime';

export function findExecutable(name: string): string | undefined {
  return (process.env.PATH ?? '')
    .split(delimiter)
    .map(directory => join(directory, name))
    .find(existsSync);
}

const scriptEnd = new AbortController();

/** Rejects when the process exits with a non-zero code. The process is killed when the script ends. */
export async function runProcess(
  command: string,
  args: string[],
  options: SpawnOptions = {},
): Promise<void> {
  const child = spawn(command, args, { stdio: 'inherit', signal: scriptEnd.signal, ...options });
  const [exitCode] = await once(child, 'exit');
  if (exitCode !== 0) {
    throw new Error(`${command} exited with code ${exitCode}`);
  }
}

export function waitForInterrupt(): Promise<never> {
  return new Promise(() => setInterval(() => undefined, MS_PER_HOUR));
}

type CleanupTask = () => unknown;
const cleanupTasks: CleanupTask[] = [];

/** Registers a task that runScript runs on success, failure or interrupt, in reverse order. */
export function addCleanupTask(task: CleanupTask): void {
  cleanupTasks.unshift(task);
}

/** Runs a command-line script, and prints a failure as one line. */
export async function runScript(runMain: () => Promise<unknown>): Promise<void> {
  const interrupt = new Promise<void>(resolve => {
    for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
      process.on(signal, () => {
        process.exitCode = 130;
        resolve();
      });
    }
  });
  try {
    await Promise.race([runMain(), interrupt]);
  } catch (error) {
    console.error(error instanceof CommandError ? error : String(error));
    process.exitCode ??= 1;
  }
  scriptEnd.abort();
  for (const task of cleanupTasks) {
    await task();
  }
  process.exit();
}
