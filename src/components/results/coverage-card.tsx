import type { ReactNode } from 'react'
import type { WeekCounts } from '@/domain/comparison/compared-weeks'
import type { Report } from '@/domain/comparison/report'
import { AppText } from '@/components/ui/app-text'
import { Card } from '@/components/ui/card'
import { Column, Row } from '@/components/ui/layout'
import { formatCount } from '@/domain/plural'
import { WEEK_STATUS_LABELS } from '@/domain/protocols/week-text'
import { formatFullDate } from '@/lib/format'

function describeCountedDays({ withoutSessions, sundayOnly }: WeekCounts): string {
  const describeSkipped = (count: number, reason: string): string[] => count === 0 ? [] : [`${formatCount(count, 'week')} with ${reason} ${count === 1 ? 'adds' : 'add'} no days.`]
  return [
    'Each week counts from the day after its first session through Sunday.',
    ...describeSkipped(withoutSessions, 'no session'),
    ...describeSkipped(sundayOnly, 'sessions only on Sunday'),
  ].join(' ')
}

function WeekCount({ title, count }: { title: string, count: number }): ReactNode {
  return (
    <Column accessible fill>
      <AppText variant="heading" isTabular>{count}</AppText>
      <AppText variant="caption" color="secondary">{title}</AppText>
    </Column>
  )
}

/** Which weeks the report covers, and which of them add no days. */
export function CoverageCard({ report: { span, weekCounts } }: { report: Report }): ReactNode {
  if (!span)
    return null
  return (
    <Card>
      <Column>
        <AppText role="heading" variant="bodyStrong">Weeks in this report</AppText>
        <AppText variant="small" color="secondary">{`${formatFullDate(span.from)} to ${formatFullDate(span.to)}`}</AppText>
      </Column>
      <Row gap="sm" align="flex-start">
        <WeekCount title={WEEK_STATUS_LABELS.on_target} count={weekCounts.onTarget} />
        <WeekCount title={WEEK_STATUS_LABELS.off_target} count={weekCounts.offTarget} />
        <WeekCount title={WEEK_STATUS_LABELS.no_sessions} count={weekCounts.withoutSessions} />
      </Row>
      <AppText variant="small" color="secondary">{describeCountedDays(weekCounts)}</AppText>
    </Card>
  )
}
