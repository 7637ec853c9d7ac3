import type { ReactNode } from 'react'
import type { MetricComparison } from '@/domain/comparison/metric-comparison'
import { AppText } from '@/components/ui/app-text'
import { Column, Row } from '@/components/ui/layout'
import { ProgressBar } from '@/components/ui/progress-bar'
import { MIN_DAY_COUNT } from '@/domain/comparison/confidence'

function SideProgress({ title, dayCount }: { title: string, dayCount: number }): ReactNode {
  const isComplete = dayCount >= MIN_DAY_COUNT
  return (
    <Column accessible gap="xs">
      <Row gap="sm" justify="space-between">
        <AppText variant="caption" color="secondary">{title}</AppText>
        <AppText variant="captionStrong" color={isComplete ? 'success' : 'text'}>{isComplete ? 'Enough' : `${dayCount} of ${MIN_DAY_COUNT}`}</AppText>
      </Row>
      <ProgressBar fraction={dayCount / MIN_DAY_COUNT} color={isComplete ? 'success' : 'warning'} />
    </Column>
  )
}

/** Progress toward the days that each side needs before it is compared. */
export function DayProgress({ comparison: { targetN, offN } }: { comparison: Pick<MetricComparison, 'targetN' | 'offN'> }): ReactNode {
  return (
    <Column gap="md">
      <SideProgress title="Target-week days" dayCount={targetN} />
      <SideProgress title="Off-week days" dayCount={offN} />
    </Column>
  )
}
