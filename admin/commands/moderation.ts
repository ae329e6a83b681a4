import type {ReportDetails} from '@havali/domain';
import type {Command} from 'commander';
import type {CommandContext} from '../commandContext';
import {formatTable, formatTimestamp} from '../format';

/** Uses one row per field, because a report has several ids and two long texts. */
function formatReport({review, ...report}: ReportDetails): string {
  const fields = {
    reportId: report.id,
    submitted: formatTimestamp(report.createdAt),
    reason: report.reason,
    comment: report.text,
    providerId: report.providerId,
    provider: report.providerName,
    ...(review && {
      reviewId: review.id,
      rating: `${review.rating}/5${review.hidden ? ' (hidden)' : ''}`,
      reviewer: review.authorName,
      review: review.text,
      reply: review.reply,
    }),
  };
  return formatTable(Object.entries(fields).map(([name, value]) => ({FIELD: name, VALUE: value})));
}

export function addModerationCommands(
  program: Command,
  {runCallable, printLine}: CommandContext,
): void {
  program
    .command('list-reports')
    .description('list the open reports')
    .action(async () => {
      const reports = await runCallable('listReports', {});
      printLine(reports.map(formatReport).join('\n\n') || formatTable([]));
    });

  program
    .command('close-report <reportId>')
    .description('mark a report as handled')
    .action(async (reportId: string) => {
      await runCallable('closeReport', {reportId});
      printLine(`Closed report ${reportId}.`);
    });

  program
    .command('hide-review <reviewId>')
    .description('remove a review from the page and the rating')
    .action(async (reviewId: string) => {
      await runCallable('setReviewHidden', {reviewId, hidden: true});
      printLine(`Review ${reviewId} is hidden.`);
    });

  program
    .command('unhide-review <reviewId>')
    .description('restore a hidden review')
    .action(async (reviewId: string) => {
      await runCallable('setReviewHidden', {reviewId, hidden: false});
      printLine(`Review ${reviewId} is visible.`);
    });

  program
    .command('find-provider <query...>')
    .description('find providers by name, contact number or sign-in number')
    .action(async (words: string[]) => {
      const providers = await runCallable('findProviders', {query: words.join(' ')});
      printLine(
        formatTable(
          providers.map(({id, status, cityId, contactPhone, displayName}) => ({
            'PROVIDER ID': id,
            STATUS: status,
            CITY: cityId,
            'CONTACT NUMBER': contactPhone,
            NAME: displayName,
          })),
        ),
      );
    });

  program
    .command('suspend <providerId> <reason>')
    .description('unlist a provider and cancel its follow-ups')
    .action(async (providerId: string, reason: string) => {
      await runCallable('suspendProvider', {providerId, reason});
      printLine(`Suspended provider ${providerId}.`);
    });

  program
    .command('reinstate <providerId>')
    .description('list a suspended provider again')
    .action(async (providerId: string) => {
      await runCallable('reinstateProvider', {providerId});
      printLine(`Reinstated provider ${providerId}.`);
    });
}
