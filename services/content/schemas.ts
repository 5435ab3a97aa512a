/**
 * Schemas of the bundled content and locale files. Tests and authoring tools parse with them.
 * The app imports only the inferred types, so content validation adds nothing to start-up.
 */
import { z } from 'zod';

import { CATEGORY_IDS, NUMBER_UNITS, SECTION_IDS } from './identifiers';

const text = z.string().min(1);
const slug = z.string().regex(/^[a-z0-9]+(-[a-z0-9]+)*$/);
const count = z.int().positive();

export const categorySchema = z.strictObject({
  id: z.enum(CATEGORY_IDS),
  order: count,
  icon: z.enum(CATEGORY_IDS),
});

const numberSlotSchema = z.strictObject({
  min: count,
  max: count,
  step: count,
  unit: z.enum(NUMBER_UNITS),
});

/** When `numberSlot` is set, the four Japanese text fields hold only the text before the number. */
export const phraseSchema = z.strictObject({
  id: slug,
  categoryId: z.enum(CATEGORY_IDS),
  japanese: text,
  /** `japanese` with each run of kanji, digits or Latin letters written as `[base|reading]`. */
  furigana: text,
  romaji: text,
  /** Hiragana as spoken: particles as わ, え and お, long vowels as ー, spaces between words. */
  pronunciation: text,
  isPro: z.boolean(),
  /** Set only on phrases that staff say: ids of the phrases that answer it. */
  replyIds: z.array(slug).min(1).optional(),
  numberSlot: numberSlotSchema.nullable(),
});

export const kanaSchema = z.strictObject({
  /** Equal to `char`. */
  id: text,
  script: z.enum(['hiragana', 'katakana']),
  char: text,
  /** Hepburn. ぢ is "ji", づ is "zu" and を is "wo". */
  romaji: slug,
  /** Identifies the audio clip. Kana that sound alike share it: あ and ア, じ and ぢ, お and を. */
  soundId: slug,
  group: z.enum(['basic', 'voiced', 'combination', 'extended']),
  /** Consonant heading of the chart row, such as "k" or "ky". Empty for the vowel row, "N" for ん. */
  chartRow: z.string(),
  /** Vowel heading of the chart column. ん is in column "a". */
  chartColumn: z.enum(['a', 'i', 'u', 'e', 'o']),
  levelId: slug,
  isPro: z.boolean(),
  /** Ids of kana, in either script, that learners confuse with this one. */
  lookAlikes: z.array(text),
  /** `word` is a key of the `words` locale file. Null when no common word has this kana. */
  example: z.strictObject({ word: text, romaji: text }).nullable(),
});

export const kanjiSchema = z.strictObject({
  /** Equal to `char`. */
  id: text,
  char: text,
  jlpt: z.enum(['N5', 'N4', 'N3', 'N2', 'N1']),
  levelId: slug,
  /** Official readings in katakana, most useful first. */
  onyomi: z.array(text),
  /** Official readings in hiragana, most useful first, with "." before okurigana. */
  kunyomi: z.array(text),
  /** Dictionary readings that are not taught, in the same notation. Never a wrong option. */
  otherReadings: z.array(text),
  strokeCount: count,
  /** Visible components at any depth, outermost first, without the kanji itself. */
  components: z.array(text),
  /** Ids of kanji that learners confuse with this one. */
  lookAlikes: z.array(text),
  /** Values of `Word.word`. */
  examples: z.array(text).min(1).max(3),
  isPro: z.boolean(),
});

/** A kanji example word. `word` is unique and is the key in the `words` locale file. */
export const wordSchema = z.strictObject({ word: text, reading: text, furigana: text });

export const levelSchema = z.strictObject({
  id: slug,
  section: z.enum(SECTION_IDS),
  /** One-based position within the section. */
  order: count,
  itemIds: z.array(text).min(4).max(10),
  /** Lessons shown before the study cards. */
  lessonIds: z.array(slug),
  isPro: z.boolean(),
});

export const lessonSchema = z.strictObject({
  id: slug,
  /** `japanese` is a key of the `words` locale file. */
  examples: z.array(z.strictObject({ japanese: text, romaji: text })).min(1),
});

/** One pen stroke on a 109 × 109 grid. */
export const strokeSchema = z.strictObject({
  /** SVG path data. */
  path: text,
  length: z.number().positive(),
  /** Start of the stroke number's baseline, as [x, y]. */
  label: z.tuple([z.number(), z.number()]),
});

export const tipSchema = z.strictObject({
  id: slug,
  dayIndex: z.int().nonnegative(),
  topic: z.enum(['etiquette', 'transport', 'money']),
  stampId: slug,
});

export const stampSchema = z.strictObject({ id: slug, japaneseName: text });

/** Single-colour SVG path data on a 120 × 120 grid, frame included. */
export const stampArtSchema = z.strictObject({ strokePath: text, fillPath: text });

const articleSchema = z.strictObject({ title: text, text });

/** Japanese inside `note` and article `text` is wrapped in `<ja>…</ja>`. */
export const contentLocaleSchema = z.object({
  phrases: z.record(
    slug,
    z.strictObject({
      /** A number phrase has one text per CLDR plural category, each with `{{number}}`. */
      translation: z.union([text, z.record(z.string(), text)]),
      synonyms: z.array(text).min(1),
      note: text.optional(),
    }),
  ),
  kanji: z.record(text, z.array(text).min(1).max(3)),
  words: z.record(text, text),
  learning: z.strictObject({
    /** Names of the kana, N5 and N4 levels. Other levels are shown by number. */
    levels: z.record(slug, text),
    lessons: z.record(slug, articleSchema),
  }),
  tips: z.strictObject({ tips: z.record(slug, articleSchema), stations: z.record(slug, text) }),
});

export type Category = z.infer<typeof categorySchema>;
export type NumberSlot = z.infer<typeof numberSlotSchema>;
export type Phrase = z.infer<typeof phraseSchema>;
export type Kana = z.infer<typeof kanaSchema>;
export type Kanji = z.infer<typeof kanjiSchema>;
export type LearningItem = Kana | Kanji;
export type Word = z.infer<typeof wordSchema>;
export type Level = z.infer<typeof levelSchema>;
export type Lesson = z.infer<typeof lessonSchema>;
export type Stroke = z.infer<typeof strokeSchema>;
export type Tip = z.infer<typeof tipSchema>;
export type Stamp = z.infer<typeof stampSchema>;
export type StampArt = z.infer<typeof stampArtSchema>;
export type ContentLocale = z.infer<typeof contentLocaleSchema>;
