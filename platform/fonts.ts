/** Resolves at once: the expo-font config plugin embeds the fonts in the native app. */
export async function loadJapaneseFonts(): Promise<void> {}
