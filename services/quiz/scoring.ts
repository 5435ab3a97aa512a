/** Minimum quiz score that completes a level. */
export const PASSING_SCORE = 80;

/** Exam score that awards the seal. */
export const PERFECT_SCORE = 100;

/** Returns an integer percentage, rounded down so that rounding never reaches a threshold. */
export function getScore(correctCount: number, questionCount: number): number {
  return questionCount === 0 ? 0 : Math.floor((correctCount * PERFECT_SCORE) / questionCount);
}
