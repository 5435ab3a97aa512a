/** The one Pro rule, for phrases, kana, kanji and levels alike. */
export function isLocked(content: { isPro: boolean }, hasPro: boolean): boolean {
  return content.isPro && !hasPro;
}
