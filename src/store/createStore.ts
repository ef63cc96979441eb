import { configureStore, type ThunkAction, type UnknownAction } from '@reduxjs/toolkit';

import type { Device } from '../device/types';
import type { Repository } from '../storage/repository';
import { rootReducer, type StoreState } from './rootReducer';

/** The third argument of every thunk. */
export interface Services {
  repository: Repository;
  device: Device;
}

export function createStore(services: Services) {
  return configureStore({
    reducer: rootReducer,
    // State holds the learner's text, so it is never exposed to an external inspector.
    devTools: false,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        // These development checks stay on; only their timing warning, which depends on load, is off.
        immutableCheck: { warnAfter: Infinity },
        serializableCheck: { warnAfter: Infinity },
      }),
  });
}

export type Store = ReturnType<typeof createStore>;

export type Thunk<Result = void> = ThunkAction<
  Promise<Result>,
  StoreState,
  Services,
  UnknownAction
>;
