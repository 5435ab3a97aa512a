import { useContentText } from '@/providers/LanguageProvider';
import type { QuestionContext } from '@/services/quiz/types';
import { selectHasPro } from '@/store/entitlement';
import { selectItemStats } from '@/store/itemStats';

import { useAppStore } from './useAppStore';

/** Returns a getter, so that a screen does not re-render each time an answer changes the stats. */
export function useQuestionContext(): () => QuestionContext {
  const store = useAppStore();
  const { getAllKanjiMeanings } = useContentText();
  return () => ({
    meanings: getAllKanjiMeanings(),
    stats: selectItemStats(store.getState()),
    isPro: selectHasPro(store.getState()),
    random: Math.random,
  });
}
