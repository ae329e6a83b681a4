import {createContext} from '../functions/src/core/context';
import {createProductionDependencies} from '../functions/src/productionDependencies';
import {formatError} from './format';
import {createProgram} from './program';

createProgram(createContext(createProductionDependencies()), console.log)
  .parseAsync()
  .catch((error: Error) => {
    console.error(formatError(error));
    process.exit(1);
  });
