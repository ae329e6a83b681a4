import {Command, Option} from 'commander';
import type {Context} from '../functions/src/core/context';
import {CALLABLES} from '../functions/src/registry';
import {assertHashSecret, resolveCaller} from './adminAccounts';
import type {CommandContext, Terminal} from './commandContext';
import {addAppBuildCommands} from './commands/appBuilds';
import {addApprovalCommands} from './commands/approvals';
import {addCatalogCommands} from './commands/catalog';
import {addContentCommands} from './commands/content';
import {addDemandCommand} from './commands/demand';
import {addDeploymentCommands} from './commands/deployment';
import {addModerationCommands} from './commands/moderation';
import {addPhoneChangeCommand} from './commands/phoneChange';
import {addReviewCommand} from './commands/review';
import {addSetupCommands} from './commands/setup';
import {addSupportCommands} from './commands/support';

export function createProgram(context: Context, terminal: Terminal): Command {
  const program = new Command('npm run admin --')
    .description('Operates the Firebase project that GCLOUD_PROJECT names; see docs/operations.md.')
    .addOption(
      new Option('--as <phone>', 'the admin account that the audit log records').env(
        'HAVALI_ADMIN_PHONE',
      ),
    );

  const commandContext: CommandContext = {
    ...terminal,
    context,
    async runCallable(name, input) {
      const {as: phone} = program.opts<{as?: string}>();
      if (!phone) {
        throw new Error('Name an admin account with --as <phone> or HAVALI_ADMIN_PHONE');
      }
      await assertHashSecret(context);
      return CALLABLES[name](context, await resolveCaller(context, phone), input);
    },
  };
  addReviewCommand(program.commandsGroup('Approvals:'), commandContext);
  addApprovalCommands(program, commandContext);
  addModerationCommands(program.commandsGroup('Moderation:'), commandContext);
  addContentCommands(program, commandContext);
  addSupportCommands(program.commandsGroup('Support:'), commandContext);
  addPhoneChangeCommand(program, commandContext);
  addCatalogCommands(program.commandsGroup('Catalogue:'), commandContext);
  addDemandCommand(program, commandContext);
  addSetupCommands(program.commandsGroup('Setup:'), commandContext);
  addDeploymentCommands(program, commandContext);
  addAppBuildCommands(program.commandsGroup('App builds:'), commandContext);
  return program;
}
