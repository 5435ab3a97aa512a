export type QuestionType = 'kanaToSound' | 'soundToKana' | 'listening' | 'reading' | 'meaning';

export interface QuizOption {
  /** Readings keep the content notation: katakana on, hiragana kun and "." before okurigana. */
  text: string;
  /** The item that `text` belongs to, so that feedback can identify a wrong selection. */
  itemId: string;
}

export interface Question {
  type: QuestionType;
  itemId: string;
  /** The character, or its romaji when `type` is "soundToKana" or "listening". */
  prompt: string;
  options: QuizOption[];
  correctIndex: number;
}

export interface QuestionContext {
  /** Kanji meanings in the interface language, by kanji id. Must not be mutated. */
  meanings: Record<string, string[]>;
  stats: Readonly<Record<string, { correct: number; wrong: number } | undefined>>;
  isPro: boolean;
  /** Returns a uniformly distributed number in [0, 1). */
  random: () => number;
}
