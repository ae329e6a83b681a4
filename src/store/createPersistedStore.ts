import pRetry from 'p-retry';
import {z} from 'zod';
import {create, type StoreApi, type UseBoundStore} from 'zustand';
import type {Unsubscribe} from '../services/deviceTypes';
import {parseJson} from '../services/parseJson';
import {stateStorage} from '../services/storage';

export const STORAGE_RETRY_OPTIONS = {retries: 3, minTimeout: 50};

export interface Persistence {
  storageKey: string;
  /** Loads the stored state and then stores every change. If the read fails, nothing is written. */
  connectStorage(onWriteError: (error: unknown) => void): Promise<Unsubscribe>;
  resetState(): void;
}

const storedFieldsSchema = z.record(z.string(), z.unknown()).catch({});

function parseValidFields(schema: z.ZodObject, json: string | null): object {
  const storedFields = storedFieldsSchema.parse(parseJson(json));
  return Object.fromEntries(
    Object.entries(schema.shape).flatMap(([fieldName, fieldSchema]) => {
      const {success, data} = fieldSchema.safeParse(storedFields[fieldName]);
      return success ? [[fieldName, data]] : [];
    }),
  );
}

/**
 * Creates a store that survives a restart; list it in persistedStores.ts. A field that is absent or
 * fails `schema` takes its initial value. Any other change to a released shape needs a migration.
 */
export function createPersistedStore<Schema extends z.ZodObject>(
  storageKey: string,
  schema: Schema,
  initialState: z.output<Schema>,
): UseBoundStore<StoreApi<z.output<Schema>>> & Persistence {
  const store = create(() => initialState);
  const persistence: Persistence = {
    storageKey,
    async connectStorage(onWriteError) {
      const json = await pRetry(() => stateStorage.getItem(storageKey), STORAGE_RETRY_OPTIONS);
      const unsubscribe = store.subscribe(state =>
        stateStorage.setItem(storageKey, JSON.stringify(state)).catch(onWriteError),
      );
      store.setState(state => ({...state, ...parseValidFields(schema, json)}));
      return unsubscribe;
    },
    resetState: () => store.setState(initialState, true),
  };
  return Object.assign(store, persistence);
}
