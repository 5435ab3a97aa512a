import { Appearance } from 'react-native';

import type { ThemeSetting } from '@/store/settings';

/** Makes native bars, sheets, alerts and the keyboard follow `theme`. */
export function applyNativeTheme(theme: ThemeSetting): void {
  Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme);
}
