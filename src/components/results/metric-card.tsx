import type { ReactNode } from 'react'
import type { MetricComparison } from '@/domain/comparison/metric-comparison'
import type { MetricSource } from '@/domain/comparison/series-columns'
import Watch from 'lucide-react-native/icons/watch'
import { AppText } from '@/components/ui/app-text'
import { Card } from '@/components/ui/card'
import { Icon } from '@/components/ui/icon'
import { Divider, Row } from '@/components/ui/layout'
import { formatList, METRIC_NAMES } from '@/domain/comparison/metric-text'
import { ConfidenceButton } from './confidence-button'
import { DayProgress } from './day-progress'
import { DifferenceNote } from './difference-note'
import { GroupMeans } from './group-means'
import { MetricTitle } from './metric-title'
import { PeerRow } from './peer-row'
import { TrendChart } from './trend-chart'

function SourceLine({ source: { names, method } }: { source: MetricSource }): ReactNode {
  return (
    <Row gap="xs">
      <Icon icon={Watch} size={14} color="secondary" />
      <AppText variant="caption" color="secondary">{`From ${formatList(names)}${method ? ` (${method.toUpperCase()})` : ''}`}</AppText>
    </Row>
  )
}

function MetricFigures({ comparison, source }: { comparison: MetricComparison, source: MetricSource }): ReactNode {
  const { metric, trend, peer } = comparison
  return (
    <>
      <GroupMeans comparison={comparison} />
      {trend ? <DifferenceNote comparison={comparison} /> : <AppText variant="smallStrong">Not enough weeks yet.</AppText>}
      {trend ? <TrendChart metric={metric} points={trend} /> : <DayProgress comparison={comparison} />}
      <SourceLine source={source} />
      {peer && peer.status !== 'incomplete_profile' && (
        <>
          <Divider />
          <PeerRow metric={metric} peer={peer} />
        </>
      )}
    </>
  )
}

/** `hasOtherMetrics` tells a wearable that lacks this metric from a report with no health data at all. */
export function MetricCard({ comparison, hasOtherMetrics }: { comparison: MetricComparison, hasOtherMetrics: boolean }): ReactNode {
  const { metric, source } = comparison
  const { noun } = METRIC_NAMES[metric]
  const missingText = hasOtherMetrics
    ? `Your wearable hasn’t written ${noun} to your phone’s health app in this period. Some never do. If yours does, check that Afterheat is allowed to read it.`
    : `No ${noun} readings yet.`
  return (
    <Card>
      <Row gap="sm" justify="space-between" wrap>
        <MetricTitle metric={metric} />
        <ConfidenceButton comparison={comparison} />
      </Row>
      {source ? <MetricFigures comparison={comparison} source={source} /> : <AppText variant="small" color="secondary">{missingText}</AppText>}
    </Card>
  )
}
