import { spawn, type ChildProcess, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import path from 'node:path';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');

const runningProcesses = new Set<ChildProcess>();
let isExiting = false;

/** Returns the absolute path of the executable `name` on PATH, or undefined. */
export function findExecutable(name: string): string | undefined {
  return (process.env.PATH ?? '')
    .split(path.delimiter)
    .map((directory) => path.join(directory, name))
    .find((candidate) => existsSync(candidate));
}

/** Spawns a process that is stopped when the script started by `runScript` exits. */
export function startProcess(
  command: string,
  args: string[],
  options: Omit<SpawnOptions, 'env'> & { env?: Record<string, string> } = {},
): ChildProcess {
  const child = spawn(command, args, {
    cwd: PROJECT_DIRECTORY,
    stdio: 'inherit',
    ...options,
    env: { ...process.env, ...options.env },
  });
  child.once('spawn', () => runningProcesses.add(child));
  child.once('exit', () => runningProcesses.delete(child));
  return child;
}

/** Resolves when `child` exits with code 0 and rejects on any other exit. */
export async function waitForSuccess(child: ChildProcess): Promise<void> {
  const [exitCode, signal] = await once(child, 'exit');
  if (exitCode !== 0) {
    throw new Error(`"${child.spawnargs.join(' ')}" exited with ${exitCode ?? signal}`);
  }
}

async function stopProcessesAndExit(exitCode: number): Promise<void> {
  if (isExiting) return;
  isExiting = true;
  await Promise.all(
    [...runningProcesses].map((child) => {
      child.kill('SIGINT');
      return once(child, 'exit');
    }),
  );
  process.exit(exitCode);
}

/** Runs `main`, prints a failure as one line, and stops every child process before exiting. */
export function runScript(main: () => Promise<void>): void {
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signal, () => void stopProcessesAndExit(130));
  }
  main().then(
    () => stopProcessesAndExit(0),
    (error: Error) => {
      if (!isExiting) console.error(error.message);
      return stopProcessesAndExit(1);
    },
  );
}
