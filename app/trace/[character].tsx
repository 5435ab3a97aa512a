import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AdjacentItemButtons } from '@/components/characters/AdjacentItemButtons';
import { CharacterRoute } from '@/components/characters/CharacterRoute';
import { TraceExercise } from '@/components/tracing/TraceExercise';
import { Footer } from '@/components/ui/Footer';
import { useAsyncValue } from '@/hooks/useAsyncValue';
import { useItemGlosses } from '@/hooks/useItemGlosses';
import { loadStrokes } from '@/platform/strokeData';
import type { LearningItem } from '@/services/content/schemas';

function TraceScreen({ item }: { item: LearningItem }): ReactNode {
  const { t } = useTranslation();
  const [gloss] = useItemGlosses(item);
  const strokes = useAsyncValue(loadStrokes, item);
  return (
    <>
      <Stack.Screen options={{ title: `${t('trace.title')} · ${gloss}` }} />
      {strokes && <TraceExercise strokes={strokes} />}
      <Footer>
        <AdjacentItemButtons item={item} />
      </Footer>
    </>
  );
}

export default function TraceRoute(): ReactNode {
  return <CharacterRoute screen={TraceScreen} />;
}
