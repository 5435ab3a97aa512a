import type { ReactNode } from 'react';

import { CharacterDetail } from '@/components/characters/CharacterDetail';
import { CharacterRoute } from '@/components/characters/CharacterRoute';

export default function KanaDetailRoute(): ReactNode {
  return <CharacterRoute screen={CharacterDetail} />;
}
