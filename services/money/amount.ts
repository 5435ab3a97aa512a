export const MAX_AMOUNT = 99_999_999;

export type ParsedAmount =
  { status: 'valid'; amount: number } | { status: 'notDigits' } | { status: 'tooLarge' };

/** Accepts ASCII and full-width digits with surrounding white space. Empty `text` is zero. */
export function parseAmount(text: string): ParsedAmount {
  const digits = text.trim();
  if (!/^[0-9０-９]*$/.test(digits)) return { status: 'notDigits' };
  const amount = Number(digits.normalize('NFKC'));
  return amount > MAX_AMOUNT ? { status: 'tooLarge' } : { status: 'valid', amount };
}
