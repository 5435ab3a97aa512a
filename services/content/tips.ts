import stampData from '@/content/stamps.json';
import tipData from '@/content/tips.json';

import { createCatalog } from './catalog';
import type { Stamp, Tip } from './schemas';

export const ALL_TIPS = tipData as readonly Tip[];

export const { find: findTip } = createCatalog('tip', ALL_TIPS);
export const { get: getStamp } = createCatalog<Stamp>('stamp', stampData);
