import {readFile} from 'node:fs/promises';
import type {Command} from 'commander';
import {z} from 'zod';
import {getPageSettingsReference, pageSettingsSchema} from '../../functions/src/pages/pageSettings';
import {parsePhoneNumber} from '../adminAccounts';
import type {CommandContext} from '../commandContext';
import {DEPLOYMENT_CHECKS, createSmsCheck, type DeploymentCheck} from '../deploymentChecks';
import {sanitizeText} from '../format';

function listChecks(phoneInput: string | undefined): DeploymentCheck[] {
  if (phoneInput === undefined) {
    return DEPLOYMENT_CHECKS;
  }
  return [...DEPLOYMENT_CHECKS, createSmsCheck(parsePhoneNumber(phoneInput))];
}

export function addDeploymentCommands(
  program: Command,
  {context, printLine}: CommandContext,
): void {
  program
    .command('publish-pages <jsonFile>')
    .description('set the URL, store links and email address of the public pages')
    .action(async (jsonFile: string) => {
      const json: unknown = JSON.parse(await readFile(jsonFile, 'utf8'));
      const {data: settings, error} = pageSettingsSchema.safeParse(json);
      if (error) {
        throw new Error(z.prettifyError(error));
      }
      await getPageSettingsReference(context).set(settings);
      printLine(`Published ${settings.url}/privacy and ${settings.url}/delete-account.`);
    });

  program
    .command('check-deployment')
    .description('test the deployment, and name the fix for each failure')
    .argument('[phone]', 'a mobile number that receives one test SMS')
    .action(async (phone: string | undefined) => {
      const checks = listChecks(phone);
      let failureCount = 0;
      for (const {name, run, fix} of checks) {
        try {
          await run(context);
          printLine(`ok    ${name}`);
        } catch (error) {
          failureCount += 1;
          printLine(`FAIL  ${name}  ${sanitizeText((error as Error).message)}\n      Fix: ${fix}`);
        }
      }
      if (failureCount > 0) {
        throw new Error(`${failureCount} of ${checks.length} checks failed`);
      }
      printLine('Every check passed.');
    });
}
