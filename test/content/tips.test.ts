import { countBy, range, uniq } from 'es-toolkit';
import { z } from 'zod';

import stampArt from '@/assets/stamps/art.json';
import stamps from '@/content/stamps.json';
import tips from '@/content/tips.json';
import englishLocale from '@/locales/en/tips.json';
import {
  contentLocaleSchema,
  stampArtSchema,
  stampSchema,
  tipSchema,
} from '@/services/content/schemas';

const TIP_COUNT = 30;
const JAPANESE_SCRIPT = /[\p{Script=Han}\p{Script=Hiragana}\p{Script=Katakana}]/u;
const JAPANESE_ELEMENT = /<ja>[^<]+<\/ja>/g;
const SENTENCE_END = /[.?!]”?(?= |$)/g;
const PRICE = /[¥￥$]|\d\s*(yen|円)/;
/** The label area of a stamp fits five characters, including 駅. */
const STATION_LABEL = /^\p{Script=Han}{1,4}駅$/u;
const SVG_PATH_DATA = /^M[MLHVCSQTAZ\d .,-]+$/i;

const stampIds = stamps.map((stamp) => stamp.id).sort();

describe('tips', () => {
  it('match the schema', () => {
    expect(z.array(tipSchema).safeParse(tips).error).toBeUndefined();
  });

  it('have consecutive day indexes from 0 to 29', () => {
    expect(tips.map((tip) => tip.dayIndex)).toEqual(range(TIP_COUNT));
  });

  it('cover each topic ten times', () => {
    expect(countBy(tips, (tip) => tip.topic)).toEqual({ etiquette: 10, transport: 10, money: 10 });
  });

  it('never repeat a topic on consecutive days', () => {
    const repeatedTopicTips = tips.filter((tip, index) => tip.topic === tips[index - 1]?.topic);

    expect(repeatedTopicTips).toEqual([]);
  });

  it('reference each stamp exactly once', () => {
    expect(tips.map((tip) => tip.stampId).sort()).toEqual(stampIds);
  });
});

describe('stamps', () => {
  it('match the schema', () => {
    expect(z.array(stampSchema).safeParse(stamps).error).toBeUndefined();
  });

  it('have unique station names', () => {
    expect(uniq(stamps.map((stamp) => stamp.japaneseName))).toHaveLength(stamps.length);
  });

  it.each(stamps)('$id has a japaneseName that fits the label area', ({ japaneseName }) => {
    expect(japaneseName).toMatch(STATION_LABEL);
  });
});

describe('stamp art', () => {
  it('matches the schema', () => {
    expect(z.record(z.string(), stampArtSchema).safeParse(stampArt).error).toBeUndefined();
  });

  it('has exactly one entry per stamp', () => {
    expect(Object.keys(stampArt).sort()).toEqual(stampIds);
  });

  it('is unique to each stamp', () => {
    expect(uniq(Object.values(stampArt).map((art) => art.fillPath))).toHaveLength(stamps.length);
  });

  it.each(Object.entries(stampArt))('of %s contains only SVG path data', (_stampId, art) => {
    expect(art.strokePath).toMatch(SVG_PATH_DATA);
    expect(art.fillPath).toMatch(SVG_PATH_DATA);
  });
});

describe('English tips locale', () => {
  it('matches the schema', () => {
    expect(contentLocaleSchema.shape.tips.safeParse(englishLocale).error).toBeUndefined();
  });

  it('has exactly one article per tip', () => {
    expect(Object.keys(englishLocale.tips).sort()).toEqual(tips.map((tip) => tip.id).sort());
  });

  it('has exactly one station name per stamp', () => {
    expect(Object.keys(englishLocale.stations).sort()).toEqual(stampIds);
  });

  it('omits "Station" from station names', () => {
    const stationNames = Object.values(englishLocale.stations);

    expect(stationNames.filter((name) => name.includes('Station'))).toEqual([]);
  });

  describe.each(Object.entries(englishLocale.tips))('%s', (_tipId, { title, text }) => {
    it('has no Japanese script in its title', () => {
      expect(title).not.toMatch(JAPANESE_SCRIPT);
    });

    it('has Japanese script only inside <ja> elements', () => {
      expect(text.replace(JAPANESE_ELEMENT, '')).not.toMatch(JAPANESE_SCRIPT);
    });

    it('has two or three sentences', () => {
      const sentenceCount = text.match(SENTENCE_END)?.length;

      expect(sentenceCount).toBeGreaterThanOrEqual(2);
      expect(sentenceCount).toBeLessThanOrEqual(3);
    });

    it('contains no price', () => {
      expect(text).not.toMatch(PRICE);
    });
  });
});
