const LONG_WORD_PATTERN = /[a-zà-öø-ÿа-яё]{11}/i;

/** Whether `text` has a Latin or Cyrillic word that a narrow layout would have to split. */
export function hasLongWord(text: string): boolean {
  return LONG_WORD_PATTERN.test(text);
}
