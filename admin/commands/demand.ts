import {CALL_STATISTICS_DAY_COUNT} from '@havali/domain';
import type {Command} from 'commander';
import type {CommandContext} from '../commandContext';
import {formatTable} from '../format';

export function addDemandCommand(program: Command, {runCallable, printLine}: CommandContext): void {
  program
    .command('demand')
    .description('list requested cities, and the skills with the fewest providers per call')
    .action(async () => {
      const {cities, skills} = await runCallable('getDemand', {});
      const cityRows = cities.map(({name, userCount}) => ({USERS: String(userCount), CITY: name}));
      const skillRows = skills.map(({cityId, categoryId, providerCount, callCount}) => ({
        CITY: cityId,
        SKILL: categoryId,
        PROVIDERS: String(providerCount),
        CALLS: callCount.toFixed(1),
        'PROVIDERS PER CALL': (providerCount / callCount).toFixed(2),
      }));
      printLine(`Requested cities\n${formatTable(cityRows)}\n`);
      printLine(
        `Skills called in the last ${CALL_STATISTICS_DAY_COUNT} days\n${formatTable(skillRows)}`,
      );
    });
}
