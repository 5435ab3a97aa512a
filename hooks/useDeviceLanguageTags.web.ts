import { useSyncExternalStore } from 'react';

function subscribeToLanguageChange(onChange: () => void): () => void {
  window.addEventListener('languagechange', onChange);
  return () => window.removeEventListener('languagechange', onChange);
}

/** expo-localization would also initialize the browser's number formats, which delays start-up. */
export function useDeviceLanguageTags(): readonly string[] {
  return useSyncExternalStore(subscribeToLanguageChange, () => navigator.languages.join()).split(
    ',',
  );
}
