import type { ThemePreference } from '@/domain/preferences'
import { Appearance } from 'react-native'

export function setNativeTheme(theme: ThemePreference): void {
  Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme)
}
