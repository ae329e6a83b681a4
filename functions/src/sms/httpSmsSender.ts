import {SMS_SEND_TIMEOUT_MS, type SmsSender} from '../core/dependencies';
import {assertAccepted} from './assertAccepted';
import {buildGatewayRequest} from './buildGatewayRequest';
import type {SmsGatewayConfig} from './gatewayConfig';
import {createPlaceholderValues} from './placeholders';
import {SmsRefusedError} from './SmsRefusedError';

/** Matches the codes of DNS, TCP and certificate errors that occur before a request is written. */
const CONNECT_ERROR_PATTERN = /^(ENOTFOUND|EAI_AGAIN|ECONNREFUSED|E(HOST|NET)UNREACH)$|CERT/;

async function sendRequest(request: Request, timeoutMs: number): Promise<Response> {
  try {
    return await fetch(request, {signal: AbortSignal.timeout(timeoutMs)});
  } catch (error) {
    const code = (error as {cause?: {code?: string}}).cause?.code ?? '';
    throw CONNECT_ERROR_PATTERN.test(code)
      ? new SmsRefusedError(`Connecting to the SMS gateway failed with ${code}`)
      : error;
  }
}

/**
 * Sends the requests that docs/sms-gateway.md describes. `getConfig` is called on each send, because
 * Cloud Functions resolves secrets at run time only.
 */
export function createHttpSmsSender(
  getConfig: () => SmsGatewayConfig,
  timeoutMs = SMS_SEND_TIMEOUT_MS,
): SmsSender {
  return {
    async send(message) {
      const {apiKey, defaultRequest, requestsByTemplate} = getConfig();
      const template =
        requestsByTemplate[`${message.templateName}.${message.language}`] ??
        requestsByTemplate[message.templateName] ??
        defaultRequest;
      const request = buildGatewayRequest(template, createPlaceholderValues(message, apiKey));
      await assertAccepted(await sendRequest(request, timeoutMs), template.success);
    },
  };
}
