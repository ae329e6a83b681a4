import {randomUUID} from 'node:crypto';
import {inspect} from 'node:util';
import {AppError, type Language, type LocalizedText} from '@havali/domain';
import * as logger from 'firebase-functions/logger';
import type {Context} from '../core/context';

const CODE_OR_PHONE_PATTERN = /\d{6,}/g;

/**
 * Code autofill looks for ASCII digits beside a keyword, so the Persian text carries the English
 * keyword too. Each text fits one SMS segment, which is 70 characters in Persian.
 */
function formatCodeMessage(code: string): LocalizedText {
  return {
    fa: `کد ورود به حوالی\nCode: ${code}\nاین کد را به کسی ندهید.`,
    en: `Your Havali sign-in code: ${code}\nDo not share it with anyone.`,
  };
}

/** Sends `code` by SMS, or throws `smsUnavailable`. */
export async function sendCodeMessage(
  context: Context,
  phone: string,
  code: string,
  language: Language,
): Promise<void> {
  const text = formatCodeMessage(code)[language];
  try {
    await context.smsSender.send({
      phone,
      text,
      templateName: 'signInCode',
      language,
      parameters: {code},
      idempotencyKey: randomUUID(),
    });
  } catch (error) {
    // The sender's error may quote the request.
    const reason = inspect(error).replace(CODE_OR_PHONE_PATTERN, '[redacted]');
    logger.error('Failed to send a sign-in code', {reason});
    throw new AppError('smsUnavailable', 'The SMS gateway did not accept the message');
  }
}
