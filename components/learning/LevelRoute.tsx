import type { ComponentType, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { NotFound } from '@/components/navigation/NotFound';
import { ProGuard } from '@/components/navigation/ProGuard';
import { useAppSelector } from '@/hooks/useAppStore';
import { findLevel } from '@/services/content/levels';
import type { Level } from '@/services/content/schemas';
import { selectLevelStatus } from '@/store/learningPath';

import { PrerequisiteNotice } from './PrerequisiteNotice';

interface LevelRouteProps {
  levelId: string;
  screen: ComponentType<{ level: Level }>;
}

/** Renders `screen` when the level exists, is unlocked and has been reached. */
export function LevelRoute({ levelId, screen: Screen }: LevelRouteProps): ReactNode {
  const { t } = useTranslation();
  const level = findLevel(levelId);
  const status = useAppSelector((state) => level && selectLevelStatus(state, level));
  if (!level) return <NotFound />;
  if (status === 'unreached') {
    return <PrerequisiteNotice section={level.section} title={t('learn.unreachedTitle')} />;
  }
  return (
    <ProGuard content={level}>
      <Screen key={level.id} level={level} />
    </ProGuard>
  );
}
