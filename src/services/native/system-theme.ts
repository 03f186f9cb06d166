import { Appearance } from 'react-native';

import type { ThemePreference } from '@/stores/appearance';

export function applySystemTheme(theme: ThemePreference): void {
  Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme);
}
