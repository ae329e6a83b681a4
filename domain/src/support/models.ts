import type {EpochMs} from '../time/durations';

export const SUPPORT_MESSAGE_LENGTH = {min: 1, max: 1000};

export interface SupportMessage {
  id: string;
  userId: string;
  fromSupport: boolean;
  text: string;
  sentAt: EpochMs;
}
