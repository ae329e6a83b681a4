import type {CallableInput, CallableName, CallableResult} from '@havali/domain';
import {DEV_SERVER_URL} from './ports';
import type {InboxMessage} from './server/smsRouter';

/** Runs a callable as the seeded admin. */
export async function callAsAdmin<Name extends CallableName>(
  name: Name,
  input: CallableInput<Name>,
): Promise<CallableResult<Name>> {
  const response = await fetch(`${DEV_SERVER_URL}/admin/${name}`, {
    method: 'POST',
    headers: {'Content-Type': 'application/json'},
    body: JSON.stringify(input),
  });
  if (!response.ok) {
    throw new Error(`${name} failed with HTTP ${response.status}: ${await response.text()}`);
  }
  return response.json();
}

/** Newest first. */
export async function fetchInboxMessages(phone?: string): Promise<InboxMessage[]> {
  const response = await fetch(`${DEV_SERVER_URL}/sms${phone ? `?phone=${phone}` : ''}`);
  return response.json();
}
