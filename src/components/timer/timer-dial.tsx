import type { ReactNode } from 'react'
import type { Tone } from '@/theme'
import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { AppText } from '@/components/ui/app-text'
import { ProgressRing } from '@/components/ui/progress-ring'
import { clampToRange } from '@/domain/math'
import { formatCountdown } from '@/domain/timer/block-text'

interface TimerDialProps {
  seconds: number
  /** The filled part of the ring, 0 to 1. */
  fraction: number
  tone: Tone
  /** The dial takes the free space of its parent, within this range of diameters. */
  sizeRange: { min: number, max: number }
  label?: ReactNode
  caption: string
}

/** The text in the ring scales with the ring, so the system text size has little room. */
export const DIAL_MAX_FONT_SCALE = 1.2
const FONT_SIZE_RATIO = 0.24
const STROKE_WIDTH_RATIO = 0.05

const styles = StyleSheet.create({
  area: { flexGrow: 1 },
  center: { alignItems: 'center', justifyContent: 'center' },
})

export function TimerDial({ seconds, fraction, tone, sizeRange, label, caption }: TimerDialProps): ReactNode {
  const [availableSize, setAvailableSize] = useState(0)
  const size = Math.floor(clampToRange(availableSize, sizeRange))
  const fontSize = Math.round(size * FONT_SIZE_RATIO)

  return (
    <View style={[styles.area, { minHeight: sizeRange.min }]} onLayout={({ nativeEvent: { layout } }) => setAvailableSize(Math.min(layout.width, layout.height))}>
      <View style={[StyleSheet.absoluteFill, styles.center]}>
        <ProgressRing fraction={fraction} tone={tone} size={size} strokeWidth={Math.round(size * STROKE_WIDTH_RATIO)} isAnimated={false}>
          {label}
          <AppText
            role="timer"
            accessibilityLabel={`${Math.floor(seconds / 60)} min ${seconds % 60} sec`}
            variant="display"
            isTabular
            maxFontSizeMultiplier={1}
            style={{ fontSize, lineHeight: Math.round(fontSize * 1.2), letterSpacing: -fontSize / 32 }}
          >
            {formatCountdown(seconds)}
          </AppText>
          <AppText variant="small" color="secondary" align="center" maxFontSizeMultiplier={DIAL_MAX_FONT_SCALE} style={{ maxWidth: '76%' }}>{caption}</AppText>
        </ProgressRing>
      </View>
    </View>
  )
}
