// The Cloud Functions entry point for production.
import {onInit, setGlobalOptions} from 'firebase-functions';
import {SECRETS, validateConfig} from './config';
import {createFunctions} from './createFunctions';
import {createProductionDependencies} from './productionDependencies';

// rebuildListingIndex holds the whole index in memory. It and the scheduled functions can exceed the
// default 60 s timeout.
setGlobalOptions({secrets: SECRETS, memory: '512MiB', timeoutSeconds: 540});
// Runs before an instance's first request, and not during deployment, when secrets have no value.
onInit(validateConfig);

export = createFunctions(createProductionDependencies());
