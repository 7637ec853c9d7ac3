import type { ReactNode } from 'react'
import type { Report } from '@/domain/comparison/report'
import { DayProgress } from '@/components/results/day-progress'
import { AppText } from '@/components/ui/app-text'
import { Card } from '@/components/ui/card'
import { Column } from '@/components/ui/layout'
import { LoadingView } from '@/components/ui/state-view'
import { describeDataProgress } from '@/domain/billing/data-progress'
import { useIsAwaitingHealthData } from '@/hooks/use-report'

export function DataProgressCard({ report }: { report: Report }): ReactNode {
  const isAwaitingHealthData = useIsAwaitingHealthData(report)
  if (isAwaitingHealthData)
    return <Card><LoadingView message="Reading your health data…" /></Card>

  const { title, detail, missingMetricsNote, dayCounts } = describeDataProgress(report)
  return (
    <Card>
      <Column gap="xs">
        <AppText variant="small" color="secondary">Your data so far</AppText>
        <AppText role="heading" variant="heading">{title}</AppText>
        <AppText variant="small" color="secondary">{detail}</AppText>
      </Column>
      {dayCounts && <DayProgress comparison={dayCounts} />}
      {missingMetricsNote !== null && <AppText variant="small" color="secondary">{missingMetricsNote}</AppText>}
    </Card>
  )
}
