import { z, type ZodType } from 'zod';

import { SECTION_IDS, SPEEDS, VOICES } from '@/services/content/identifiers';
import type { ItemStat } from '@/services/learning/mastery';
import type { LevelProgress } from '@/services/learning/progress';
import { LANGUAGES } from '@/services/localization/languages';
import { CURRENCIES, rateSetSchema } from '@/services/money/rates';

import type { Entitlement } from '../entitlement';
import type { ExamResult } from '../examResults';
import type { Favorite } from '../favorites';
import type { Installation } from '../installation';
import type { RatesState } from '../rates';
import { type Settings, THEME_SETTINGS } from '../settings';
import type { CollectedStamp } from '../stamps';
import type { StoredKind } from './storedKind';

/** A kind with fixed fields, each validated alone so that a bad one does not reset the rest. */
function defineFields<State>(schemas: {
  [Field in keyof State]-?: ZodType<State[Field]>;
}): StoredKind {
  const schemasByField = new Map<string, ZodType>(Object.entries(schemas));
  return { getEntrySchema: (field) => schemasByField.get(field) };
}

/** A kind with any number of entries of one shape. */
function defineCollection<Entry>(
  schema: ZodType<Entry>,
  getShard?: StoredKind['getShard'],
): StoredKind {
  return { getEntrySchema: () => schema, getShard };
}

const ITEM_STAT_SHARD_COUNT = 32;
const timestamp = z.iso.datetime();
const score = z.int().min(0).max(100);
const answerCount = z.int().nonnegative();

/** Storage format 1, by slice name. docs/storage.md says how to change it. */
export const STORED_KINDS = {
  settings: defineFields<Settings>({
    uiLang: z.enum(LANGUAGES).nullable(),
    voice: z.enum(VOICES),
    speed: z.enum(SPEEDS),
    theme: z.enum(THEME_SETTINGS),
    showFurigana: z.boolean(),
    lastConverterCurrency: z.enum(CURRENCIES),
  }),
  entitlement: defineFields<Entitlement>({
    pro: z.boolean(),
    source: z.enum(['purchase', 'family', 'restore']),
    verifiedAt: timestamp,
    isPurchasePending: z.boolean(),
  }),
  installation: defineFields<Installation>({ date: z.iso.date() }),
  rates: defineFields<RatesState>({ cached: rateSetSchema }),
  favorites: defineCollection<Favorite>(
    z.object({
      itemType: z.enum(['phrase', 'kanji', 'kana']),
      itemId: z.string(),
      addedAt: timestamp,
    }),
  ),
  levelProgress: defineCollection<LevelProgress>(
    z.object({
      levelId: z.string(),
      bestScore: score,
      completed: z.boolean(),
      updatedAt: timestamp,
    }),
  ),
  itemStats: defineCollection<ItemStat>(
    z.object({ itemId: z.string(), correct: answerCount, wrong: answerCount, lastSeen: timestamp }),
    (itemId) => String(itemId.charCodeAt(0) % ITEM_STAT_SHARD_COUNT),
  ),
  examResults: defineCollection<ExamResult>(
    z.object({ sectionId: z.enum(SECTION_IDS), score, perfect: z.boolean(), takenAt: timestamp }),
    (resultId) => resultId.slice(0, 'yyyy-MM'.length),
  ),
  stamps: defineCollection<CollectedStamp>(
    z.object({ stampId: z.string(), tipId: z.string(), collectedAt: z.iso.date() }),
  ),
};
