import type { Stroke } from '@/services/content/schemas';
import { judgeStroke, type Point, type StrokeVerdict } from '@/services/tracing/judgeStroke';
import { createSeededRandom } from '@/test/support/seededRandom';

import { simulateFingerStroke } from './fingerSimulation';
import { STROKES_BY_CHARACTER } from './strokeData';

interface Trial {
  expectedStroke: Stroke;
  laterStrokes: Stroke[];
  random: () => number;
}

/** Returns the simulated input, or undefined if the scenario does not apply to the trial. */
type Scenario = (trial: Trial) => Point[] | undefined;

export const SCENARIOS = {
  expectedStroke: ({ expectedStroke, random }) => simulateFingerStroke(expectedStroke, random),
  highDistortion: ({ expectedStroke, random }) => simulateFingerStroke(expectedStroke, random, 1.5),
  reversedStroke: ({ expectedStroke, random }) =>
    simulateFingerStroke(expectedStroke, random).reverse(),
  nextStroke: ({ laterStrokes: [stroke], random }) =>
    stroke && simulateFingerStroke(stroke, random),
  randomLaterStroke: ({ laterStrokes, random }) => {
    const stroke = laterStrokes[Math.floor(random() * laterStrokes.length)];
    return stroke && simulateFingerStroke(stroke, random);
  },
} satisfies Record<string, Scenario>;

/** Runs `scenario` on every stroke of every character and returns the fraction of each verdict. */
export function measureVerdictRates(
  scenario: Scenario,
  seed: number,
): Record<StrokeVerdict | 'trialCount', number> {
  const random = createSeededRandom(seed);
  const verdicts = [...STROKES_BY_CHARACTER.values()].flatMap((strokes) =>
    strokes.flatMap((expectedStroke, index) => {
      const points = scenario({ expectedStroke, laterStrokes: strokes.slice(index + 1), random });
      return points ? [judgeStroke(points, strokes, index)] : [];
    }),
  );
  const getRate = (verdict: StrokeVerdict): number =>
    verdicts.filter((actual) => actual === verdict).length / verdicts.length;
  return {
    trialCount: verdicts.length,
    correct: getRate('correct'),
    wrongDirection: getRate('wrongDirection'),
    wrongOrder: getRate('wrongOrder'),
    wrongShape: getRate('wrongShape'),
  };
}
