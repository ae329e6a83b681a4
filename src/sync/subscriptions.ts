import type {StoreApi} from 'zustand/vanilla';
import {shallow} from 'zustand/vanilla/shallow';
import type {Unsubscribe} from '../services/deviceTypes';

export function combineSubscriptions(subscriptions: Unsubscribe[]): Unsubscribe {
  return () => subscriptions.forEach(unsubscribe => unsubscribe());
}

/**
 * Calls `onChange` with the selected value now and whenever it changes, by shallow comparison. A
 * subscription that `onChange` returns lasts until the next change.
 */
export function watchSelection<State, Value>(
  store: StoreApi<State>,
  selectValue: (state: State) => Value,
  onChange: (value: Value) => Unsubscribe | void,
): Unsubscribe {
  let value = selectValue(store.getState());
  let unsubscribeFromValue = onChange(value);
  const unsubscribeFromStore = store.subscribe(() => {
    const nextValue = selectValue(store.getState());
    if (!shallow(value, nextValue)) {
      value = nextValue;
      unsubscribeFromValue?.();
      unsubscribeFromValue = onChange(value);
    }
  });
  return () => {
    unsubscribeFromStore();
    unsubscribeFromValue?.();
  };
}
