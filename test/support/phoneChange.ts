import {changePhone} from '../../functions/src/accounts/changePhone';
import {receiveCode} from './signInCodes';
import {createCaller, type TestContext} from './testContext';

export const NEW_PHONE = '09350001122';

export function createSessionCaller(userId: string, {id = 'session-1', version = 0} = {}) {
  return {...createCaller(userId), session: {id, version}};
}

export async function changePhoneWithCode(context: TestContext, caller, phone = NEW_PHONE) {
  await changePhone(context, caller, {phone, code: await receiveCode(context, {phone})});
}
