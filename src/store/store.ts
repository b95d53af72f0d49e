import {
  configureStore,
  type Store,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';

import { api, RECORDS } from './api';
import type { Action, Services } from './services';

export type State = { [api.reducerPath]: ReturnType<typeof api.reducer> };
export type Dispatch = ThunkDispatch<State, Services, UnknownAction>;
export type AppStore = Store<State> & { dispatch: Dispatch };
type Thunk<Result> = ThunkAction<Result, State, Services, UnknownAction>;

export function createStore(services: Services): AppStore {
  const store = configureStore({
    reducer: { [api.reducerPath]: api.reducer },
    middleware: (defaults) =>
      defaults({
        thunk: { extraArgument: services },
        immutableCheck: false,
        serializableCheck: false,
      }).concat(api.middleware),
    enhancers: (defaults) => defaults({ autoBatch: { type: 'tick' } }),
    devTools: false,
  });
  services.records.onChange(() => store.dispatch(readAgain()));
  services.clock.onWake(() => store.dispatch(readAgain()));
  return store;
}

/** For a change that is not a write to the records, such as a small setting or a new day. */
export function readAgain(): UnknownAction {
  return api.util.invalidateTags([RECORDS]);
}

/** Runs an action, and finishes only when the screens hold its result, so that no tap acts on stale figures. */
export function perform<Args extends unknown[], Result>(
  action: Action<Args, Result>,
  ...args: Args
): Thunk<Promise<Result>> {
  return async (dispatch, _getState, services) => {
    const result = await action(services, ...args);
    const running = (): Promise<unknown>[] => dispatch(api.util.getRunningQueriesThunk());
    // Queries that were already running hold back the refresh, which then starts a second round.
    await Promise.all(running());
    await Promise.all(running());
    return result;
  };
}

export function currentServices(): Thunk<Services> {
  return (_dispatch, _getState, services) => services;
}
