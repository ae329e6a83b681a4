import {createContext, type Context} from '../../functions/src/core/context';
import {EMULATOR_ENVIRONMENT} from '../ports';
import {seedDatabase} from '../seed/seedDatabase';
import {startDevServer} from '../server/devServer';
import {createDevDependencies} from './devDependencies';
import {startEmulators, watchDevFunctions} from './emulators';
import {checkPrerequisites} from './prerequisites';

export function printProgress(message: string): void {
  console.log(`[${process.uptime().toFixed(0).padStart(2)} s] ${message}`);
}

/** Starts the seeded emulators and the dev server. */
export async function startBackend(): Promise<Context> {
  await checkPrerequisites();
  Object.assign(process.env, EMULATOR_ENVIRONMENT);

  printProgress('Starting the Auth, Firestore and Functions emulators');
  await watchDevFunctions();
  await startEmulators();

  printProgress('Seeding sample data');
  const context = createContext(createDevDependencies());
  await startDevServer(context);
  await seedDatabase(context);
  return context;
}
