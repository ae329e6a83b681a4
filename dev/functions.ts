// The Cloud Functions entry point for the emulator.
import {createFunctions} from '../functions/src/createFunctions';
import {createDevDependencies} from './backend/devDependencies';

export = createFunctions(createDevDependencies());
