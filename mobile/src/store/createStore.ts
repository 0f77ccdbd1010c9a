import {
  combineSlices,
  configureStore,
  type Store,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { baseApi, type StoreDependencies } from './baseApi';
import { preferencesSlice } from './preferencesSlice';
import { sessionSlice } from './sessionSlice';
import { syncSlice } from './syncSlice';

const rootReducer = combineSlices(sessionSlice, syncSlice, preferencesSlice, baseApi);

export type RootState = ReturnType<typeof rootReducer>;
export type AppDispatch = ThunkDispatch<RootState, StoreDependencies, UnknownAction>;
export type AppStore = Store<RootState> & { dispatch: AppDispatch };

export function createStore(dependencies: StoreDependencies): AppStore {
  return configureStore({
    reducer: rootReducer,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: dependencies },
        // Both checks would traverse every cached list at each keystroke of a debug build.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(baseApi.middleware),
  });
}
