// The command line's entry point for the backend of `npm run dev`.
import {runProgram} from '../admin/runProgram';
import {createDevDependencies} from './backend/devDependencies';
import {EMULATOR_ENVIRONMENT} from './ports';
import {TEST_LOGINS} from './testLogins';

Object.assign(process.env, EMULATOR_ENVIRONMENT, {HAVALI_ADMIN_PHONE: TEST_LOGINS.admin.phone});
runProgram(createDevDependencies());
