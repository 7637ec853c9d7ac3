import type { ReactNode } from 'react'
import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router'
import { StatusBar } from 'expo-status-bar'
import { setBackgroundColorAsync } from 'expo-system-ui'
import { useEffect } from 'react'
import { useAppFonts } from '@/hooks/use-app-fonts'
import { useAutoSync } from '@/hooks/use-auto-sync'
import { useIsOnboarded } from '@/hooks/use-logbook'
import { useStackOptions } from '@/hooks/use-stack-options'
import { useTheme } from '@/hooks/use-theme'
import { UnreadableDataSheet } from './unreadable-data-sheet'

/** Renders after the stack, because an expired token navigates to sign-in. */
function AutoSync(): null {
  useAutoSync()
  return null
}

export function RootNavigator(): ReactNode {
  const { colors, isDark } = useTheme()
  const stackOptions = useStackOptions()
  const isOnboarded = useIsOnboarded()
  const areFontsReady = useAppFonts()

  useEffect(() => {
    void setBackgroundColorAsync(colors.background)
  }, [colors.background])

  if (!areFontsReady)
    return null

  const baseTheme = isDark ? DarkTheme : DefaultTheme
  return (
    <ThemeProvider value={{ ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } }}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      <Stack screenOptions={stackOptions}>
        <Stack.Screen name="index" options={{ headerShown: false }} />
        <Stack.Protected guard={isOnboarded}>
          <Stack.Screen name="(app)" options={{ headerShown: false, animation: 'fade' }} />
        </Stack.Protected>
        <Stack.Protected guard={!isOnboarded}>
          <Stack.Screen name="onboarding" options={{ headerShown: false, animation: 'fade' }} />
        </Stack.Protected>
      </Stack>
      <AutoSync />
      <UnreadableDataSheet />
    </ThemeProvider>
  )
}
