import { Platform } from 'react-native';

import { JAPANESE_FONTS } from '@/constants/typography';

/** On iOS, react-native-svg selects a face by weight. Elsewhere a weight would embolden it twice. */
export const BOLD_SVG_FONT = {
  fontFamily: JAPANESE_FONTS.bold,
  fontWeight: Platform.OS === 'ios' ? 'bold' : 'normal',
} as const;
