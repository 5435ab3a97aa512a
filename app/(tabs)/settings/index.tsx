import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AudioSettings } from '@/components/audio/AudioSettings';
import { ProSettings } from '@/components/settings/ProSettings';
import { ResetRow } from '@/components/settings/ResetRow';
import { LinkRow } from '@/components/ui/LinkRow';
import { PickerRow } from '@/components/ui/PickerRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { Section } from '@/components/ui/Section';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useSetting } from '@/hooks/useSetting';
import { useContentText } from '@/providers/LanguageProvider';
import { LANGUAGE_ENDONYMS } from '@/services/localization/languages';
import { THEME_SETTINGS } from '@/store/settings';

export default function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const { language } = useContentText();
  const [theme, setTheme] = useSetting('theme');
  const [showFurigana, setShowFurigana] = useSetting('showFurigana');
  return (
    <ScrollScreen>
      <RowGroup>
        <LinkRow
          icon="language"
          title={t('settings.language')}
          subtitle={LANGUAGE_ENDONYMS[language]}
          onPress={() => router.navigate('/settings/language')}
        />
      </RowGroup>
      <Section title={t('settings.audio')}>
        <AudioSettings />
      </Section>
      <Section title={t('settings.appearance')}>
        <RowGroup>
          <PickerRow
            label={t('settings.theme')}
            options={THEME_SETTINGS}
            value={theme}
            getOptionLabel={(option) => t(`settings.themes.${option}`)}
            onChange={setTheme}
          />
          <SwitchRow
            title={t('settings.furigana')}
            subtitle={t('settings.furiganaDetail')}
            value={showFurigana}
            onChange={setShowFurigana}
          />
        </RowGroup>
      </Section>
      <ProSettings />
      <RowGroup>
        <LinkRow
          icon="info"
          title={t('about.title')}
          onPress={() => router.navigate('/settings/about')}
        />
        <ResetRow />
      </RowGroup>
    </ScrollScreen>
  );
}
