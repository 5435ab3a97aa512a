import { clamp } from 'es-toolkit/math';

import type { NumberUnit } from '../content/identifiers';
import type { NumberSlot } from '../content/schemas';

const DEFAULT_VALUES: Record<NumberUnit, number> = { people: 2, tickets: 2, yen: 1000 };

/** Snaps `requestedValue` to the slot's step and range. Undefined and NaN give the default. */
export function resolveNumberValue(slot: NumberSlot, requestedValue?: number): number {
  if (requestedValue === undefined || Number.isNaN(requestedValue)) {
    return DEFAULT_VALUES[slot.unit];
  }
  return clamp(Math.round(requestedValue / slot.step) * slot.step, slot.min, slot.max);
}
