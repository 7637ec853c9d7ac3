import type { ReactNode } from 'react'
import type { Tone } from '@/theme'
import { useId } from 'react'
import { StyleSheet, View } from 'react-native'
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg'
import { useTheme } from '@/hooks/use-theme'

const SHAPES = {
  corner: { cx: '100%', cy: '0%', r: '72%' },
  center: { cx: '50%', cy: '45%', r: '55%' },
  top: { cx: '50%', cy: '0%', r: '70%' },
}

/** A radial wash behind the content of its parent. Render it as the first child. */
export function Glow({ tone, origin = 'corner' }: { tone: Tone, origin?: keyof typeof SHAPES }): ReactNode {
  const { colors, isDark } = useTheme()
  const gradientId = useId()
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, { pointerEvents: 'none' }]}>
      <Svg width="100%" height="100%">
        <Defs>
          <RadialGradient id={gradientId} {...SHAPES[origin]}>
            <Stop offset={0} stopColor={colors[tone]} stopOpacity={isDark ? 0.32 : 0.16} />
            <Stop offset={1} stopColor={colors[tone]} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  )
}
