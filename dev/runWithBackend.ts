// Runs each argument as a shell command, in order, against a newly seeded backend.
import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {exitProcess, registerChildProcess, runCommand} from './backend/shutdown';
import {startBackend} from './backend/startBackend';

runCommand(async () => {
  await startBackend();
  for (const command of process.argv.slice(2)) {
    const child = spawn(command, {shell: true, stdio: 'inherit'});
    registerChildProcess(child);
    const [exitCode] = await once(child, 'exit');
    if (exitCode !== 0) {
      throw new Error(`"${command}" exited with code ${exitCode}`);
    }
  }
  await exitProcess(0);
});
