import type { ReactNode } from 'react'
import type { MetricComparison } from '@/domain/comparison/metric-comparison'
import type { Metric } from '@/domain/health/series'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { AppText } from '@/components/ui/app-text'
import { Column, Row } from '@/components/ui/layout'
import { formatCount } from '@/domain/plural'
import { useTheme } from '@/hooks/use-theme'
import { radius } from '@/theme'
import { formatMetricValue } from './format-metric'

export type GroupMeansData = Pick<MetricComparison, 'metric' | 'targetMean' | 'offMean' | 'targetN' | 'offN'>

interface GroupMeanProps {
  metric: Metric
  isTarget: boolean
  mean: number | null
  dayCount: number
}

/** At the default text size. With larger text the two figures stack. */
const MIN_FIGURE_WIDTH = 110

const styles = StyleSheet.create({
  marker: { width: 10, height: 10, borderRadius: radius.pill, borderWidth: 1.5 },
})

/** Sets the numbers of `text`, such as "7 h 12 min", large and its units small. */
function LargeValue({ text }: { text: string }): ReactNode {
  const [firstNumber, firstUnit, secondNumber, secondUnit] = text.split(' ')
  return (
    <AppText variant="title" isTabular>
      {firstNumber}
      <AppText variant="small" color="secondary">{secondNumber ? ` ${firstUnit} ` : ` ${firstUnit}`}</AppText>
      {secondNumber}
      {secondUnit !== undefined && <AppText variant="small" color="secondary">{` ${secondUnit}`}</AppText>}
    </AppText>
  )
}

function GroupMean({ metric, isTarget, mean, dayCount }: GroupMeanProps): ReactNode {
  const { colors } = useTheme()
  const { fontScale } = useWindowDimensions()
  const title = isTarget ? 'Target weeks' : 'Off weeks'
  const value = mean === null ? null : formatMetricValue(metric, mean)
  const days = dayCount === 0 ? 'No days yet' : `Average of ${formatCount(dayCount, 'day')}`
  return (
    <Column accessible role="group" aria-label={[title, value, days].filter(Boolean).join(', ')} style={{ flexGrow: 1, flexBasis: MIN_FIGURE_WIDTH * fontScale }}>
      <Row gap="xs">
        <View style={[styles.marker, isTarget ? { backgroundColor: colors.hot, borderColor: colors.hot } : { borderColor: colors.secondary }]} />
        <AppText variant="small" color="secondary">{title}</AppText>
      </Row>
      {value === null ? <AppText variant="title" color="secondary">–</AppText> : <LargeValue text={value} />}
      <AppText variant="caption" color="secondary">{days}</AppText>
    </Column>
  )
}

/** The two means side by side. Their markers are the chart's legend. */
export function GroupMeans({ comparison: { metric, targetMean, offMean, targetN, offN } }: { comparison: GroupMeansData }): ReactNode {
  return (
    <Row gap="md" align="flex-start" wrap>
      <GroupMean metric={metric} isTarget mean={targetMean} dayCount={targetN} />
      <GroupMean metric={metric} isTarget={false} mean={offMean} dayCount={offN} />
    </Row>
  )
}
