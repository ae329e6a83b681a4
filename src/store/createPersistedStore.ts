import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {create, type Mutate, type StoreApi, type UseBoundStore} from 'zustand';
import {createJSONStorage, persist} from 'zustand/middleware';

export type PersistedStore<State> = UseBoundStore<
  Mutate<StoreApi<State>, [['zustand/persist', State]]>
>;

const stateStorage = createAsyncStorage('state');

/**
 * Creates a store that survives a restart; list it in persistedStores.ts. A new top-level field
 * takes its initial value. Any other change to a released shape needs a `version` and `migrate`.
 */
export function createPersistedStore<State extends object>(
  name: string,
  initialState: State,
): PersistedStore<State> {
  return create<State>()(
    persist(() => initialState, {
      name,
      version: 1,
      skipHydration: true,
      storage: createJSONStorage<State>(() => stateStorage),
    }),
  );
}
