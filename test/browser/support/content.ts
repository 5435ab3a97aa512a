import { ALL_PHRASES } from '@/services/content/phrases';

export const LONGEST_PHRASE = ALL_PHRASES.reduce((longest, phrase) =>
  phrase.japanese.length > longest.japanese.length ? phrase : longest,
);
