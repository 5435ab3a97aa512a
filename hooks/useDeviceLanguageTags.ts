import { useLocales } from 'expo-localization';

/** Returns the device's languages in order of preference. */
export function useDeviceLanguageTags(): readonly string[] {
  return useLocales().map((locale) => locale.languageTag);
}
