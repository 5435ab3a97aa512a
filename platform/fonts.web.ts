import { loadAsync } from 'expo-font';

import { JAPANESE_FONTS } from '@/constants/typography';

export function loadJapaneseFonts(): Promise<void> {
  return loadAsync({
    [JAPANESE_FONTS.regular]: require('@/assets/fonts/NotoSansJP-Regular.ttf'),
    [JAPANESE_FONTS.bold]: require('@/assets/fonts/NotoSansJP-Bold.ttf'),
    [JAPANESE_FONTS.textbook]: require('@/assets/fonts/KleeOne-SemiBold.ttf'),
  });
}
