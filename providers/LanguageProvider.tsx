import type { i18n } from 'i18next';
import type { PropsWithChildren, ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';

import { useAsyncValue } from '@/hooks/useAsyncValue';
import { useDeviceLanguageTags } from '@/hooks/useDeviceLanguageTags';
import { useSetting } from '@/hooks/useSetting';
import { createI18n } from '@/platform/i18n';
import { type ContentText, createContentText } from '@/services/localization/contentText';
import { type Language, resolveLanguage } from '@/services/localization/languages';
import { getFallbackLocale, loadLocale } from '@/services/localization/locales';

import { createRequiredContext } from './createRequiredContext';

const [ContentTextContext, useContentText] = createRequiredContext<ContentText>('LanguageProvider');
export { useContentText };

interface Translations {
  interfaceText: i18n;
  contentText: ContentText;
}

async function loadTranslations(language: Language): Promise<Translations> {
  const locale = await loadLocale(language).catch(getFallbackLocale);
  return {
    interfaceText: createI18n(language, locale.interface),
    contentText: createContentText(language, locale),
  };
}

/** Renders nothing until the first language has loaded. The splash screen covers that time. */
export function LanguageProvider({ children }: PropsWithChildren): ReactNode {
  const [selectedLanguage] = useSetting('uiLang');
  const deviceLanguageTags = useDeviceLanguageTags();
  const language = selectedLanguage ?? resolveLanguage(deviceLanguageTags);
  const translations = useAsyncValue(loadTranslations, language);
  if (!translations) return null;

  return (
    <I18nextProvider i18n={translations.interfaceText}>
      <ContentTextContext value={translations.contentText}>{children}</ContentTextContext>
    </I18nextProvider>
  );
}
