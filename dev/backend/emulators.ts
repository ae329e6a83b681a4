import {spawn} from 'node:child_process';
import {createWriteStream, mkdirSync, writeFileSync} from 'node:fs';
import {createInterface} from 'node:readline';
import {context as createBuildContext} from 'esbuild';
import firebaseConfig from '../../firebase.dev.json';
import functionsManifest from '../../functions/package.json';
import {createFunctionsBuildOptions} from '../../scripts/functionsBundle';
import {DEV_PROJECT_ID, PORTS} from '../ports';
import {registerChildProcess} from './shutdown';

// Inside functions/, so that the bundle resolves that workspace's dependencies.
const FUNCTIONS_DIRECTORY = firebaseConfig.functions.source;
const LOG_PATH = 'emulators.log';

/** Bundles the dev entry point now and after every source change; the emulator reloads it. */
export async function watchDevFunctions(): Promise<void> {
  mkdirSync(FUNCTIONS_DIRECTORY, {recursive: true});
  writeFileSync(
    `${FUNCTIONS_DIRECTORY}/package.json`,
    JSON.stringify({...functionsManifest, name: 'dev-functions'}),
  );
  const build = await createBuildContext(
    createFunctionsBuildOptions(
      'dev/functions.ts',
      `${FUNCTIONS_DIRECTORY}/${functionsManifest.main}`,
    ),
  );
  await build.rebuild();
  await build.watch();
}

/** Resolves when the Auth, Firestore and Functions emulators accept requests. */
export function startEmulators(): Promise<void> {
  const emulators = spawn(
    'firebase',
    [
      'emulators:start',
      '--config=firebase.dev.json',
      `--project=${DEV_PROJECT_ID}`,
      '--only=auth,firestore,functions',
      // Runs every function in one worker; otherwise each takes 2 s to start and 140 MB.
      `--inspect-functions=${PORTS.functionsInspector}`,
    ],
    {env: {...process.env, npm_config_offline: 'true'}, stdio: ['ignore', 'pipe', 'pipe']},
  );
  registerChildProcess(emulators);
  const log = createWriteStream(LOG_PATH);
  emulators.stdout.pipe(log, {end: false});
  emulators.stderr.pipe(log, {end: false});

  return new Promise((resolve, reject) => {
    emulators.once('exit', () => reject(new Error(`The emulators stopped; see ${LOG_PATH}.`)));
    createInterface(emulators.stdout).on('line', line => {
      if (line.includes('Failed to load function definition')) {
        reject(new Error(`The functions did not load; see ${LOG_PATH}.`));
      } else if (line.includes('All emulators ready')) {
        resolve();
      }
    });
  });
}
