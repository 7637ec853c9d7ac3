import type { NativeStackNavigationOptions } from 'expo-router'
import { useReducedMotion } from 'react-native-reanimated'
import { useServices } from '@/hooks/use-app-context'
import { useTheme } from '@/hooks/use-theme'
import { fonts } from '@/theme'

/** The header and transition of every stack. `Screen` draws the background behind the transparent header. */
export function useStackOptions(): NativeStackNavigationOptions {
  const { colors } = useTheme()
  const { renderStackHeader } = useServices()
  const isMotionReduced = useReducedMotion()
  return {
    title: '',
    animation: isMotionReduced ? 'fade' : 'default',
    contentStyle: { backgroundColor: colors.background },
    header: renderStackHeader,
    headerBackButtonDisplayMode: 'minimal',
    headerShadowVisible: false,
    headerTintColor: colors.text,
    headerTitleAlign: 'center',
    headerTitleStyle: { fontFamily: fonts.semibold, fontSize: 16 },
    headerTransparent: true,
  }
}
