/** expo-localization would also initialize the browser's number formats, which delays start-up. */
export function useDeviceLanguageTags(): readonly string[] {
  return navigator.languages;
}
