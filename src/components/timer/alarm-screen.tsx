import type { ReactNode } from 'react'
import type { Timer } from '@/domain/timer/timer'
import { Stack } from 'expo-router'
import { StatusBar } from 'expo-status-bar'
import BellRing from 'lucide-react-native/icons/bell-ring'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import Animated, { useReducedMotion } from 'react-native-reanimated'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { AppText } from '@/components/ui/app-text'
import { Icon } from '@/components/ui/icon'
import { Column } from '@/components/ui/layout'
import { Touchable } from '@/components/ui/touchable'
import { getAlarmText } from '@/domain/timer/block-text'
import { getCurrentBlock } from '@/domain/timer/timer'
import { useTheme } from '@/hooks/use-theme'
import { useTimer } from '@/hooks/use-timer'
import { radius, spacing } from '@/theme'
import { BLOCK_STYLES } from './block-styles'

/** The bell's share of the window height at the default text size. It shrinks as the text grows. */
const HALO_HEIGHT_RATIO = 0.28
const MAX_HALO_SIZE = 240

const PULSE_ANIMATION = {
  animationName: { from: { transform: [{ scale: 0.78 }] }, to: { transform: [{ scale: 1 }] } },
  animationDuration: 725,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
  animationTimingFunction: 'ease-in-out',
} as const

const styles = StyleSheet.create({
  screen: { flex: 1, paddingHorizontal: spacing.xl },
  center: { alignItems: 'center', justifyContent: 'center' },
  halo: { borderRadius: radius.pill, opacity: 0.16 },
  bell: { width: '58%', height: '58%', borderRadius: radius.pill },
})

/** The whole screen is one button, for wet hands. */
export function AlarmScreen({ timer }: { timer: Timer }): ReactNode {
  const { colors, isDark } = useTheme()
  const insets = useSafeAreaInsets()
  const { height, fontScale } = useWindowDimensions()
  const haloSize = Math.min(MAX_HALO_SIZE, height * HALO_HEIGHT_RATIO / Math.max(1, fontScale))
  const isMotionReduced = useReducedMotion()
  const sendEvent = useTimer(state => state.sendEvent)
  const { title, body } = getAlarmText(timer)
  const { tone } = BLOCK_STYLES[getCurrentBlock(timer).kind]

  return (
    <Touchable
      aria-label={`${title}. Stop alarm`}
      onPress={() => sendEvent('dismiss')}
      style={[styles.screen, { backgroundColor: colors[tone], paddingTop: insets.top + spacing.xl, paddingBottom: insets.bottom + spacing.xxl }]}
    >
      {/* The header stays, empty and transparent: hiding the header of an iOS modal remounts its screen. */}
      <Stack.Screen options={{ title: '', headerBackVisible: false, headerLeft: () => null, headerRight: undefined }} />
      <StatusBar style={isDark ? 'dark' : 'light'} />
      <Column fill gap="xl" align="center" justify="center">
        <View style={[styles.center, { width: haloSize, height: haloSize }]}>
          <Animated.View style={[StyleSheet.absoluteFill, styles.halo, { backgroundColor: colors.inverse }, !isMotionReduced && PULSE_ANIMATION]} />
          <View style={[styles.bell, styles.center, { backgroundColor: colors.inverse }]}>
            <Icon icon={BellRing} size={haloSize / 4} color={tone} />
          </View>
        </View>
        <Column gap="sm">
          <AppText variant="display" color="inverse" align="center">{title}</AppText>
          <AppText color="inverse" align="center">{body}</AppText>
        </Column>
      </Column>
      <AppText variant="heading" color="inverse" align="center">Tap anywhere to stop</AppText>
    </Touchable>
  )
}
