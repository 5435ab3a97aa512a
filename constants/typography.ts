export const TEXT_VARIANTS = {
  title: { fontSize: 34, lineHeight: 44, fontWeight: '700' },
  subtitle: { fontSize: 22, lineHeight: 30, fontWeight: '600' },
  headline: { fontSize: 17, lineHeight: 24, fontWeight: '600' },
  body: { fontSize: 17, lineHeight: 24, fontWeight: '400' },
  label: { fontSize: 15, lineHeight: 21, fontWeight: '600' },
  detail: { fontSize: 15, lineHeight: 21, fontWeight: '400' },
  tag: { fontSize: 13, lineHeight: 18, fontWeight: '600' },
  caption: { fontSize: 13, lineHeight: 18, fontWeight: '400' },
  micro: { fontSize: 11, lineHeight: 15, fontWeight: '400' },
} as const;
export type TextVariant = keyof typeof TEXT_VARIANTS;

/** Each name is both the file name (Android) and the PostScript name (iOS) of a bundled font. */
export const JAPANESE_FONTS = {
  regular: 'NotoSansJP-Regular',
  bold: 'NotoSansJP-Bold',
  textbook: 'KleeOne-SemiBold',
} as const;
export type JapaneseFont = keyof typeof JAPANESE_FONTS;

export const JAPANESE_LINE_HEIGHT_RATIO = 1.45;
