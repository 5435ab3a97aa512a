import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { RowGroup } from '@/components/ui/RowGroup';
import { rowStyles } from '@/components/ui/rowStyles';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { Touchable } from '@/components/ui/Touchable';
import { useSetting } from '@/hooks/useSetting';
import { LANGUAGE_ENDONYMS, LANGUAGES } from '@/services/localization/languages';

export default function LanguageScreen(): ReactNode {
  const { t } = useTranslation();
  const [selectedLanguage, setSelectedLanguage] = useSetting('uiLang');
  return (
    <>
      <Stack.Screen options={{ title: t('settings.language') }} />
      <ScrollScreen>
        <RowGroup>
          {[null, ...LANGUAGES].map((language) => (
            <Touchable
              key={language ?? 'device'}
              role="radio"
              aria-checked={language === selectedLanguage}
              onPress={() => setSelectedLanguage(language)}
              style={rowStyles.row}
            >
              <AppText language={language ?? undefined} style={rowStyles.body}>
                {language ? LANGUAGE_ENDONYMS[language] : t('settings.deviceLanguage')}
              </AppText>
              {language === selectedLanguage && <Icon name="check" />}
            </Touchable>
          ))}
        </RowGroup>
      </ScrollScreen>
    </>
  );
}
