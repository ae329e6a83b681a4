import type {LocalizedText} from '@havali/domain';
import {SIGN_IN_CODE_TEMPLATE} from '../accounts/codeMessage';
import {SMS_TEMPLATES} from '../notifications/smsTemplates';

/** The text of every SMS, by `templateName`. */
export const MESSAGE_TEMPLATES = new Map<string, LocalizedText>(
  Object.entries({signInCode: SIGN_IN_CODE_TEMPLATE, ...SMS_TEMPLATES}),
);
