import type { ReactNode } from 'react';

import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import type { Phrase } from '@/services/content/schemas';

import { PhraseRow } from './PhraseRow';

/** Renders nothing when `phrases` is empty. */
export function PhraseSection({
  title,
  phrases,
}: {
  title: string;
  phrases: readonly Phrase[];
}): ReactNode {
  if (phrases.length === 0) return null;
  return (
    <Section title={title}>
      <RowGroup>
        {phrases.map((phrase) => (
          <PhraseRow key={phrase.id} phrase={phrase} />
        ))}
      </RowGroup>
    </Section>
  );
}
