/** Prints the tracing figures of docs/learning.md. Usage: npx tsx <this file> <seed> */
import { mapValues, round } from 'es-toolkit';

import { measureVerdictRates, SCENARIOS } from './verdictRates';

const seed = Number(process.argv[2]);
if (!Number.isInteger(seed)) throw new Error(`seed must be an integer, got "${process.argv[2]}"`);

console.table(
  mapValues(SCENARIOS, (scenario) =>
    mapValues(measureVerdictRates(scenario, seed), (value) => round(value, 4)),
  ),
);
