import {createProgram} from '../../admin/program';
import {insertUser} from './insertFixtures';

export const ADMIN_PHONE = '09120000009';

/** `inputs` answers the prompts in order. A function among them runs when its prompt appears. */
export function createFakeTerminal(inputs = []) {
  const lines = [];
  const openedUrls = [];
  async function readInput() {
    const input = inputs.shift();
    return typeof input === 'function' ? input() : input;
  }
  return {
    lines,
    openedUrls,
    printLine: text => lines.push(...text.split('\n')),
    readKey: readInput,
    readLine: readInput,
    openUrl: async url => openedUrls.push(url),
  };
}

export function runInTerminal(context, terminal, ...commandArguments) {
  return createProgram(context, terminal).parseAsync(commandArguments, {from: 'user'});
}

/** Returns the printed lines, each split into its cells. */
export async function runCommand(context, ...commandArguments) {
  const terminal = createFakeTerminal();
  await runInTerminal(context, terminal, ...commandArguments);
  return terminal.lines.map(line => line.split(/ {2,}/));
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
