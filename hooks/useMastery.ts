import type { LearningItem } from '@/services/content/schemas';
import type { Mastery } from '@/services/learning/mastery';
import { selectMastery } from '@/store/itemStats';

import { useAppSelector } from './useAppStore';

export function useMastery(item: LearningItem): Mastery {
  return useAppSelector((state) => selectMastery(state, item));
}
