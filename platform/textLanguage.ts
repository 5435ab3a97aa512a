import { Platform } from 'react-native';

const IOS_CHINESE_FONTS: Partial<Record<string, string>> = {
  'zh-Hans': 'PingFang SC',
  'zh-Hant': 'PingFang TC',
};

/** Returns the props that give text the screen reader voice and glyph forms of `languageTag`. */
export function getTextLanguageProps(languageTag: string): {
  accessibilityLanguage: string;
  style?: { fontFamily?: string };
} {
  // iOS otherwise takes Han glyph forms from the device's language list, which may hold Japanese.
  const fontFamily = Platform.OS === 'ios' ? IOS_CHINESE_FONTS[languageTag] : undefined;
  return { accessibilityLanguage: languageTag, style: { fontFamily } };
}
