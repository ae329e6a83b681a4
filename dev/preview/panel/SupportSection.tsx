import type {ReactElement} from 'react';
import {callAsAdmin} from '../../devServerClient';
import {useAdminAction, useAdminList} from './adminHooks';
import {TextForm} from './fields';
import {Entry, EntryList, Section} from './Section';

const DEFAULT_REPLY = 'سلام، پیامتان رسید. پیگیری می‌کنیم.';

export function SupportSection(): ReactElement {
  const {data: threads, error} = useAdminList('listSupportThreads');
  const reply = useAdminAction((message: {userId: string; text: string}) =>
    callAsAdmin('replyToSupportThread', {...message, id: crypto.randomUUID()}),
  );
  return (
    <Section title="Support threads" error={error ?? reply.error}>
      <EntryList emptyText="Nobody has written to support.">
        {threads?.map(({userId, displayName, isAwaitingReply, lastSentAt, lastText}) => (
          <Entry
            key={userId}
            label={`${isAwaitingReply ? 'Awaiting reply' : 'Answered'} · ${displayName ?? userId}`}
            time={lastSentAt}
            text={lastText}>
            <TextForm
              label="Reply text"
              defaultText={DEFAULT_REPLY}
              submitLabel="Reply"
              isDisabled={reply.isPending}
              onSubmit={text => reply.mutate({userId, text})}
            />
          </Entry>
        ))}
      </EntryList>
    </Section>
  );
}
