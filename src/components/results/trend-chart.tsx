import type { ReactNode } from 'react'
import type { GestureResponderEvent } from 'react-native'
import type { TrendPoint } from '@/domain/comparison/metric-comparison'
import type { Metric } from '@/domain/health/series'
import { selectionAsync } from 'expo-haptics'
import { useState } from 'react'
import { View } from 'react-native'
import { AppText } from '@/components/ui/app-text'
import { Column, Row } from '@/components/ui/layout'
import { formatCount } from '@/domain/plural'
import { formatMonthDay } from '@/lib/format'
import { describePointValue, describePointWeek, summarizeTrend } from './describe-trend'
import { createTrendLayout, findColumnIndex, PLOT_HEIGHT } from './trend-layout'
import { TrendPlot } from './trend-plot'

interface TrendChartProps {
  metric: Metric
  points: readonly TrendPoint[]
  /** False removes the touch readout. */
  isInteractive?: boolean
}

function Readout({ metric, points, selectedPoint }: TrendChartProps & { selectedPoint: TrendPoint | undefined }): ReactNode {
  return (
    <Row gap="sm" justify="space-between">
      <AppText variant="caption" color={selectedPoint ? 'text' : 'secondary'}>
        {selectedPoint ? describePointWeek(selectedPoint) : `Last ${formatCount(points.length, 'week')}`}
      </AppText>
      {selectedPoint
        ? <AppText variant="captionStrong" align="right">{describePointValue(metric, selectedPoint)}</AppText>
        : <AppText variant="caption" color="secondary" align="right">Touch a week</AppText>}
    </Row>
  )
}

/** Weekly means, with target weeks as filled dots on a band and off weeks as open dots. */
export function TrendChart({ metric, points, isInteractive = true }: TrendChartProps): ReactNode {
  const [width, setWidth] = useState(0)
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null)
  if (points.every(({ mean }) => mean === null))
    return <AppText variant="small" color="secondary">{`Nothing to chart: the last ${formatCount(points.length, 'week')} have no readings after a session.`}</AppText>

  const layout = createTrendLayout(metric, points, width)

  function selectTouchedWeek({ nativeEvent }: GestureResponderEvent): void {
    const index = findColumnIndex(layout, nativeEvent.locationX)
    if (index !== selectedIndex) {
      void selectionAsync()
      setSelectedIndex(index)
    }
  }

  return (
    <Column accessible role="img" aria-label={summarizeTrend(metric, points)} gap="sm">
      {isInteractive && <Readout metric={metric} points={points} selectedPoint={selectedIndex === null ? undefined : points[selectedIndex]} />}
      <View
        testID={`${metric}-trend-plot`}
        style={{ height: PLOT_HEIGHT }}
        onLayout={event => setWidth(event.nativeEvent.layout.width)}
        onStartShouldSetResponder={() => isInteractive}
        onResponderGrant={selectTouchedWeek}
        onResponderMove={selectTouchedWeek}
      >
        {width > 0 && <TrendPlot metric={metric} layout={layout} selectedIndex={selectedIndex} />}
      </View>
      <Row justify="space-between" style={{ paddingLeft: layout.axisWidth }}>
        <AppText variant="caption" color="secondary">{formatMonthDay(points[0]!.weekStart)}</AppText>
        <AppText variant="caption" color="secondary">{formatMonthDay(points.at(-1)!.weekStart)}</AppText>
      </Row>
    </Column>
  )
}
