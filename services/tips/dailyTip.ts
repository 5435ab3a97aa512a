import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';

import type { Tip } from '../content/schemas';
import { ALL_TIPS } from '../content/tips';

/** Returns the local calendar date as `yyyy-MM-dd`, which no later time zone change can shift. */
export function formatLocalDate(date: Date): string {
  return formatISO(date, { representation: 'date' });
}

/** `installDate` is a local `yyyy-MM-dd`. A `now` before it counts as day zero. */
export function getDailyTip(installDate: string, now: Date): Tip {
  const elapsedDays = Math.max(0, differenceInCalendarDays(now, parseISO(installDate)));
  const dayIndex = elapsedDays % ALL_TIPS.length;
  const tip = ALL_TIPS.find((candidate) => candidate.dayIndex === dayIndex);
  if (!tip) throw new Error(`No tip has dayIndex ${dayIndex}`);
  return tip;
}
