import {execFile, spawn} from 'node:child_process';
import {once} from 'node:events';
import {cpSync, mkdtempSync, readFileSync, symlinkSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join, resolve} from 'node:path';
import {promisify} from 'node:util';
import {expect} from '@playwright/test';
import pageSettings from '../../admin/pages.example.json';
import {DEV_PAGES_URL, DEV_PROJECT_ID} from '../../dev/ports';
import devConfig from '../../firebase.dev.json';
import productionConfig from '../../firebase.json';
import {KANNEL_PORTS} from '../sms/kannel';
import {S3_CREDENTIALS, S3_ENDPOINT} from './servers';

const PARAMETERS = `S3_ENDPOINT=${S3_ENDPOINT}
S3_REGION=us-east-1
S3_BUCKET=havali
S3_PRIVATE_BUCKET=havali-private
`;
const SECRETS = `HASH_SECRET=test-hash-secret
SMS_GATEWAY_API_KEY=test&key
S3_ACCESS_KEY=${S3_CREDENTIALS.accessKey}
S3_SECRET_KEY=${S3_CREDENTIALS.secretKey}
`;
// The emulators have no Secret Manager.
const SECRET_ACCESS_STUB = 'firebase() { sed -n "s/^$2=//p" functions/.secret.local; }';
const BROWSER_STUB = `#!/bin/sh
curl --silent --output /dev/null --write-out '%{content_type}\\n' "$1" >> "$0.log"
`;

const runProcess = promisify(execFile);

/** Returns the first shell block below `heading`. */
export function readShellBlock(documentPath: string, heading: string) {
  const [, section] = readFileSync(documentPath, 'utf8').split(`# ${heading}\n`);
  return section.match(/```sh\n(.*?)```/s)[1];
}

/** Creates an operator's directory, with the release functions and their configuration. */
export async function createCheckout() {
  await runProcess('npm', ['run', 'build:functions']);
  const directory = mkdtempSync(join(tmpdir(), 'havali-'));
  for (const path of [
    'functions/lib',
    'functions/package.json',
    'firestore.rules',
    'firestore.indexes.json',
  ]) {
    cpSync(path, join(directory, path), {recursive: true});
  }
  for (const path of ['admin', 'package.json', 'node_modules', 'functions/node_modules']) {
    symlinkSync(resolve(path), join(directory, path));
  }
  const gatewayParameters = readShellBlock('docs/sms-gateway.md', 'Kannel').replace(
    'https://kannel.example.com',
    `http://127.0.0.1:${KANNEL_PORTS.sendSms}`,
  );
  const files = {
    'firebase.json': JSON.stringify({...productionConfig, emulators: devConfig.emulators}),
    [`functions/.env.${DEV_PROJECT_ID}`]: PARAMETERS + gatewayParameters,
    'functions/.secret.local': SECRETS,
    'pages.json': JSON.stringify({...pageSettings, url: DEV_PAGES_URL}),
    browser: BROWSER_STUB,
  };
  for (const [path, content] of Object.entries(files)) {
    writeFileSync(join(directory, path), content, {mode: 0o700});
  }
  return directory;
}

function prependShellSetup(commands: string) {
  const setup = readShellBlock('docs/operations.md', 'Command line')
    .replace(/.*GOOGLE_APPLICATION_CREDENTIALS.*/, SECRET_ACCESS_STUB)
    .replace('your-project-id', DEV_PROJECT_ID);
  return `set -e\n${setup}${commands}`;
}

export async function runOperatorCommands(directory: string, commands: string) {
  const {stdout} = await runProcess('bash', ['-c', prependShellSetup(commands)], {cwd: directory});
  return stdout;
}

/** Runs `review` in a pseudo-terminal, and returns the content types of the URLs that it opened. */
export async function reviewWithKey(directory: string, key: string) {
  const commands = prependShellSetup(
    "script --quiet --return --command 'npm run admin -- review' /dev/null",
  );
  const env = {
    ...process.env,
    BROWSER: `${directory}/browser`,
    DISPLAY: '',
    XDG_CURRENT_DESKTOP: 'X-Generic',
  };
  const child = spawn('bash', ['-c', commands], {cwd: directory, env});
  let output = '';
  child.stdout.on('data', chunk => (output += chunk));
  await expect.poll(() => output, {timeout: 90_000}).toContain('q quit');
  child.stdin.write(key);
  expect(await once(child, 'exit'), output).toEqual([0, null]);
  return readFileSync(`${directory}/browser.log`, 'utf8').trim().split('\n');
}
