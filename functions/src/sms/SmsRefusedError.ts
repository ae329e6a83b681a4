/**
 * The gateway rejected the message or could not be connected to, so nothing was sent and a repeat
 * cannot duplicate it. After any other error from `SmsSender.send`, the message may still arrive.
 */
export class SmsRefusedError extends Error {
  override readonly name = 'SmsRefusedError';
}
