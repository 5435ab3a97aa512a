import Decimal from 'big.js';

import { formatNumber } from '../localization/formatting';
import type { Language } from '../localization/languages';
import type { Currency, Rates } from './rates';

export type Direction = 'fromYen' | 'toYen';

export interface Money {
  amount: number;
  currency: Currency | 'JPY';
}

const WHOLE_UNIT_CURRENCIES: readonly Money['currency'][] = ['JPY', 'KRW', 'VND', 'IDR'];

function getDecimalCount(currency: Money['currency']): number {
  return WHOLE_UNIT_CURRENCIES.includes(currency) ? 0 : 2;
}

function roundMoney(value: Decimal, currency: Money['currency']): Money {
  const amount = value.round(getDecimalCount(currency), Decimal.roundHalfUp).toNumber();
  return { amount, currency };
}

/** Converts between yen and `currency` in decimal arithmetic, rounding half up. */
export function convertAmount(
  amount: number,
  currency: Currency,
  direction: Direction,
  rates: Rates,
): Money {
  return direction === 'fromYen'
    ? roundMoney(new Decimal(amount).times(rates[currency]), currency)
    : roundMoney(new Decimal(amount).div(rates[currency]), 'JPY');
}

export function formatMoney({ amount, currency }: Money, language: Language): string {
  const decimalCount = getDecimalCount(currency);
  return formatNumber(amount, language, {
    style: 'currency',
    currency,
    minimumFractionDigits: decimalCount,
    maximumFractionDigits: decimalCount,
  });
}
