export function getTextLanguageProps(languageTag: string): { lang: string } {
  return { lang: languageTag };
}
