import {randomUUID} from 'node:crypto';
import {inspect} from 'node:util';
import type {Language, LocalizedText} from '@havali/domain';
import * as logger from 'firebase-functions/logger';
import type {Context} from '../core/context';
import type {SmsMessage} from '../core/dependencies';
import {SmsRefusedError} from '../sms/SmsRefusedError';

export type SendOutcome = 'accepted' | 'refused' | 'unknown';

const CODE_OR_PHONE_PATTERN = /\d{6,}/g;

/**
 * Code autofill looks for ASCII digits beside a keyword, so the Persian text carries the English
 * keyword too. Each text fits one SMS segment, which is 70 characters in Persian.
 */
export const SIGN_IN_CODE_TEMPLATE: LocalizedText = {
  fa: 'کد ورود به حوالی\nCode: {code}\nاین کد را به کسی ندهید.',
  en: 'Your Havali sign-in code: {code}\nDo not share it with anyone.',
};

export function createCodeMessage(phone: string, code: string, language: Language): SmsMessage {
  return {
    phone,
    text: SIGN_IN_CODE_TEMPLATE[language].replace('{code}', code),
    templateName: 'signInCode',
    language,
    parameters: {code},
    idempotencyKey: randomUUID(),
  };
}

/** Makes one attempt, and logs a failure. */
export async function sendCodeMessage(context: Context, message: SmsMessage): Promise<SendOutcome> {
  try {
    await context.smsSender.send(message);
    return 'accepted';
  } catch (error) {
    // The sender's error may quote the request.
    const reason = inspect(error).replace(CODE_OR_PHONE_PATTERN, '[redacted]');
    logger.error('Failed to send a sign-in code', {reason});
    return error instanceof SmsRefusedError ? 'refused' : 'unknown';
  }
}
