import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MasteryLegend } from '@/components/characters/MasteryBar';
import { RowGroup } from '@/components/ui/RowGroup';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { Section } from '@/components/ui/Section';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useProgressiveList } from '@/hooks/useProgressiveList';
import type { Kana } from '@/services/content/schemas';
import { getKanaCharts } from '@/services/reference/kanaChart';

import { KanaTable, type TableOptions } from './KanaTable';

interface KanaReferenceProps {
  script: Kana['script'];
  options: TableOptions;
  onOptionsChange: (options: TableOptions) => void;
}

export function KanaReference({ script, options, onOptionsChange }: KanaReferenceProps): ReactNode {
  const { t } = useTranslation();
  const charts = useProgressiveList(getKanaCharts(script), 1);
  return (
    <ScrollScreen>
      <RowGroup>
        <SwitchRow
          title={t('reference.showRomaji')}
          value={options.isRomajiVisible}
          onChange={(isRomajiVisible) => onOptionsChange({ ...options, isRomajiVisible })}
        />
        <SwitchRow
          title={t('reference.listenMode')}
          value={options.isListenMode}
          onChange={(isListenMode) => onOptionsChange({ ...options, isListenMode })}
        />
      </RowGroup>
      {charts.map((chart) => (
        <Section key={chart.group} title={t(`reference.groups.${chart.group}`)}>
          <KanaTable chart={chart} {...options} />
        </Section>
      ))}
      <MasteryLegend />
    </ScrollScreen>
  );
}
