import type {ApprovalDecision, PendingApproval} from '@havali/domain';
import type {ReactElement} from 'react';
import {callAsAdmin} from '../../devServerClient';
import {useAdminAction, useAdminList} from './adminHooks';
import {Entry, EntryList, Section} from './Section';

const APPROVAL_KINDS = {
  identity: {label: 'Identity document', rejectionReason: 'عکس مدرک خوانا نیست.'},
  license: {label: 'License', rejectionReason: 'اعتبار این مجوز تمام شده است.'},
  profileChange: {label: 'Profile change', rejectionReason: 'با مدرک شناسایی شما مطابقت ندارد.'},
};

interface DecisionRequest {
  approval: PendingApproval;
  status: ApprovalDecision['status'];
}

function decideApproval({approval, status}: DecisionRequest): Promise<void> {
  const reason = APPROVAL_KINDS[approval.kind].rejectionReason;
  const input = {id: approval.id, decision: status === 'Approved' ? {status} : {status, reason}};
  switch (approval.kind) {
    case 'identity':
      return callAsAdmin('decideIdentityDocument', {...input, fingerprint: approval.fingerprint});
    case 'license':
      return callAsAdmin('decideLicense', {...input, fingerprint: approval.fingerprint});
    case 'profileChange':
      return callAsAdmin('decideProfileChange', {...input, fingerprint: approval.fingerprint});
  }
}

function describeApproval(approval: PendingApproval): string {
  const {displayName} = approval.provider;
  switch (approval.kind) {
    case 'identity':
      return displayName;
    case 'license':
      return `${displayName}\n${approval.title} (${approval.type})`;
    case 'profileChange':
      return `${displayName}\nChanges ${Object.keys(approval.fields).join(', ')}`;
  }
}

export function ApprovalsSection(): ReactElement {
  const {data: approvals, error} = useAdminList('listPendingApprovals');
  const decision = useAdminAction(decideApproval);
  return (
    <Section title="Pending approvals" error={error ?? decision.error}>
      <EntryList emptyText="Nothing awaits a decision.">
        {approvals
          ?.toSorted((left, right) => right.createdAt - left.createdAt)
          .map(approval => (
            <Entry
              key={`${approval.kind}/${approval.id}`}
              label={APPROVAL_KINDS[approval.kind].label}
              time={approval.createdAt}
              text={describeApproval(approval)}>
              <fieldset className="actions" disabled={decision.isPending}>
                <button
                  className="primary"
                  onClick={() => decision.mutate({approval, status: 'Approved'})}>
                  Approve
                </button>
                <button
                  className="danger"
                  onClick={() => decision.mutate({approval, status: 'Rejected'})}>
                  Reject
                </button>
              </fieldset>
            </Entry>
          ))}
      </EntryList>
    </Section>
  );
}
