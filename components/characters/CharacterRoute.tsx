import { useLocalSearchParams } from 'expo-router';
import type { ComponentType, ReactNode } from 'react';

import { NotFound } from '@/components/navigation/NotFound';
import { ProGuard } from '@/components/navigation/ProGuard';
import { findItem } from '@/services/content/learningItems';
import type { LearningItem } from '@/services/content/schemas';

/** Resolves the route's `character` and renders `screen` when that item exists and is unlocked. */
export function CharacterRoute({
  screen: Screen,
}: {
  screen: ComponentType<{ item: LearningItem }>;
}): ReactNode {
  const { character } = useLocalSearchParams<{ character: string }>();
  const item = findItem(character.normalize('NFKC'));
  if (!item) return <NotFound />;
  return (
    <ProGuard content={item}>
      <Screen key={item.id} item={item} />
    </ProGuard>
  );
}
