import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { useAppSelector } from '@/hooks/useAppStore';
import { getAdjacentItems } from '@/services/content/relatedItems';
import type { LearningItem } from '@/services/content/schemas';
import { selectHasPro } from '@/store/entitlement';

const DIRECTIONS = ['previous', 'next'] as const;

/** Changes the current route's `character` parameter, so the stack does not grow. */
export function AdjacentItemButtons({ item }: { item: LearningItem }): ReactNode {
  const { t } = useTranslation();
  const adjacentItems = getAdjacentItems(item, useAppSelector(selectHasPro));
  return (
    <ButtonRow>
      {DIRECTIONS.map((direction) => (
        <Button
          key={direction}
          variant="secondary"
          label={t(`common.${direction}`)}
          disabled={!adjacentItems[direction]}
          onPress={() => router.setParams({ character: adjacentItems[direction]?.char })}
        />
      ))}
    </ButtonRow>
  );
}
