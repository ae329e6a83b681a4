import type {Command} from 'commander';
import type {CommandContext} from '../commandContext';

export function addPhoneChangeCommand(
  program: Command,
  {runCallable, printLine}: CommandContext,
): void {
  program
    .command('change-number')
    .description('move an account whose SIM is lost to a new number, and sign out all its phones')
    .argument('<currentPhone>', 'the sign-in number that the account has now')
    .argument('<newPhone>', 'a mobile number without an account')
    .action(async (currentPhone: string, newPhone: string) => {
      const {id, displayName, providerId} = await runCallable('reassignPhone', {
        currentPhone,
        newPhone,
      });
      printLine(`Account ${id} (${displayName ?? 'no name'}) now signs in with ${newPhone}.`);
      if (providerId !== null) {
        printLine(
          `The contact number of provider ${providerId} is unchanged; its owner edits it in the app.`,
        );
      }
    });
}
