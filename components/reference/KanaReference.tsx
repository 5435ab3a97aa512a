import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MasteryLegend } from '@/components/characters/MasteryBar';
import { RowGroup } from '@/components/ui/RowGroup';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { Section } from '@/components/ui/Section';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useProgressiveList } from '@/hooks/useProgressiveList';
import type { Kana } from '@/services/content/schemas';
import { getKanaCharts } from '@/services/reference/kanaChart';

import { KanaTable } from './KanaTable';

export function KanaReference({ script }: { script: Kana['script'] }): ReactNode {
  const { t } = useTranslation();
  const [isRomajiVisible, setIsRomajiVisible] = useState(true);
  const [isListenMode, setIsListenMode] = useState(false);
  const charts = useProgressiveList(getKanaCharts(script), 1);
  return (
    <ScrollScreen>
      <RowGroup>
        <SwitchRow
          title={t('reference.showRomaji')}
          value={isRomajiVisible}
          onChange={setIsRomajiVisible}
        />
        <SwitchRow
          title={t('reference.listenMode')}
          value={isListenMode}
          onChange={setIsListenMode}
        />
      </RowGroup>
      {charts.map((chart) => (
        <Section key={chart.group} title={t(`reference.groups.${chart.group}`)}>
          <KanaTable chart={chart} isRomajiVisible={isRomajiVisible} isListenMode={isListenMode} />
        </Section>
      ))}
      <MasteryLegend />
    </ScrollScreen>
  );
}
