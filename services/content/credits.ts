/** Proper names and licence identifiers, which are not translated. `usage` is an interface key. */
export const CREDITS = [
  {
    usage: 'dictionary',
    notice:
      'KANJIDIC2, EDICT © Electronic Dictionary Research and Development Group · CC BY-SA 4.0 · edrdg.org',
  },
  { usage: 'strokes', notice: 'KanjiVG © Ulrich Apel · CC BY-SA 3.0 · kanjivg.tagaini.net' },
  { usage: 'officialReadings', notice: 'Jōyō kanji-hyō (2010) · bunka.go.jp' },
  { usage: 'levels', notice: 'Jonathan Waller · CC BY · tanos.co.uk/jlpt' },
  {
    usage: 'voices',
    notice: [
      'HTS Voice “Mei”, MMDAgent Project Team © 2009–2013 Nagoya Institute of Technology · CC BY 3.0',
      'HTS Voice “NIT ATR503 M001”, HTS Working Group © 2003–2012 Nagoya Institute of Technology, © 2003–2008 Tokyo Institute of Technology · CC BY 3.0',
      'creativecommons.org/licenses/by/3.0',
      'Open JTalk, hts_engine, SPTK · BSD 3-Clause',
    ].join('\n'),
  },
  {
    usage: 'fonts',
    notice: 'Noto Sans JP © Adobe, Klee One © The Klee Project Authors · SIL OFL 1.1',
  },
  { usage: 'icons', notice: 'Material Symbols © Google · Apache 2.0' },
  {
    usage: 'software',
    notice:
      'React, React Native, Expo, Reanimated, Redux Toolkit, FlashList, i18next, Zod, date-fns, WanaKana, es-toolkit, big.js · MIT\nMMKV © Tencent · BSD 3-Clause',
  },
] as const;
