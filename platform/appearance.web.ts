import type { ThemeSetting } from '@/store/settings';

/** Makes scroll bars and form controls follow `theme`. */
export function applyNativeTheme(theme: ThemeSetting): void {
  document.documentElement.style.colorScheme = theme === 'system' ? 'light dark' : theme;
}
