import {
  DECISION_REASON_LENGTH,
  convertToAsciiDigits,
  decisionReasonSchema,
  getErrorCode,
  type ApprovalDecision,
  type ErrorCode,
  type PendingApproval,
} from '@havali/domain';
import type {Command} from 'commander';
import type {CommandContext, Terminal} from '../commandContext';
import {formatTable, formatTimestamp, sanitizeText} from '../format';
import {REJECTION_REASONS} from '../rejectionReasons';
import {
  CALLABLE_NAME_BY_KIND,
  createImageUrls,
  describeApproval,
  describeHistory,
} from '../submissions';

type Outcome = ApprovalDecision['status'] | 'Skipped';

// An unverified provider is not listed at all, so identities come first.
const KIND_ORDER = ['identity', 'profileChange', 'license'];
const CONFLICT_CODES: ErrorCode[] = ['staleRevision', 'invalidState', 'notFound'];
/** The same physical keys in the Persian keyboard layout. */
const LATIN_KEYS: Record<string, string> = {ش: 'a', ق: 'r', خ: 'o', س: 's', ض: 'q'};

function printApproval({printLine}: Terminal, approval: PendingApproval, progress: string): void {
  const {kind, provider, createdAt, history} = approval;
  const lines = [
    '',
    `[${progress}] ${kind}: ${provider.displayName}`,
    `submitted: ${formatTimestamp(createdAt)}`,
    describeApproval(approval),
    ...(history ? [`EARLIER PROFILE: ${describeHistory(history)}`] : []),
  ];
  lines.forEach(line => printLine(sanitizeText(line)));
}

async function openImages(
  commandContext: CommandContext,
  approval: PendingApproval,
): Promise<void> {
  const rows = await createImageUrls(commandContext, approval);
  commandContext.printLine(formatTable(rows));
  // The document opens last, so that its tab is in front.
  for (const url of rows.flatMap(row => row.URL ?? []).reverse()) {
    await commandContext.openUrl(url);
  }
}

async function readDecision(
  commandContext: CommandContext,
  approval: PendingApproval,
): Promise<ApprovalDecision | 'Skipped' | 'Quit'> {
  const {printLine, readKey, readLine} = commandContext;
  const reasons = REJECTION_REASONS[approval.kind];
  reasons.forEach((reason, index) => printLine(`${index + 1} reject: ${reason.en}`));
  printLine('a approve, r reject with another reason, o open again, s skip, q quit');
  for (;;) {
    const typedKey = convertToAsciiDigits(await readKey()).toLowerCase();
    const presetReason = reasons[Number(typedKey) - 1];
    if (presetReason) {
      return {status: 'Rejected', reason: presetReason[approval.language]};
    }
    switch (LATIN_KEYS[typedKey] ?? typedKey) {
      case 'a':
        return {status: 'Approved'};
      case 'r': {
        const {data: reason} = decisionReasonSchema.safeParse(
          await readLine(`Reason (${approval.language}): `),
        );
        if (reason) {
          return {status: 'Rejected', reason};
        }
        printLine(
          `reason must have ${DECISION_REASON_LENGTH.min} to ${DECISION_REASON_LENGTH.max} characters; press a key again`,
        );
        break;
      }
      case 'o':
        await openImages(commandContext, approval);
        break;
      case 's':
        return 'Skipped';
      case 'q':
        return 'Quit';
    }
  }
}

async function reviewApproval(
  commandContext: CommandContext,
  approval: PendingApproval,
): Promise<Outcome | 'Quit'> {
  try {
    await openImages(commandContext, approval);
    const decision = await readDecision(commandContext, approval);
    if (typeof decision === 'string') {
      return decision;
    }
    await commandContext.runCallable(CALLABLE_NAME_BY_KIND[approval.kind], {...approval, decision});
    return decision.status;
  } catch (error) {
    if (!CONFLICT_CODES.includes(getErrorCode(error))) {
      throw error;
    }
    commandContext.printLine('The submission was edited, withdrawn or decided meanwhile.');
    return 'Skipped';
  }
}

export function addReviewCommand(program: Command, commandContext: CommandContext): void {
  const {runCallable, printLine} = commandContext;
  program
    .command('review')
    .description('decide the pending submissions, one key each')
    .action(async () => {
      const approvals = await runCallable('listPendingApprovals', {});
      const queue = KIND_ORDER.flatMap(kind =>
        approvals.filter(approval => approval.kind === kind),
      );
      const counts: Record<Outcome, number> = {Approved: 0, Rejected: 0, Skipped: 0};
      for (const [index, approval] of queue.entries()) {
        printApproval(commandContext, approval, `${index + 1}/${queue.length}`);
        const outcome = await reviewApproval(commandContext, approval);
        if (outcome === 'Quit') {
          break;
        }
        counts[outcome] += 1;
        printLine(`${outcome}.`);
      }
      const isQueueEmpty = (await runCallable('listPendingApprovals', {})).length === 0;
      printLine(
        `\nApproved ${counts.Approved}, rejected ${counts.Rejected}, skipped ${counts.Skipped}.`,
      );
      printLine(isQueueEmpty ? 'The queue is empty.' : 'More are pending; run review again.');
    });
}
