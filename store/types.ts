import type { Store, ThunkAction, ThunkDispatch, UnknownAction } from '@reduxjs/toolkit';

import type { RateSource } from '@/services/money/rates';
import type { Billing } from '@/services/purchases/billing';

import type { KeyValueStorage } from './persistence/storedKind';
import type { rootReducer } from './rootReducer';

/** What an entry point may hand to the app. */
export interface ExternalServices {
  billing?: Billing;
  rateSource?: RateSource;
}

export interface AppDependencies extends ExternalServices {
  storage: KeyValueStorage;
  getNow: () => Date;
  isOnline: () => Promise<boolean>;
}

export type AppState = ReturnType<typeof rootReducer>;
export type AppDispatch = ThunkDispatch<AppState, AppDependencies, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<Result, AppState, AppDependencies, UnknownAction>;
export type AppStore = Store<AppState> & { dispatch: AppDispatch };
