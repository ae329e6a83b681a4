import {SECOND_MS} from '@havali/domain';
import type {SmsSender} from '../core/dependencies';
import {SmsRefusedError} from './SmsRefusedError';

export interface SmsGatewayConfig {
  url: string;
  apiKey: string;
}

const DEFAULT_TIMEOUT_MS = 8 * SECOND_MS;

/**
 * Implements the contract in docs/sms-gateway.md. `getConfig` is called on each send, because Cloud
 * Functions resolves secrets at run time only.
 */
export function createHttpSmsSender(
  getConfig: () => SmsGatewayConfig,
  timeoutMs = DEFAULT_TIMEOUT_MS,
): SmsSender {
  return {
    async send({phone, text, idempotencyKey}) {
      const {url, apiKey} = getConfig();
      const response = await fetch(url, {
        method: 'POST',
        headers: {
          Authorization: `Bearer ${apiKey}`,
          'Content-Type': 'application/json',
          'Idempotency-Key': idempotencyKey,
        },
        body: JSON.stringify({phone, text}),
        redirect: 'manual',
        signal: AbortSignal.timeout(timeoutMs),
      });
      // The body is discarded unread: it may quote the phone number or the text, and errors are logged.
      await response.body?.cancel();
      if (!response.ok) {
        throw new SmsRefusedError(`The SMS gateway responded with HTTP status ${response.status}`);
      }
    },
  };
}
