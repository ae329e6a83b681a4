import {createContext} from '../functions/src/core/context';
import type {Dependencies} from '../functions/src/core/dependencies';
import {formatError} from './format';
import {createProgram} from './program';
import {terminal} from './terminal';

export function runProgram(dependencies: Dependencies): void {
  createProgram(createContext(dependencies), terminal)
    .parseAsync()
    .catch((error: Error) => {
      console.error(formatError(error));
      process.exit(1);
    });
}
