import pageSettings from '../../admin/pages.example.json';
import {writeCatalog} from '../../functions/src/admin/writeCatalog';
import type {Context} from '../../functions/src/core/context';
import {getPageSettingsReference} from '../../functions/src/pages/pageSettings';
import {DEV_PAGES_URL} from '../ports';
import {generateProviders} from './generateProviders';
import {createScenarioProviders} from './scenario/providers';
import {seedScenario} from './scenario/seedScenario';
import {seedProviders} from './seedProviders';

export const DIRECTORY_OPTIONS = {seed: 1, count: 2000};

/** Fills an empty emulator project. Times are relative to `context.clock`. */
export async function seedDatabase(context: Context): Promise<void> {
  const now = context.clock.now();
  const scenarioProviders = createScenarioProviders(now);
  await writeCatalog(context);
  await getPageSettingsReference(context).set({...pageSettings, url: DEV_PAGES_URL});
  await seedProviders(context, [
    ...Object.values(scenarioProviders),
    ...generateProviders({...DIRECTORY_OPTIONS, now}),
  ]);
  await seedScenario(context, scenarioProviders);
}
