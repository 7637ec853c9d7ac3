import type { ReactNode } from 'react'
import type { MetricComparison } from '@/domain/comparison/metric-comparison'
import type { Report } from '@/domain/comparison/report'
import { AppText } from '@/components/ui/app-text'
import { Badge } from '@/components/ui/badge'
import { Button } from '@/components/ui/button'
import { Card } from '@/components/ui/card'
import { Glow } from '@/components/ui/glow'
import { Icon } from '@/components/ui/icon'
import { Column, Divider, Row } from '@/components/ui/layout'
import { LoadingView } from '@/components/ui/state-view'
import { countRequiredDays, MIN_DAY_COUNT } from '@/domain/comparison/confidence'
import { describeHeadline } from '@/domain/comparison/headline-text'
import { METRIC_NAMES } from '@/domain/comparison/metric-text'
import { formatCount } from '@/domain/plural'
import { useIsAwaitingHealthData } from '@/hooks/use-report'
import { describeDifference } from './describe-difference'
import { getConfidenceBadge, METRIC_STYLES } from './metric-styles'
import { openReport, SO_FAR_PARAMETER } from './report-link'

function summarizeMetric(comparison: MetricComparison): string {
  const { source, label, weekCheck } = comparison
  if (!source)
    return 'No readings'
  if (label === 'needs_data')
    return `${countRequiredDays(comparison)} of the ${2 * MIN_DAY_COUNT} days needed`
  const { size, outcome } = describeDifference(comparison)
  if (size === null)
    return 'About the same'
  if (outcome !== 'unsettled')
    return `${size}, ${outcome}`
  return weekCheck ? `${size}, unconfirmed` : size
}

function MetricSummary({ comparison }: { comparison: MetricComparison }): ReactNode {
  const { icon, tone } = METRIC_STYLES[comparison.metric]
  return (
    <Row accessible gap="sm" justify="space-between" wrap>
      <Row gap="md" style={{ flexShrink: 1 }}>
        <Icon icon={icon} size={18} color={tone} />
        <Column style={{ flexShrink: 1 }}>
          <AppText variant="smallStrong">{METRIC_NAMES[comparison.metric].shortTitle}</AppText>
          <AppText variant="caption" color="secondary">{summarizeMetric(comparison)}</AppText>
        </Column>
      </Row>
      <Badge {...getConfidenceBadge(comparison)} />
    </Row>
  )
}

export function SoFarCard({ report }: { report: Report }): ReactNode {
  const isAwaitingHealthData = useIsAwaitingHealthData(report)
  if (isAwaitingHealthData)
    return <Card><LoadingView message="Reading your health data…" /></Card>

  const { title, detail } = describeHeadline(report)
  const { finished } = report.weekCounts
  return (
    <Card>
      <Glow tone="hot" />
      <Column gap="xs">
        <AppText variant="small" color="secondary">{finished === 0 ? 'So far' : `So far · ${formatCount(finished, 'week')}`}</AppText>
        <AppText role="heading" variant="title">{title}</AppText>
        <AppText variant="small" color="secondary">{detail}</AppText>
      </Column>
      <Divider />
      {report.metrics.map(comparison => <MetricSummary key={comparison.metric} comparison={comparison} />)}
      <Button title="Open full report" onPress={() => openReport(SO_FAR_PARAMETER)} />
    </Card>
  )
}
