import type { ReactNode } from 'react'
import type { DifferenceData } from './describe-difference'
import type { GroupMeansData } from './group-means'
import type { TrendPoint } from '@/domain/comparison/metric-comparison'
import { Column, Row } from '@/components/ui/layout'
import { DifferenceNote } from './difference-note'
import { GroupMeans } from './group-means'
import { MetricTitle } from './metric-title'
import { TrendChart } from './trend-chart'

export type MetricPreviewData = GroupMeansData & DifferenceData & { trend: TrendPoint[] | null }

/** The figures and chart of one metric, with nothing to tap. `badge` goes beside the title. */
export function MetricPreview({ comparison, badge }: { comparison: MetricPreviewData, badge?: ReactNode }): ReactNode {
  return (
    <Column gap="md">
      <Row gap="sm" justify="space-between" wrap>
        <MetricTitle metric={comparison.metric} />
        {badge}
      </Row>
      <GroupMeans comparison={comparison} />
      <DifferenceNote comparison={comparison} />
      {comparison.trend && <TrendChart metric={comparison.metric} points={comparison.trend} isInteractive={false} />}
    </Column>
  )
}
