import {randomUUID} from 'node:crypto';
import type {SupportMessage, SupportThread} from '@havali/domain';
import type {Command} from 'commander';
import type {CommandContext} from '../commandContext';
import {formatTable, formatTimestamp} from '../format';

function describeState({isAwaitingReply, isClosed}: SupportThread): string {
  if (isClosed) {
    return 'closed';
  }
  return isAwaitingReply ? 'unanswered' : 'answered';
}

export function addSupportCommands(
  program: Command,
  {runCallable, printLine, readLine}: CommandContext,
): void {
  async function readThread(userId: string, sentBefore?: number): Promise<SupportMessage[]> {
    const page = await runCallable('listSupportMessages', {userId, sentBefore});
    return page.length === 0 ? [] : [...(await readThread(userId, page[0].sentAt)), ...page];
  }

  program
    .command('list-threads')
    .description('list support threads, unanswered ones first')
    .action(async () => {
      const threads = await runCallable('listSupportThreads', {});
      const rows = threads.map(thread => ({
        'USER ID': thread.userId,
        'PROVIDER ID': thread.providerId,
        STATE: describeState(thread),
        UPDATED: formatTimestamp(thread.lastSentAt),
        NAME: thread.displayName,
        'REQUESTED CITIES': thread.requestedCities?.join(', ') ?? null,
        'LAST MESSAGE': thread.lastText,
      }));
      printLine(formatTable(rows));
    });

  program
    .command('list-messages <userId>')
    .description("print a user's support thread")
    .action(async (userId: string) => {
      const rows = (await readThread(userId)).map(message => ({
        SENT: formatTimestamp(message.sentAt),
        FROM: message.fromSupport ? 'support' : 'user',
        TEXT: message.text,
      }));
      printLine(formatTable(rows));
    });

  program
    .command('reply <userId> <text>')
    .description("answer a user's support thread")
    .action(async (userId: string, text: string) => {
      await runCallable('replyToSupportThread', {id: randomUUID(), userId, text});
      printLine(`Replied to user ${userId}.`);
    });

  program
    .command('close-thread <userId>')
    .description('mark a thread as handled without replying')
    .action(async (userId: string) => {
      await runCallable('closeSupportThread', {userId});
      printLine(`Closed the thread of user ${userId}.`);
    });

  program
    .command('delete-account <phone>')
    .description("delete an account at its owner's request")
    .action(async (phone: string) => {
      const answer = await readLine(`This cannot be undone. Type "delete" to delete ${phone}: `);
      if (answer.trim() !== 'delete') {
        throw new Error('The deletion was not confirmed');
      }
      await runCallable('deleteAccountByPhone', {phone});
      printLine(`Deleted the account of ${phone}.`);
    });
}
