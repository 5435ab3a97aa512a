import type { ReactNode } from 'react';

import { TabStack } from '@/components/navigation/TabStack';

export const unstable_settings = { anchor: 'index' };

export default function TipsLayout(): ReactNode {
  return <TabStack tabName="tips" />;
}
