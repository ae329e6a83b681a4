import {writeFileSync} from 'node:fs';
import {buildSync} from 'esbuild';
import {RELEASE_FUNCTIONS_BUILD_OPTIONS} from './functionsBundle';
import {createFunctionsLockfile} from './functionsLockfile';

buildSync(RELEASE_FUNCTIONS_BUILD_OPTIONS);
writeFileSync('functions/package-lock.json', createFunctionsLockfile());
