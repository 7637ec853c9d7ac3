import type { ReactNode } from 'react'
import type { WeekRecord } from '@/domain/protocols/week-records'
import { WeekStatusBadge } from '@/components/protocols/week-status-badge'
import { AppText } from '@/components/ui/app-text'
import { Column, Row } from '@/components/ui/layout'
import { getWeekStatus } from '@/domain/protocols/week-records'
import { formatWeekProgress } from '@/domain/protocols/week-text'
import { PROTOCOL_NAMES } from '@/domain/protocols/weekly-goal'
import { useToday } from '@/hooks/use-today'

/** How the current week reads under one goal. */
export function WeekPreview({ label, week }: { label: string, week: WeekRecord }): ReactNode {
  const today = useToday()
  return (
    <Column gap="xs">
      <Row gap="sm" justify="space-between" wrap>
        <AppText variant="small" color="secondary">{`${label} · ${PROTOCOL_NAMES[week.goal.protocolKey]}`}</AppText>
        <WeekStatusBadge status={getWeekStatus(week, today)} />
      </Row>
      <AppText variant="bodyStrong">{formatWeekProgress(week)}</AppText>
    </Column>
  )
}
