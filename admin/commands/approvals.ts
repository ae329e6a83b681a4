import type {ApprovalDecision, PendingApproval} from '@havali/domain';
import {Argument, type Command} from 'commander';
import type {CommandContext} from '../commandContext';
import {formatTable, formatTimestamp} from '../format';
import {
  CALLABLE_NAME_BY_KIND,
  createImageUrls,
  describeApproval,
  describeHistory,
} from '../submissions';

type ApprovalKind = PendingApproval['kind'];

interface DecisionOptions {
  fingerprint?: string;
}

export function addApprovalCommands(program: Command, commandContext: CommandContext): void {
  const {runCallable, printLine} = commandContext;

  function addSubmissionCommand(name: string): Command {
    return program
      .command(name)
      .addArgument(
        new Argument('<kind>', 'the KIND column').choices(Object.keys(CALLABLE_NAME_BY_KIND)),
      )
      .argument('<id>', 'the ID column of list-pending');
  }

  function addDecisionCommand(name: string): Command {
    return addSubmissionCommand(name).option('-f, --fingerprint <value>', 'the FINGERPRINT column');
  }

  async function submitDecision(
    kind: ApprovalKind,
    id: string,
    {fingerprint}: DecisionOptions,
    decision: ApprovalDecision,
  ): Promise<void> {
    if (!fingerprint) {
      throw new Error(`Kind ${kind} requires --fingerprint, as list-pending prints it`);
    }
    await runCallable(CALLABLE_NAME_BY_KIND[kind], {id, fingerprint, decision});
    printLine(`${decision.status} ${kind} ${id}.`);
  }

  program
    .command('list-pending')
    .description('list the submissions that await a decision')
    .action(async () => {
      const approvals = await runCallable('listPendingApprovals', {});
      const rows = approvals.map(approval => ({
        KIND: approval.kind,
        ID: approval.id,
        FINGERPRINT: approval.fingerprint,
        SUBMITTED: formatTimestamp(approval.createdAt),
        PROVIDER: approval.provider.displayName,
        DETAILS: describeApproval(approval),
        'EARLIER PROFILE': approval.history && describeHistory(approval.history),
      }));
      printLine(formatTable(rows));
    });

  addSubmissionCommand('view')
    .description("print signed URLs of a submission's images")
    .action(async (kind: ApprovalKind, id: string) => {
      const approvals = await runCallable('listPendingApprovals', {});
      const approval = approvals.find(candidate => candidate.kind === kind && candidate.id === id);
      if (!approval) {
        throw new Error(`No pending ${kind} has id ${id}`);
      }
      printLine(formatTable(await createImageUrls(commandContext, approval)));
    });

  addDecisionCommand('approve')
    .description('approve a submission')
    .action((kind: ApprovalKind, id: string, options: DecisionOptions) =>
      submitDecision(kind, id, options, {status: 'Approved'}),
    );

  addDecisionCommand('reject')
    .description('reject a submission')
    .argument('<reason>', 'the text that the provider sees')
    .action((kind: ApprovalKind, id: string, reason: string, options: DecisionOptions) =>
      submitDecision(kind, id, options, {status: 'Rejected', reason}),
    );
}
