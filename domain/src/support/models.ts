import {z} from 'zod';
import type {EpochMs} from '../time/durations';

export const SUPPORT_MESSAGE_LENGTH = {min: 1, max: 1000};
export const REQUESTED_CITY_LENGTH = {min: 2, max: 40};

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
  /** True while the last message is the user's and the thread is not closed. */
  isAwaitingReply: boolean;
  /** Present from `closeSupportThread` until the next message. */
  isClosed?: true;
  /** Present once the user has requested a city; the names are as typed, oldest first. */
  requestedCities?: string[];
}
