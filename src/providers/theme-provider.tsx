import type { PropsWithChildren, ReactNode } from 'react'
import type { Theme } from '@/theme'
import { createContext, useEffect } from 'react'
import { useColorScheme } from 'react-native'
import { useServices } from '@/hooks/use-app-context'
import { usePreferences } from '@/hooks/use-preferences'
import { darkTheme, lightTheme } from '@/theme'

export const ThemeContext = createContext<Theme>(lightTheme)

export function ThemeProvider({ children }: PropsWithChildren): ReactNode {
  const { setNativeTheme } = useServices()
  const preference = usePreferences(state => state.preferences.theme)
  const systemScheme = useColorScheme()
  const scheme = preference === 'system' ? systemScheme : preference

  useEffect(() => {
    setNativeTheme(preference)
  }, [preference, setNativeTheme])

  return <ThemeContext value={scheme === 'dark' ? darkTheme : lightTheme}>{children}</ThemeContext>
}
