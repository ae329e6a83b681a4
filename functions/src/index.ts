// The Cloud Functions entry point for production.
import {onInit, setGlobalOptions} from 'firebase-functions';
import {SECRETS, validateConfig} from './config';
import {createFunctions} from './createFunctions';
import {createProductionDependencies} from './productionDependencies';

setGlobalOptions({secrets: SECRETS});
// Runs before an instance's first request, and not during deployment, when secrets have no value.
onInit(validateConfig);

export = createFunctions(createProductionDependencies());
