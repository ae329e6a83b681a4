import type {ReactElement} from 'react';
import {callAsAdmin} from '../../devServerClient';
import {useAdminAction, useAdminList} from './adminHooks';
import {Entry, EntryList, Section} from './Section';

interface Resolution {
  reportId: string;
  reviewIdToHide?: string;
}

async function resolveReport({reportId, reviewIdToHide}: Resolution): Promise<void> {
  if (reviewIdToHide) {
    await callAsAdmin('setReviewHidden', {reviewId: reviewIdToHide, hidden: true});
  }
  await callAsAdmin('closeReport', {reportId});
}

export function ReportsSection(): ReactElement {
  const {data: reports, error} = useAdminList('listReports');
  const resolution = useAdminAction(resolveReport);
  return (
    <Section title="Open reports" error={error ?? resolution.error}>
      <EntryList emptyText="No review or provider is reported.">
        {reports?.toReversed().map(({id, review, providerName, reason, text, createdAt}) => (
          <Entry
            key={id}
            label={`${review ? 'Review' : 'Provider'} · ${reason}`}
            time={createdAt}
            text={review?.text ?? providerName ?? 'Deleted provider'}>
            {text !== '' && (
              <p className="hint">
                Reporter’s note: <bdi>{text}</bdi>
              </p>
            )}
            <fieldset className="actions" disabled={resolution.isPending}>
              {review && (
                <button
                  className="danger"
                  onClick={() => resolution.mutate({reportId: id, reviewIdToHide: review.id})}>
                  Hide review
                </button>
              )}
              <button onClick={() => resolution.mutate({reportId: id})}>Dismiss</button>
            </fieldset>
          </Entry>
        ))}
      </EntryList>
    </Section>
  );
}
