import { invariant, sumBy } from 'es-toolkit';

/** Removes and returns a uniformly selected element of `values`. */
export function removeRandomElement<T>(values: T[], random: () => number): T {
  const [value] = values.splice(Math.floor(random() * values.length), 1);
  invariant(value !== undefined, '`values` must not be empty');
  return value;
}

/** Returns a shuffled copy. Unlike the es-toolkit function, it accepts a random source. */
export function shuffleElements<T>(values: readonly T[], random: () => number): T[] {
  const remainingValues = values.slice();
  return values.map(() => removeRandomElement(remainingValues, random));
}

/** Selects an element of `values` with probability proportional to its weight. */
export function selectWeightedElement<T>(
  values: readonly T[],
  getWeight: (value: T) => number,
  random: () => number,
): T {
  const threshold = random() * sumBy(values, getWeight);
  let cumulativeWeight = 0;
  for (const value of values) {
    cumulativeWeight += getWeight(value);
    if (cumulativeWeight > threshold) return value;
  }
  throw new Error('`values` must contain an element with a positive weight');
}
