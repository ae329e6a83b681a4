import type {SmsMessage, SmsSender} from '../../functions/src/core/dependencies';

/** Records every accepted request, including one that repeats an idempotency key. */
export class FakeSmsSender implements SmsSender {
  readonly messages: SmsMessage[] = [];
  readonly failingPhones = new Set<string>();

  async send(message: SmsMessage): Promise<void> {
    if (this.failingPhones.has(message.phone)) {
      throw new Error('The recipient is listed in failingPhones');
    }
    this.messages.push(message);
  }
}
