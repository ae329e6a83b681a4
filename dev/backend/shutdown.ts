import type {ChildProcess} from 'node:child_process';
import {once} from 'node:events';

const INTERRUPTED_EXIT_CODE = 130;
const runningProcesses = new Set<ChildProcess>();

export function registerChildProcess(child: ChildProcess): void {
  runningProcesses.add(child);
  child.once('exit', () => runningProcesses.delete(child));
}

/** Stops every registered process, waits for it and exits. */
export async function exitProcess(exitCode: number): Promise<never> {
  await Promise.all(
    [...runningProcesses].map(child => {
      // A repeated signal makes the Firebase CLI exit without stopping the Firestore emulator.
      if (!child.killed) {
        child.kill('SIGTERM');
      }
      return once(child, 'exit');
    }),
  );
  process.exit(exitCode);
}

/** Runs a command's main function; an interrupt or a failure stops every registered process. */
export function runCommand(main: () => Promise<void>): void {
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signal, () => exitProcess(INTERRUPTED_EXIT_CODE));
  }
  main().catch((error: Error) => {
    console.error(error.message);
    return exitProcess(1);
  });
}
