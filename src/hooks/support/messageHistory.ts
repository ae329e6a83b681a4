import type {SupportMessage} from '@havali/domain';
import {SUPPORT_PAGE_SIZE} from '../../services/api/supportApi';

/** The downloaded part of a thread. */
interface MessageHistory {
  /** Consecutive messages, newest first. */
  messages: SupportMessage[];
  hasOlderMessages: boolean;
}

export const EMPTY_HISTORY: MessageHistory = {messages: [], hasOlderMessages: false};

/** A `page` that does not overlap `history` replaces it, because messages may lie between them. */
export function mergeNewestPage(history: MessageHistory, page: SupportMessage[]): MessageHistory {
  const overlapIndex = history.messages.findIndex(({id}) => id === page.at(-1)?.id);
  return overlapIndex === -1
    ? {messages: page, hasOlderMessages: page.length === SUPPORT_PAGE_SIZE}
    : {...history, messages: [...page, ...history.messages.slice(overlapIndex + 1)]};
}

/** Ignores `page` unless `cursor`, the message that it follows, is still the oldest in `history`. */
export function mergeOlderPage(
  history: MessageHistory,
  page: SupportMessage[],
  cursor: SupportMessage,
): MessageHistory {
  if (history.messages.at(-1)?.id !== cursor.id) {
    return history;
  }
  return {
    messages: [...history.messages, ...page],
    hasOlderMessages: page.length === SUPPORT_PAGE_SIZE,
  };
}
