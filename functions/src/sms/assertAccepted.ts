import type {SuccessCriteria} from './gatewayConfig';
import {SmsRefusedError} from './SmsRefusedError';

const GATEWAY_TIMEOUT_STATUS = 504;

function parseResponseJson(body: string): unknown {
  try {
    return JSON.parse(body);
  } catch {
    throw new Error('The response body of the SMS gateway is not JSON');
  }
}

function assertJsonFields(json: unknown, expectedValues: Record<string, unknown>): void {
  for (const [path, expectedValue] of Object.entries(expectedValues)) {
    const value = path.split('.').reduce((parent, key) => Object(parent)[key], json);
    if (value !== expectedValue) {
      const statusCode = /^-?\d{1,4}$/.test(String(value)) ? value : 'another value';
      throw new SmsRefusedError(
        `The SMS gateway responded with ${statusCode} in ${path}; expected ${expectedValue}`,
      );
    }
  }
}

/** No error quotes the body: it may hold the API key, phone number or text, and errors are logged. */
export async function assertAccepted(
  response: Response,
  {statuses, bodyPrefix, jsonFields}: SuccessCriteria,
): Promise<void> {
  if (!(statuses?.includes(response.status) ?? response.ok)) {
    await response.body?.cancel();
    const message = `The SMS gateway responded with HTTP status ${response.status}`;
    // A proxy that timed out may have forwarded the request.
    throw response.status === GATEWAY_TIMEOUT_STATUS
      ? new Error(message)
      : new SmsRefusedError(message);
  }
  const body = await response.text();
  if (bodyPrefix && !body.startsWith(bodyPrefix)) {
    throw new SmsRefusedError(`The response of the SMS gateway does not start with ${bodyPrefix}`);
  }
  if (jsonFields) {
    assertJsonFields(parseResponseJson(body), jsonFields);
  }
}
