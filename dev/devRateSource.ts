import axios from 'axios';

import { RATE_REQUEST_TIMEOUT_MS, type RateSet, type RateSource } from '@/services/money/rates';

/** Requests dev/public/rates.json from the server that serves the dev app. */
export const devRateSource: RateSource = {
  fetchRates: async () => {
    const response = await axios.get<Omit<RateSet, 'fetchedAt'>>('/rates.json', {
      baseURL: window.location.origin,
      timeout: RATE_REQUEST_TIMEOUT_MS,
    });
    return { ...response.data, fetchedAt: new Date().toISOString() };
  },
};
