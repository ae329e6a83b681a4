import {SECOND_MS, type EpochMs, type Language, type NotificationContent} from '@havali/domain';
import type {Auth} from 'firebase-admin/auth';
import type {Firestore, Transaction} from 'firebase-admin/firestore';
import type {ObjectStorage} from '../media/objectStorage';

export interface SmsMessage {
  phone: string;
  text: string;
  /** With `language`, names the registered template that yields `text`, such as `signInCode`. */
  templateName: string;
  language: Language;
  /** The variable parts of `text` by name, such as `{code: '482913'}`. */
  parameters: Record<string, string>;
  /** Equal for every attempt at one message. Most gateways ignore it and deliver each attempt. */
  idempotencyKey: string;
}

export const SMS_SEND_TIMEOUT_MS = 8 * SECOND_MS;

export interface SmsSender {
  /**
   * Settles within SMS_SEND_TIMEOUT_MS. Rejects with `SmsRefusedError` when nothing was sent. Any other
   * rejection, such as a timeout, leaves the outcome unknown, so the caller must bound its repeats.
   */
  send(message: SmsMessage): Promise<void>;
}

/** The server half of the app's `PushService`. */
export interface PushSender {
  /** Only writes, so that the notification commits together with the change that it reports. */
  send(transaction: Transaction, recipientId: string, content: NotificationContent): void;
}

export interface Clock {
  now(): EpochMs;
}

/** What an entry point hands to `createFunctions`. */
export interface Dependencies {
  firestore: Firestore;
  auth: Auth;
  smsSender: SmsSender;
  pushSender: PushSender;
  objectStorage: ObjectStorage;
  clock: Clock;
  /** A function, because Cloud Functions resolves secrets at run time only. */
  getHashSecret(): string;
}
