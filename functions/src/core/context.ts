import {createHmac} from 'node:crypto';
import {createCollections, type Collections} from './collections';
import type {Dependencies} from './dependencies';

/** The first parameter of every handler. */
export interface Context extends Dependencies {
  collections: Collections;
}

export function createContext(dependencies: Dependencies): Context {
  return {...dependencies, collections: createCollections(dependencies.firestore)};
}

/** Derives a stable identifier that does not reveal `parts` to a reader of the database. */
export function computeKeyedHash(context: Context, ...parts: string[]): string {
  return createHmac('sha256', context.getHashSecret()).update(JSON.stringify(parts)).digest('hex');
}
