import {Command, Option} from 'commander';
import type {Context} from '../functions/src/core/context';
import {CALLABLES} from '../functions/src/registry';
import {resolveCaller} from './adminAccounts';
import type {CommandContext} from './commandContext';
import {addAppBuildCommands} from './commands/appBuilds';
import {addApprovalCommands} from './commands/approvals';
import {addCatalogCommands} from './commands/catalog';
import {addModerationCommands} from './commands/moderation';
import {addSetupCommands} from './commands/setup';
import {addSupportCommands} from './commands/support';

export function createProgram(context: Context, printLine: CommandContext['printLine']): Command {
  const program = new Command('npm run admin --')
    .description('Operates the Firebase project that GCLOUD_PROJECT names; see docs/operations.md.')
    .addOption(
      new Option('--as <phone>', 'the admin account that the audit log records').env(
        'HAVALI_ADMIN_PHONE',
      ),
    );

  const commandContext: CommandContext = {
    context,
    printLine,
    async runCallable(name, input) {
      const {as: phone} = program.opts<{as?: string}>();
      if (!phone) {
        throw new Error('Name an admin account with --as <phone> or HAVALI_ADMIN_PHONE');
      }
      return CALLABLES[name](context, await resolveCaller(context, phone), input);
    },
  };
  addApprovalCommands(program.commandsGroup('Approvals:'), commandContext);
  addModerationCommands(program.commandsGroup('Moderation:'), commandContext);
  addSupportCommands(program.commandsGroup('Support:'), commandContext);
  addCatalogCommands(program.commandsGroup('Catalogue:'), commandContext);
  addSetupCommands(program.commandsGroup('Setup:'), commandContext);
  addAppBuildCommands(program.commandsGroup('App builds:'), commandContext);
  return program;
}
