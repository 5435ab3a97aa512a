import { measureVerdictRates, SCENARIOS } from './verdictRates';

/** The tolerances were tuned on seed 1. Do not tune them on this seed. */
const EVALUATION_SEED = 8128;

describe('simulated finger strokes over all characters', () => {
  test.each([
    ['expectedStroke', 'correct', 0.97],
    ['highDistortion', 'correct', 0.97],
    ['reversedStroke', 'wrongDirection', 0.95],
    ['nextStroke', 'wrongOrder', 0.95],
    ['randomLaterStroke', 'wrongOrder', 0.95],
  ] as const)('%s is judged %s at a rate of at least %d', (scenario, verdict, minimumRate) => {
    const rates = measureVerdictRates(SCENARIOS[scenario], EVALUATION_SEED);

    expect(rates[verdict]).toBeGreaterThanOrEqual(minimumRate);
  });
});
