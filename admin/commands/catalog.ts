import {readFile} from 'node:fs/promises';
import {CATEGORIES, CITIES, type CallableInput} from '@havali/domain';
import type {Command} from 'commander';
import type {CommandContext} from '../commandContext';

export function addCatalogCommands(
  program: Command,
  {runCallable, printLine}: CommandContext,
): void {
  program
    .command('publish-catalog')
    .description("publish this checkout's skills and cities")
    .action(async () => {
      await runCallable('publishCatalog', {});
      printLine(`Published ${CATEGORIES.length} categories and ${CITIES.length} cities.`);
    });

  program
    .command('add-city <jsonFile>')
    .description('add a city, or update an added one')
    .action(async (jsonFile: string) => {
      const city = JSON.parse(await readFile(jsonFile, 'utf8')) as CallableInput<'addCity'>;
      await runCallable('addCity', city);
      printLine(`Published city ${city.id}.`);
    });

  program
    .command('rebuild-index')
    .description('make the listing index match the providers')
    .action(async () => {
      const {repairedProviderCount} = await runCallable('rebuildListingIndex', {});
      printLine(`Providers repaired in the listing index: ${repairedProviderCount}.`);
    });
}
