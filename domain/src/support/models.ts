import type {EpochMs} from '../time/durations';

export const SUPPORT_MESSAGE_LENGTH = {min: 1, max: 1000};

export interface SupportMessage {
  id: string;
  userId: string;
  fromSupport: boolean;
  text: string;
  sentAt: EpochMs;
}

/** The server-only summary of one user's messages. The document id is the user's id. */
export interface SupportThread {
  userId: string;
  lastText: string;
  lastSentAt: EpochMs;
  /** True while the last message is the user's. */
  isAwaitingReply: boolean;
}
