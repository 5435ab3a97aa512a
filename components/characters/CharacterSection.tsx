import type { ReactNode } from 'react';

import { Grid } from '@/components/ui/Grid';
import { Section } from '@/components/ui/Section';
import type { LearningItem } from '@/services/content/schemas';

import { CharacterCell } from './CharacterCell';

interface CharacterSectionProps {
  title: string;
  items: readonly LearningItem[];
  /** Shown first and highlighted, for comparison with `items`. */
  currentItem?: LearningItem;
}

/** Renders nothing when `items` is empty. */
export function CharacterSection({ title, items, currentItem }: CharacterSectionProps): ReactNode {
  if (items.length === 0) return null;
  return (
    <Section title={title}>
      <Grid minCellWidth={84}>
        {(currentItem ? [currentItem, ...items] : items).map((item) => (
          <CharacterCell key={item.id} item={item} isHighlighted={item === currentItem} />
        ))}
      </Grid>
    </Section>
  );
}
