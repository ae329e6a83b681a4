import {buildSync} from 'esbuild';
import {RELEASE_FUNCTIONS_BUILD_OPTIONS} from './functionsBundle';

buildSync(RELEASE_FUNCTIONS_BUILD_OPTIONS);
