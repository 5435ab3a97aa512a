import { useLocalSearchParams } from 'expo-router';
import type { ComponentType, ReactNode } from 'react';

import { NotFound } from '@/components/navigation/NotFound';
import { ProGuard } from '@/components/navigation/ProGuard';
import { PRO_FEATURE } from '@/hooks/useProGate';
import { findSectionId, type SectionId } from '@/services/content/identifiers';

/** Resolves the route's `section` and renders the Pro-only `screen`. */
export function SectionRoute({
  screen: Screen,
}: {
  screen: ComponentType<{ section: SectionId }>;
}): ReactNode {
  const section = findSectionId(useLocalSearchParams<{ section: string }>().section);
  if (!section) return <NotFound />;
  return (
    <ProGuard content={PRO_FEATURE}>
      <Screen key={section} section={section} />
    </ProGuard>
  );
}
