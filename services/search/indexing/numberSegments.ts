import { memoize } from 'es-toolkit/function';
import { range } from 'es-toolkit/math';

import type { NumberSlot } from '../../content/schemas';
import { getNumberSegment, type NumberSegment } from '../../numbers/numberSegment';

interface SlotSegment extends NumberSegment {
  value: number;
}

/** Returns the segment of every value that `slot` allows. */
export const getSlotSegments = memoize(
  ({ min, max, step, unit }: NumberSlot): SlotSegment[] =>
    range(min, max + 1, step).map((value) => ({ ...getNumberSegment(unit, value), value })),
  { getCacheKey: (slot) => JSON.stringify(slot) },
);
