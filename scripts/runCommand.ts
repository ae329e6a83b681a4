import {execFile} from 'node:child_process';
import {promisify} from 'node:util';

/** Returns the standard output. Rejects with the standard error on a non-zero exit code. */
export async function runCommand(command: string, args: string[]): Promise<string> {
  const {stdout} = await promisify(execFile)(command, args, {maxBuffer: Infinity});
  return stdout;
}

export function runPackageCommand(commandName: string, args: string[]): Promise<string> {
  return runCommand(`node_modules/.bin/${commandName}`, args);
}
