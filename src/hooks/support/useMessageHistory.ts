import type {SupportMessage} from '@havali/domain';
import {useMutation, type UseQueryResult} from '@tanstack/react-query';
import {useState} from 'react';
import {fetchOlderMessages, watchNewestMessages} from '../../services/api/supportApi';
import {useUserId} from '../../store/sessionStore';
import {useLiveQuery} from '../useLiveQuery';
import {useServices} from '../useServices';
import {EMPTY_HISTORY, mergeNewestPage, mergeOlderPage} from './messageHistory';

export interface OlderPageState {
  isLoading: boolean;
  error: Error | null;
  loadPage: () => void;
}

interface MessageHistoryResult {
  /** Newest first. */
  messages: SupportMessage[];
  newestPage: UseQueryResult<SupportMessage[]>;
  olderPage: OlderPageState;
}

/** Listens to the newest page of the user's thread, and downloads older pages on request. */
export function useMessageHistory(): MessageHistoryResult {
  const {firebase} = useServices();
  const userId = useUserId();
  const newestPage = useLiveQuery(
    ['supportMessages', userId],
    userId === null ? null : watchNewestMessages(firebase, userId),
  );

  // A new message pushes the oldest one out of the newest page; the history keeps it.
  const [history, setHistory] = useState(EMPTY_HISTORY);
  const [mergedPage, setMergedPage] = useState<SupportMessage[]>();
  if (newestPage.data !== mergedPage) {
    setMergedPage(newestPage.data);
    setHistory(mergeNewestPage(history, newestPage.data ?? []));
  }

  const {isPending, error, mutate} = useMutation({
    mutationFn: (cursor: SupportMessage) =>
      fetchOlderMessages(firebase, cursor.userId, cursor.sentAt),
    onSuccess: (page, cursor) => setHistory(current => mergeOlderPage(current, page, cursor)),
  });

  function loadPage(): void {
    const oldestMessage = history.messages.at(-1);
    if (oldestMessage && history.hasOlderMessages && !isPending) {
      mutate(oldestMessage);
    }
  }

  return {
    messages: history.messages,
    newestPage,
    olderPage: {isLoading: isPending, error: history.hasOlderMessages ? error : null, loadPage},
  };
}
