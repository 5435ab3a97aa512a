import { parseAmount } from '@/services/money/amount';
import { convertAmount, formatMoney } from '@/services/money/conversion';
import { FALLBACK_RATES, rateSetSchema } from '@/services/money/rates';
import { createRateSet } from '@/test/support/fakes';

const rates = { USD: 0.0067, KRW: 9.45, VND: 175.5, IDR: 110.55 };

test.each([
  [1350, 'USD', 9.05],
  [1000, 'USD', 6.7],
  [0, 'USD', 0],
  [10, 'KRW', 95],
  [1, 'VND', 176],
  [99_999_999, 'IDR', 11_054_999_889],
])('%d yen in %s is %d', (amount, currency, expectedAmount) => {
  expect(convertAmount(amount, currency, 'fromYen', rates).amount).toBe(expectedAmount);
});

test('a yen result is whole', () => {
  expect(convertAmount(10, 'USD', 'toYen', rates)).toEqual({ amount: 1493, currency: 'JPY' });
});

test.each([
  ['en', 'USD', '$1,234.50'],
  ['de', 'EUR', '1.234,50\u00a0€'],
])('money is formatted for %s', (language, currency, expectedText) => {
  expect(formatMoney({ amount: 1234.5, currency }, language)).toBe(expectedText);
});

test.each([
  ['1350', 1350],
  ['１３５０', 1350],
  [' 1350 ', 1350],
  ['007', 7],
  ['', 0],
  ['99999999', 99_999_999],
])('the amount "%s" is %d', (text, amount) => {
  expect(parseAmount(text)).toEqual({ status: 'valid', amount });
});

test.each(['12,50', '12.50', '1 000', '-5', '1e3', '¥500', '0x10', '5²', '①'])(
  'the amount "%s" is refused',
  (text) => {
    expect(parseAmount(text)).toEqual({ status: 'notDigits' });
  },
);

test.each([9, 400])('an amount of %d digits is too large', (digitCount) => {
  expect(parseAmount('1'.padEnd(digitCount, '0'))).toEqual({ status: 'tooLarge' });
});

test('the bundled rates form a valid rate set', () => {
  expect(
    rateSetSchema.safeParse({ ...createRateSet(new Date()), rates: FALLBACK_RATES }).success,
  ).toBe(true);
});

test.each([
  ['another base', { base: 'USD' }],
  ['a missing currency', { rates: { USD: 0.0067 } }],
  ['a zero rate', { rates: { ...FALLBACK_RATES, EUR: 0 } }],
  ['a rate as text', { rates: { ...FALLBACK_RATES, EUR: '0.0055' } }],
  ['an invalid timestamp', { fetchedAt: 'yesterday' }],
])('a rate set with %s is invalid', (_description, overrides) => {
  expect(rateSetSchema.safeParse({ ...createRateSet(new Date()), ...overrides }).success).toBe(
    false,
  );
});
