import type { ReactNode } from 'react'
import type { Metric } from '@/domain/health/series'
import { AppText } from '@/components/ui/app-text'
import { Icon } from '@/components/ui/icon'
import { Row } from '@/components/ui/layout'
import { METRIC_NAMES } from '@/domain/comparison/metric-text'
import { METRIC_STYLES } from './metric-styles'

export function MetricTitle({ metric }: { metric: Metric }): ReactNode {
  const { icon, tone } = METRIC_STYLES[metric]
  return (
    <Row gap="sm" style={{ flexShrink: 1 }}>
      <Icon icon={icon} size={18} color={tone} />
      <AppText role="heading" variant="bodyStrong">{METRIC_NAMES[metric].title}</AppText>
    </Row>
  )
}
