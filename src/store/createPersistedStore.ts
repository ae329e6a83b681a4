import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {z} from 'zod';
import {create, type Mutate, type StoreApi, type UseBoundStore} from 'zustand';
import {createJSONStorage, persist} from 'zustand/middleware';

type PersistedStore<State> = UseBoundStore<Mutate<StoreApi<State>, [['zustand/persist', State]]>>;

type FieldSchemas<State> = Record<keyof State, z.ZodType>;

export const itemListSchema = z.array(z.object({id: z.string()}));

const stateStorage = createAsyncStorage('state');

function pickValidFields(storedState: unknown, fieldSchemas: Record<string, z.ZodType>): object {
  return Object.fromEntries(
    Object.entries(storedState ?? {}).filter(
      ([fieldName, value]) => fieldSchemas[fieldName]?.safeParse(value).success,
    ),
  );
}

/**
 * Creates a store that survives a restart; list it in persistedStores.ts. A field that is new, or
 * whose stored value fails its schema, takes its initial value. Any other change to a released
 * shape needs a `version` and `migrate`.
 */
export function createPersistedStore<State extends object>(
  name: string,
  initialState: State,
  fieldSchemas: FieldSchemas<State>,
): PersistedStore<State> {
  return create<State>()(
    persist(() => initialState, {
      name,
      version: 1,
      skipHydration: true,
      storage: createJSONStorage<State>(() => stateStorage),
      merge: (storedState, state) => ({...state, ...pickValidFields(storedState, fieldSchemas)}),
    }),
  );
}
