import type { PropsWithChildren, ReactNode } from 'react'
import type { Tone } from '@/theme'
import { StyleSheet, View } from 'react-native'
import { AnimatedCircularProgress, CircularProgress } from 'react-native-circular-progress'
import { useReducedMotion } from 'react-native-reanimated'
import { useTheme } from '@/hooks/use-theme'

interface ProgressRingProps {
  /** 0 to 1. */
  fraction: number
  tone: Tone
  size?: number
  strokeWidth?: number
  /** Turn off for a value that changes every second. */
  isAnimated?: boolean
}

const TRACK_ALPHA_HEX = '2E'

const styles = StyleSheet.create({
  content: { alignItems: 'center', justifyContent: 'center' },
})

export function ProgressRing({ fraction, tone, size = 60, strokeWidth = 6, isAnimated = true, children }: PropsWithChildren<ProgressRingProps>): ReactNode {
  const { colors } = useTheme()
  const isMotionReduced = useReducedMotion()
  const Ring = isAnimated && !isMotionReduced ? AnimatedCircularProgress : CircularProgress
  return (
    <View style={[styles.content, { width: size, height: size }]}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Ring size={size} width={strokeWidth} fill={fraction * 100} rotation={0} lineCap="round" tintColor={colors[tone]} backgroundColor={colors[tone] + TRACK_ALPHA_HEX} />
      </View>
      {children}
    </View>
  )
}
