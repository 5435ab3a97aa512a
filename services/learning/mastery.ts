export interface ItemStat {
  itemId: string;
  correct: number;
  wrong: number;
  lastSeen: string;
}

export type Mastery = 'new' | 'weak' | 'learning' | 'learned';

const CORRECT_ANSWERS_PER_MISS = 2;
const LEARNED_CORRECT_COUNT = 3;

export function getMastery(stat: ItemStat | undefined, isLevelCompleted: boolean): Mastery {
  if (!stat) return isLevelCompleted ? 'learned' : 'new';
  if (stat.correct < stat.wrong * CORRECT_ANSWERS_PER_MISS) return 'weak';
  return isLevelCompleted || stat.correct >= LEARNED_CORRECT_COUNT ? 'learned' : 'learning';
}
