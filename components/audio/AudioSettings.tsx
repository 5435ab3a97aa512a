import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PickerRow } from '@/components/ui/PickerRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { useSetting } from '@/hooks/useSetting';
import { SPEEDS, VOICES } from '@/services/content/identifiers';

export function AudioSettings(): ReactNode {
  const { t } = useTranslation();
  const [voice, setVoice] = useSetting('voice');
  const [speed, setSpeed] = useSetting('speed');
  return (
    <RowGroup>
      <PickerRow
        label={t('audio.voice')}
        options={VOICES}
        value={voice}
        getOptionLabel={(option) => t(`audio.voices.${option}`)}
        onChange={setVoice}
      />
      <PickerRow
        label={t('audio.speed')}
        options={SPEEDS}
        value={speed}
        getOptionLabel={(option) => t(`audio.speeds.${option}`)}
        onChange={setSpeed}
      />
    </RowGroup>
  );
}
