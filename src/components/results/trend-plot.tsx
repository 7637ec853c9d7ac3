import type { ReactNode } from 'react'
import type { TrendLayout } from './trend-layout'
import type { Metric } from '@/domain/health/series'
import { useEffect } from 'react'
import { StyleSheet, View } from 'react-native'
import Animated, { useAnimatedStyle, useReducedMotion, useSharedValue, withTiming } from 'react-native-reanimated'
import Svg, { Circle, G, Line, Path, Rect, Text as SvgText } from 'react-native-svg'
import { useTheme } from '@/hooks/use-theme'
import { fonts, radius } from '@/theme'
import { formatAxisTick } from './format-metric'
import { PLOT_HEIGHT } from './trend-layout'

interface TrendPlotProps {
  metric: Metric
  layout: TrendLayout
  selectedIndex: number | null
}

const BAND_WIDTH_SHARE = 0.7
const REVEAL_DURATION_MS = 700

const styles = StyleSheet.create({
  plot: { height: PLOT_HEIGHT, pointerEvents: 'none' },
  reveal: { position: 'absolute', top: 0, left: 0, height: PLOT_HEIGHT, overflow: 'hidden' },
})

function Backdrop({ metric, layout, selectedIndex }: TrendPlotProps): ReactNode {
  const { colors, tints } = useTheme()
  const { width, axisWidth, columnWidth, ticks, columns } = layout
  const bandWidth = columnWidth * BAND_WIDTH_SHARE
  return (
    <Svg width={width} height={PLOT_HEIGHT}>
      {columns.map(({ point, x }, index) => (
        <Rect
          key={point.weekStart}
          x={x - bandWidth / 2}
          y={1}
          width={bandWidth}
          height={PLOT_HEIGHT - 2}
          rx={radius.control / 2}
          fill={point.onTarget ? tints.hot : 'none'}
          stroke={index === selectedIndex ? colors.borderStrong : 'none'}
        />
      ))}
      {ticks.map(({ value, y }) => (
        <G key={value}>
          <Line x1={axisWidth} x2={width} y1={y} y2={y} stroke={colors.secondary} strokeOpacity={0.18} />
          <SvgText x={0} y={y + 4} fill={colors.secondary} fontFamily={fonts.regular} fontSize={12}>{formatAxisTick(metric, value)}</SvgText>
        </G>
      ))}
    </Svg>
  )
}

function Marks({ layout: { width, columns, linePath }, selectedIndex }: TrendPlotProps): ReactNode {
  const { colors } = useTheme()
  return (
    <Svg width={width} height={PLOT_HEIGHT}>
      <Path d={linePath} fill="none" stroke={colors.secondary} strokeWidth={1.5} strokeLinejoin="round" />
      {columns.map(({ point, x, y }, index) => y !== null && (
        <Circle
          key={point.weekStart}
          cx={x}
          cy={y}
          r={index === selectedIndex ? 7 : 4.5}
          fill={point.onTarget ? colors.hot : colors.card}
          stroke={point.onTarget ? colors.hot : colors.secondary}
          strokeWidth={2}
        />
      ))}
    </Svg>
  )
}

/** Draws the chart. The line is revealed from the left once, except under Reduce Motion. */
export function TrendPlot(props: TrendPlotProps): ReactNode {
  const { width } = props.layout
  const isMotionReduced = useReducedMotion()
  const revealedShare = useSharedValue(isMotionReduced ? 1 : 0)
  const revealStyle = useAnimatedStyle(() => ({ width: revealedShare.get() * width }))

  useEffect(() => {
    revealedShare.set(withTiming(1, { duration: REVEAL_DURATION_MS }))
  }, [revealedShare])

  return (
    <View aria-hidden style={styles.plot}>
      <Backdrop {...props} />
      <Animated.View style={[styles.reveal, revealStyle]}>
        <View style={{ width }}><Marks {...props} /></View>
      </Animated.View>
    </View>
  )
}
