// Lets every connected Android device reach the backend of `npm run dev` at its own loopback address.
import {PORTS} from '../dev/ports';
import {runCommand} from './runCommand';

const BACKEND_PORTS = [PORTS.auth, PORTS.firestore, PORTS.functions, PORTS.devServer];

async function listDeviceSerials(): Promise<string[]> {
  const output = await runCommand('adb', ['devices']);
  return output.match(/^\S+(?=\tdevice\b)/gm) ?? [];
}

async function main(): Promise<void> {
  for (const serial of await listDeviceSerials()) {
    for (const port of BACKEND_PORTS) {
      await runCommand('adb', ['-s', serial, 'reverse', `tcp:${port}`, `tcp:${port}`]);
    }
    console.log(`${serial}: forwarded ports ${BACKEND_PORTS.join(', ')}`);
  }
}

main();
