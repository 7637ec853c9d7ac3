import type { ReactNode } from 'react'
import type { IconComponent } from '@/components/ui/icon'
import type { DateKey } from '@/domain/dates'
import type { WeekRecord } from '@/domain/protocols/week-records'
import type { WeeklyGoal } from '@/domain/protocols/weekly-goal'
import type { Tone } from '@/theme'
import Info from 'lucide-react-native/icons/info'
import Snowflake from 'lucide-react-native/icons/snowflake'
import { useWindowDimensions } from 'react-native'
import { WeekStatusBadge } from '@/components/protocols/week-status-badge'
import { AppText } from '@/components/ui/app-text'
import { Card } from '@/components/ui/card'
import { Icon } from '@/components/ui/icon'
import { Column, Row } from '@/components/ui/layout'
import { ProgressRing } from '@/components/ui/progress-ring'
import { describeRemainder, describeUncountedSessions } from '@/domain/protocols/week-hints'
import { getWeekStatus } from '@/domain/protocols/week-records'
import { formatWeekProgress } from '@/domain/protocols/week-text'
import { PROTOCOL_NAMES, RAMP_WEEK_COUNT } from '@/domain/protocols/weekly-goal'
import { RingLabel } from './ring-label'
import { WeekdayDots } from './weekday-dots'

/** From this window width the progress text fits one line at body size. */
const WIDE_WINDOW_WIDTH = 390

function formatWeekTitle(goal: WeeklyGoal): string {
  const name = PROTOCOL_NAMES[goal.protocolKey]
  return goal.protocolKey === 'ramp' ? `Week ${goal.rampWeek} of ${RAMP_WEEK_COUNT} · ${name}` : `This week · ${name}`
}

function WeekRing({ week: { goal, qualifyingCount, hotMinutes, coldMinutes } }: { week: WeekRecord }): ReactNode {
  if (goal.protocolKey === 'soberg') {
    return (
      <ProgressRing tone="hot" fraction={hotMinutes / goal.hotMinutes}>
        <ProgressRing tone="cold" size={42} fraction={coldMinutes / goal.coldMinutes} />
      </ProgressRing>
    )
  }
  return (
    <ProgressRing tone="hot" fraction={qualifyingCount / goal.sessionCount}>
      <RingLabel variant="smallStrong">{`${qualifyingCount}/${goal.sessionCount}`}</RingLabel>
    </ProgressRing>
  )
}

function Note({ icon, tone, text }: { icon: IconComponent, tone: Tone, text: string }): ReactNode {
  return (
    <Row gap="sm">
      <Icon icon={icon} size={16} color={tone} />
      <AppText variant="caption" color={tone}>{text}</AppText>
    </Row>
  )
}

export function WeekCard({ week, today }: { week: WeekRecord, today: DateKey }): ReactNode {
  const { width } = useWindowDimensions()
  const uncountedText = describeUncountedSessions(week)
  return (
    <Card>
      <Row gap="md">
        <Column aria-hidden><WeekRing week={week} /></Column>
        <Column fill>
          <AppText role="heading" variant="small" color="secondary">{formatWeekTitle(week.goal)}</AppText>
          <AppText variant={width < WIDE_WINDOW_WIDTH ? 'smallStrong' : 'bodyStrong'}>{formatWeekProgress(week)}</AppText>
        </Column>
      </Row>
      <WeekdayDots week={week} today={today} />
      {uncountedText !== null && <Note icon={Info} tone="secondary" text={uncountedText} />}
      {week.goal.protocolKey === 'soberg' && week.sessions.length > 0 && (
        <Note icon={Snowflake} tone={week.endsOnCold ? 'cold' : 'secondary'} text={`Your latest session ${week.endsOnCold ? 'ended' : 'did not end'} on cold.`} />
      )}
      <Row gap="sm" justify="space-between" wrap>
        <AppText variant="caption" color="secondary">{describeRemainder(week)}</AppText>
        <WeekStatusBadge status={getWeekStatus(week, today)} />
      </Row>
    </Card>
  )
}
