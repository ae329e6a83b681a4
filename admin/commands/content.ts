import {randomUUID} from 'node:crypto';
import {
  CONTENT_KINDS,
  SUPPORT_MESSAGE_LENGTH,
  supportTextSchema,
  type ContentKind,
} from '@havali/domain';
import {Argument, type Command} from 'commander';
import type {CommandContext} from '../commandContext';
import {formatTable} from '../format';

export function addContentCommands(
  program: Command,
  {runCallable, printLine}: CommandContext,
): void {
  program
    .command('list-content <providerId>')
    .description("list the texts and images of a provider's page")
    .action(async (providerId: string) => {
      const contents = await runCallable('listPublicContent', {providerId});
      printLine(
        formatTable(contents.map(({kind, id, value}) => ({KIND: kind, ID: id, CONTENT: value}))),
      );
    });

  program
    .command('remove')
    .description('remove one public text or image, and tell its author')
    .addArgument(new Argument('<kind>', 'the KIND column').choices(CONTENT_KINDS))
    .argument('<id>', 'the ID column of list-content')
    .argument('<message>', 'the support message that the author receives')
    .action(async (kind: ContentKind, id: string, text: string) => {
      if (!supportTextSchema.safeParse(text).success) {
        const {min, max} = SUPPORT_MESSAGE_LENGTH;
        throw new Error(`message must have ${min} to ${max} characters`);
      }
      const {authorId} = await runCallable('removeContent', {kind, id});
      printLine(`Removed ${kind} ${id}.`);
      if (authorId !== null) {
        await runCallable('replyToSupportThread', {id: randomUUID(), userId: authorId, text});
        printLine(`Sent the message to user ${authorId}.`);
      }
    });
}
