import {SECOND_MS} from '@havali/domain';
import {useQuery} from '@tanstack/react-query';
import type {ReactElement} from 'react';
import {fetchInboxMessages} from '../../devServerClient';
import {Entry, EntryList, Section} from './Section';

const MAX_MESSAGE_COUNT = 20;

export function SmsInboxSection(): ReactElement {
  const {data: messages, error} = useQuery({
    queryKey: ['smsInbox'],
    queryFn: () => fetchInboxMessages(),
    refetchInterval: SECOND_MS,
  });
  return (
    <Section title="SMS inbox" error={error}>
      <EntryList emptyText="Sign-in codes and notices to any number appear here.">
        {messages?.slice(0, MAX_MESSAGE_COUNT).map(({phone, sentAt, text}, index) => (
          <Entry key={index} label={`To ${phone}`} time={sentAt} text={text} />
        ))}
      </EntryList>
    </Section>
  );
}
