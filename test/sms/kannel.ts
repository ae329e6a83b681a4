import {spawn, type ChildProcess} from 'node:child_process';
import path from 'node:path';
import pRetry from 'p-retry';

const CONFIG_PATH = path.join(__dirname, 'kannel.conf');
const RETRY_OPTIONS = {retries: 200, minTimeout: 100, factor: 1};

/** The ports of kannel.conf. */
export const KANNEL_PORTS = {admin: 19400, smsbox: 19401, smsc: 19402, sendSms: 19403};

const runningProcesses: ChildProcess[] = [];

/** Returns a function that waits until the output of the process matches a pattern. */
function startProcess(command: string, args: string[]) {
  const child = spawn(command, args);
  runningProcesses.push(child);
  let output = '';
  child.stdout.on('data', chunk => (output += chunk));
  child.stderr.on('data', chunk => (output += chunk));
  return (pattern: RegExp) =>
    pRetry(() => {
      const match = output.match(pattern);
      if (!match) {
        throw new Error(`The output of ${command} does not match ${pattern}: ${output}`);
      }
      return match;
    }, RETRY_OPTIONS);
}

/** `fakesmsc` prints the bytes of a UTF-16BE text URL-encoded. */
function decodeUcs2(encodedText: string) {
  const bytes = encodedText
    .replaceAll('+', ' ')
    .replace(/%(\w\w)/g, (_, hex) => String.fromCharCode(parseInt(hex, 16)));
  return Buffer.from(bytes, 'latin1').swap16().toString('utf16le');
}

/** Starts Debian's Kannel, with `fakesmsc` as the handset. */
export async function startKannel() {
  const waitForBearerbox = startProcess('/usr/sbin/bearerbox', [CONFIG_PATH]);
  await waitForBearerbox(/Start-up done/);
  const waitForSmsbox = startProcess('/usr/sbin/smsbox', [CONFIG_PATH]);
  const waitForHandset = startProcess('/usr/lib/kannel/test/fakesmsc', [
    ...['-H', '127.0.0.1', '-r', String(KANNEL_PORTS.smsc)],
    ...['-m', '0', '1 2 text unused'],
  ]);
  await waitForSmsbox(/Connected to bearerbox/);
  await waitForBearerbox(/Fakesmsc client connected/);
  return {
    async receiveText(phone: string) {
      const [, encodedText] = await waitForHandset(new RegExp(`<10001 ${phone} ucs-2 (\\S+)>`));
      return decodeUcs2(encodedText);
    },
  };
}

export function stopKannel() {
  runningProcesses.splice(0).forEach(child => child.kill('SIGKILL'));
}
