import {z} from 'zod';
import type {EpochMs} from '../time/durations';

export const SUPPORT_MESSAGE_LENGTH = {min: 1, max: 1000};

export const supportMessageSchema = z.object({
  id: z.string(),
  userId: z.string(),
  fromSupport: z.boolean(),
  text: z.string(),
  sentAt: z.number(),
});

export type SupportMessage = z.output<typeof supportMessageSchema>;

/** The server-only summary of one user's messages. The document id is the user's id. */
export interface SupportThread {
  userId: string;
  lastText: string;
  lastSentAt: EpochMs;
  /** True while the last message is the user's. */
  isAwaitingReply: boolean;
}
