import type { TemperatureUnit } from '@contracts/records'
import type { ReactNode } from 'react'
import type { DateKey } from '@/domain/dates'
import type { LogWeek } from '@/domain/logbook/log-weeks'
import { WeekStatusBadge } from '@/components/protocols/week-status-badge'
import { AppText } from '@/components/ui/app-text'
import { Badge } from '@/components/ui/badge'
import { Card } from '@/components/ui/card'
import { Column, Row } from '@/components/ui/layout'
import { getWeekStart } from '@/domain/dates'
import { formatCount } from '@/domain/plural'
import { getWeekStatus } from '@/domain/protocols/week-records'
import { formatWeekSummary } from '@/domain/protocols/week-text'
import { formatWeekRange } from '@/lib/format'
import { spacing } from '@/theme'
import { SessionRow } from './session-row'

export function WeekSection({ week, today, unit }: { week: LogWeek, today: DateKey, unit: TemperatureUnit }): ReactNode {
  const { weekStart, sessions, record } = week
  return (
    <Column gap="md" style={{ paddingTop: spacing.xs }}>
      <Row gap="sm" justify="space-between" wrap>
        <Column style={{ flexShrink: 1 }}>
          <AppText role="heading" variant="bodyStrong">{weekStart === getWeekStart(today) ? 'This week' : formatWeekRange(weekStart, today)}</AppText>
          <AppText variant="caption" color="secondary">{record ? formatWeekSummary(record) : formatCount(sessions.length, 'session')}</AppText>
        </Column>
        {record ? <WeekStatusBadge status={getWeekStatus(record, today)} /> : <Badge label="Not counted" />}
      </Row>
      {sessions.length > 0 && (
        <Card isList>
          {[...sessions].reverse().map(session => <SessionRow key={session.id} session={session} unit={unit} />)}
        </Card>
      )}
    </Column>
  )
}
