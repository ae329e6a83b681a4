import type {SmsMessage, SmsSender} from '../../functions/src/core/dependencies';
import {SmsRefusedError} from '../../functions/src/sms/SmsRefusedError';

/** Records every delivered message, including one that repeats an idempotency key. */
export class FakeSmsSender implements SmsSender {
  readonly messages: SmsMessage[] = [];
  /** A message to one of these is refused and not delivered. */
  readonly failingPhones = new Set<string>();
  /** A message to one of these is delivered, but `send` rejects with a timeout. */
  readonly timeoutPhones = new Set<string>();

  async send(message: SmsMessage): Promise<void> {
    if (this.failingPhones.has(message.phone)) {
      throw new SmsRefusedError('The recipient is listed in failingPhones');
    }
    this.messages.push(message);
    if (this.timeoutPhones.has(message.phone)) {
      throw new DOMException('The recipient is listed in timeoutPhones', 'TimeoutError');
    }
  }
}
