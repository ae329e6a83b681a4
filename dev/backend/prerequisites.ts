import {once} from 'node:events';
import {createServer} from 'node:net';
import which from 'which';
import {DEV_HOST, PORTS} from '../ports';

const REQUIRED_COMMANDS = {
  java: 'Install Java 17 or later.',
  firebase: 'Install the Firebase CLI with "npm install --global firebase-tools@14".',
};

async function checkPortIsFree(name: string, port: number): Promise<void> {
  const server = createServer().listen(port, DEV_HOST);
  try {
    await once(server, 'listening');
  } catch {
    throw new Error(`Port ${port} (${name}) is in use. Stop the process that listens on it.`);
  }
  await once(server.close(), 'close');
}

/** Throws a one-line error for the first missing command or busy port. */
export async function checkPrerequisites(): Promise<void> {
  for (const [command, instruction] of Object.entries(REQUIRED_COMMANDS)) {
    if (!which.sync(command, {nothrow: true})) {
      throw new Error(`"${command}" is not on PATH. ${instruction}`);
    }
  }
  for (const [name, port] of Object.entries(PORTS)) {
    await checkPortIsFree(name, port);
  }
}
