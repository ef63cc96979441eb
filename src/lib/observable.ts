import { useSyncExternalStore } from 'react';

/** State held outside React, so that a change re-renders only the components that select it. */
export interface Observable<State> {
  getState(): State;
  /** Returns the function that removes `listener`. */
  subscribe(listener: () => void): () => void;
}

export function createObservable<State>(initialState: State) {
  const listeners = new Set<() => void>();
  let state = initialState;

  return {
    getState: () => state,
    subscribe(listener: () => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    updateState(changes: Partial<State>) {
      state = { ...state, ...changes };
      listeners.forEach((listener) => listener());
    },
  };
}

/** `selectValue` must return a primitive or a reference that the state holds. */
export function useObservedValue<State, Value>(
  observable: Observable<State>,
  selectValue: (state: State) => Value,
): Value {
  return useSyncExternalStore(observable.subscribe, () => selectValue(observable.getState()));
}
