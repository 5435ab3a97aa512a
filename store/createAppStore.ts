import { configureStore } from '@reduxjs/toolkit';

import { formatLocalDate } from '@/services/tips/dailyTip';

import { recordLaunchDate } from './installation';
import { createPersistence } from './persistence/persistence';
import { rootReducer } from './rootReducer';
import type { AppDependencies, AppStore } from './types';

export function createAppStore(dependencies: AppDependencies): AppStore {
  const { preloadedState, middleware } = createPersistence(dependencies.storage);
  const store = configureStore({
    reducer: rootReducer,
    preloadedState,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: dependencies },
        // Both development checks walk every item stat on every answer.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(middleware),
  });
  store.dispatch(recordLaunchDate(formatLocalDate(dependencies.getNow())));
  return store;
}
