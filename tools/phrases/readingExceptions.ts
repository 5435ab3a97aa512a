/** Model-reviewed `base|reading` pairs that neither IPADIC nor the EDICT lookup confirms. */
export const READING_EXCEPTIONS: ReadonlySet<string> = new Set([
  // Latin abbreviations.
  'AED|えーいーでぃー',
  'ATM|えーてぃーえむ',
  'IC|あいしー',
  'SIM|しむ',
  'Wi-Fi|わいふぁい',
  // 何 with a counter. 何階 is also read なんかい, which is a homophone of 何回.
  '何号車|なんごうしゃ',
  '何名様|なんめいさま',
  '何階|なんがい',
  // Sequential voicing (rendaku) in 入り口 and 貸切風呂.
  '口|ぐち',
  '風呂|ぶろ',
  // 交通 with the suffix 系.
  '交通系|こうつうけい',
]);
