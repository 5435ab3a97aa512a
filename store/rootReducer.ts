import { combineSlices } from '@reduxjs/toolkit';

import { entitlementSlice } from './entitlement';
import { examResultsSlice } from './examResults';
import { favoritesSlice } from './favorites';
import { installationSlice } from './installation';
import { itemStatsSlice } from './itemStats';
import { levelProgressSlice } from './levelProgress';
import { noticeSlice } from './notice';
import { paywallSlice } from './paywall';
import { purchasesSlice } from './purchases';
import { ratesSlice } from './rates';
import { settingsSlice } from './settings';
import { stampsSlice } from './stamps';

export const rootReducer = combineSlices(
  entitlementSlice,
  examResultsSlice,
  favoritesSlice,
  installationSlice,
  itemStatsSlice,
  levelProgressSlice,
  noticeSlice,
  paywallSlice,
  purchasesSlice,
  ratesSlice,
  settingsSlice,
  stampsSlice,
);
