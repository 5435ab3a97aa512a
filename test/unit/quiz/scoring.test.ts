import { getScore, PASSING_SCORE, PERFECT_SCORE } from '@/services/quiz/scoring';

test('8 of 10 is a passing score', () => {
  expect(getScore(8, 10)).toBe(PASSING_SCORE);
});

test('7 of 10 is not a passing score', () => {
  expect(getScore(7, 10)).toBeLessThan(PASSING_SCORE);
});

test('20 of 20 is a perfect score', () => {
  expect(getScore(20, 20)).toBe(PERFECT_SCORE);
});

test('19 of 20 is not a perfect score', () => {
  expect(getScore(19, 20)).toBeLessThan(PERFECT_SCORE);
});

test('a fractional score is rounded down', () => {
  expect(getScore(2, 3)).toBe(66);
});

test('zero questions score zero', () => {
  expect(getScore(0, 0)).toBe(0);
});
