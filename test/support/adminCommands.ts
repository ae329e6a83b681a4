import {createProgram} from '../../admin/program';
import {insertUser} from './insertFixtures';

export const ADMIN_PHONE = '09120000009';

/** Returns the printed lines, each split into its cells. */
export async function runCommand(context, ...commandArguments) {
  const lines = [];
  await createProgram(context, text => lines.push(...text.split('\n'))).parseAsync(
    commandArguments,
    {from: 'user'},
  );
  return lines.map(line => line.split(/ {2,}/));
}

export async function insertOperator(context) {
  await insertUser(context, {id: 'operator', phone: ADMIN_PHONE});
  await context.auth.createUser({uid: 'operator'});
}

export async function createAdminRunner(context) {
  await insertOperator(context);
  await runCommand(context, 'grant-admin', ADMIN_PHONE);
  return (...commandArguments) => runCommand(context, '--as', ADMIN_PHONE, ...commandArguments);
}
