import type {Command} from 'commander';
import {getS3Config} from '../../functions/src/config';
import {migrateStoredData} from '../../functions/src/migrations/migrateStoredData';
import {CURRENT_FORMAT} from '../../functions/src/migrations/steps';
import {setAdminClaim} from '../adminAccounts';
import type {CommandContext} from '../commandContext';
import {prepareBuckets} from '../prepareBucket';

/** These commands need credentials but no admin account, so that they work on a new project. */
export function addSetupCommands(program: Command, {context, printLine}: CommandContext): void {
  program
    .command('grant-admin <phone>')
    .description('give an account the admin claim')
    .action(async (phone: string) => {
      await setAdminClaim(context, phone, true);
      printLine(`${phone} is an admin.`);
    });

  program
    .command('revoke-admin <phone>')
    .description("remove an account's admin claim")
    .action(async (phone: string) => {
      await setAdminClaim(context, phone, false);
      printLine(`${phone} is not an admin.`);
    });

  program
    .command('migrate')
    .description('convert stored data to the current format')
    .action(async () => {
      await migrateStoredData(context, (stepName, documentCount) =>
        printLine(`${stepName}: ${documentCount} documents`),
      );
      printLine(`Stored data has format ${CURRENT_FORMAT}.`);
    });

  program
    .command('prepare-bucket')
    .description('create the two image buckets and check who can read them')
    .action(async () => {
      const config = getS3Config();
      await prepareBuckets(config);
      printLine(
        `Buckets ${config.bucketNames.public} and ${config.bucketNames.private} are ready.`,
      );
    });
}
