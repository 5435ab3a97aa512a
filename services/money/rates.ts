import { withTimeout } from 'es-toolkit/promise';
import { z } from 'zod';

import fallbackRates from '@/content/fallback-rates.json';

// prettier-ignore
export const CURRENCIES = [
  'USD', 'EUR', 'GBP', 'AUD', 'CAD', 'MXN', 'BRL', 'KRW', 'THB', 'CNY', 'INR', 'VND', 'IDR', 'CHF',
] as const;
export type Currency = (typeof CURRENCIES)[number];

/** Units of each currency per yen. */
export type Rates = Record<Currency, number>;

const rateFields = Object.fromEntries(
  CURRENCIES.map((currency) => [currency, z.number().positive()]),
) as Record<Currency, z.ZodNumber>;

export const rateSetSchema = z.object({
  base: z.literal('JPY'),
  rates: z.object(rateFields),
  fetchedAt: z.iso.datetime({ offset: true }),
});
export type RateSet = z.infer<typeof rateSetSchema>;

export interface RateSource {
  fetchRates(): Promise<RateSet>;
}

export const FALLBACK_RATES: Rates = fallbackRates;
export const RATE_REQUEST_TIMEOUT_MS = 8000;
const MAX_RATE_AGE_MS = 6 * 60 * 60 * 1000;

/** A `fetchedAt` in the future is stale, since the clock has been set back. */
export function isRateSetStale(rateSet: RateSet, now: Date): boolean {
  const ageMs = now.getTime() - Date.parse(rateSet.fetchedAt);
  return ageMs < 0 || ageMs > MAX_RATE_AGE_MS;
}

/** Rejects when `source` fails, exceeds the timeout or returns malformed data. */
export async function fetchValidRates(source: RateSource): Promise<RateSet> {
  return rateSetSchema.parse(await withTimeout(() => source.fetchRates(), RATE_REQUEST_TIMEOUT_MS));
}
