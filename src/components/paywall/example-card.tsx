import type { ReactNode } from 'react'
import type { MetricPreviewData } from '@/components/results/metric-preview'
import type { TrendPoint } from '@/domain/comparison/metric-comparison'
import { MetricPreview } from '@/components/results/metric-preview'
import { AppText } from '@/components/ui/app-text'
import { Badge } from '@/components/ui/badge'
import { Card } from '@/components/ui/card'
import { addDays, DAYS_PER_WEEK } from '@/domain/dates'

const FIRST_WEEK_START = '2026-03-02'
const DAY_COUNT = 6

const WEEKS = [
  { onTarget: false, mean: 52 },
  { onTarget: true, mean: 56 },
  { onTarget: true, mean: 57 },
  { onTarget: false, mean: 53 },
  { onTarget: true, mean: 55 },
  { onTarget: true, mean: 58 },
  { onTarget: false, mean: 54 },
  { onTarget: true, mean: 59 },
]

const EXAMPLE: MetricPreviewData = {
  metric: 'hrv',
  targetMean: 57,
  offMean: 53,
  targetN: 30,
  offN: 18,
  effect: 4,
  weekCheck: 'holds',
  trend: WEEKS.map((week, index): TrendPoint => ({
    ...week,
    weekStart: addDays(FIRST_WEEK_START, index * DAYS_PER_WEEK),
    status: week.onTarget ? 'on_target' : 'off_target',
    comparedDayCount: DAY_COUNT,
  })),
}

export function ExampleCard(): ReactNode {
  return (
    <Card>
      <MetricPreview comparison={EXAMPLE} badge={<Badge label="Example, not your data" />} />
      <AppText variant="caption" color="secondary">These numbers are made up. Yours may show a difference or none, and the report tells you either way.</AppText>
    </Card>
  )
}
