export const CATEGORY_IDS = [
  'greetings',
  'restaurants',
  'transport',
  'hotels',
  'shopping',
  'directions',
  'emergencies',
  'numbers',
  'culture',
  'everyday',
] as const;
export type CategoryId = (typeof CATEGORY_IDS)[number];

export const KANJI_SECTION_IDS = ['n5', 'n4', 'n3', 'n2', 'n1'] as const;
export const SECTION_IDS = ['hiragana', 'katakana', ...KANJI_SECTION_IDS] as const;
export type SectionId = (typeof SECTION_IDS)[number];

export function findSectionId(value: string): SectionId | undefined {
  return SECTION_IDS.find((section) => section === value);
}

export const NUMBER_UNITS = ['people', 'tickets', 'yen'] as const;
export type NumberUnit = (typeof NUMBER_UNITS)[number];

export const VOICES = ['female', 'male'] as const;
export type Voice = (typeof VOICES)[number];

export const SPEEDS = ['normal', 'slow'] as const;
export type Speed = (typeof SPEEDS)[number];
