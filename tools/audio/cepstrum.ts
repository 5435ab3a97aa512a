import { range, sum } from 'es-toolkit';

const FREQUENCY_COUNT = 64;

/** Returns the natural logarithm of the spectral envelope's highest gain. */
export function computePeakLogGain(coefficients: number[]): number {
  const logGains = range(FREQUENCY_COUNT).map((index) => {
    const frequency = (Math.PI * index) / FREQUENCY_COUNT;
    return sum(coefficients.map((value, order) => value * Math.cos(order * frequency)));
  });
  return Math.max(...logGains);
}

/** `progress` runs from 0 at `before` to 1 at `after`. */
export function interpolateCoefficients(
  before: number[],
  after: number[],
  progress: number,
): number[] {
  return before.map((value, index) => value + ((after[index] ?? value) - value) * progress);
}
