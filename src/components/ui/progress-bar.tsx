import type { ReactNode } from 'react'
import type { ColorName } from '@/theme'
import { View } from 'react-native'
import { clampToRange } from '@/domain/math'
import { useTheme } from '@/hooks/use-theme'
import { radius } from '@/theme'

/** `fraction` is 0 to 1. Without a `label` the bar is decorative, and text beside it gives the value. */
export function ProgressBar({ fraction, color = 'hot', label }: { fraction: number, color?: ColorName, label?: string }): ReactNode {
  const { colors, tints } = useTheme()
  const percent = Math.round(clampToRange(fraction, { min: 0, max: 1 }) * 100)
  const accessibilityProps = label
    ? { 'accessible': true, 'role': 'progressbar' as const, 'aria-label': label, 'aria-valuemin': 0, 'aria-valuemax': 100, 'aria-valuenow': percent }
    : { 'aria-hidden': true }
  return (
    <View {...accessibilityProps} style={{ height: 6, borderRadius: radius.pill, backgroundColor: tints.secondary, overflow: 'hidden' }}>
      <View style={{ width: `${percent}%`, height: '100%', borderRadius: radius.pill, backgroundColor: colors[color] }} />
    </View>
  )
}
