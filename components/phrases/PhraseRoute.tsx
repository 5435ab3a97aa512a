import { useLocalSearchParams } from 'expo-router';
import type { ComponentType, ReactNode } from 'react';

import { NotFound } from '@/components/navigation/NotFound';
import { ProGuard } from '@/components/navigation/ProGuard';
import { findPhrase } from '@/services/content/phrases';
import type { Phrase } from '@/services/content/schemas';

export interface PhraseScreenProps {
  phrase: Phrase;
  /** The route's `number` parameter, not yet clamped. NaN when absent. */
  requestedValue: number;
}

/** Resolves the route's `id` and renders `screen` when that phrase exists and is unlocked. */
export function PhraseRoute({
  screen: Screen,
}: {
  screen: ComponentType<PhraseScreenProps>;
}): ReactNode {
  const { id, number } = useLocalSearchParams<{ id: string; number?: string }>();
  const phrase = findPhrase(id);
  if (!phrase) return <NotFound />;
  return (
    <ProGuard content={phrase}>
      <Screen key={phrase.id} phrase={phrase} requestedValue={Number(number)} />
    </ProGuard>
  );
}
