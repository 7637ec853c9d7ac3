import type { ReactNode } from 'react'
import { router } from 'expo-router'
import CalendarClock from 'lucide-react-native/icons/calendar-clock'
import { PROTOCOL_CARDS } from '@/components/protocols/protocol-cards'
import { ListRow, ListSection } from '@/components/ui/list'
import { getCurrentGoal, PROTOCOL_NAMES } from '@/domain/protocols/weekly-goal'
import { useFirstStartDate } from '@/hooks/use-first-start-date'
import { useLogbook } from '@/hooks/use-logbook'
import { useToday } from '@/hooks/use-today'
import { formatFullDate } from '@/lib/format'
import { formatGoal } from './goal-text'
import { WeeklyTargetRow } from './weekly-target-row'

export function ProtocolSection(): ReactNode {
  const enrollments = useLogbook(state => state.logbook.enrollments)
  const goal = getCurrentGoal(enrollments, useToday())
  const startDate = useFirstStartDate()
  const { icon, tone } = PROTOCOL_CARDS[goal.protocolKey]
  return (
    <ListSection title="Protocol">
      <ListRow icon={icon} tone={tone} title={PROTOCOL_NAMES[goal.protocolKey]} subtitle={formatGoal(goal)} onPress={() => router.push('/settings/protocol')} />
      {goal.protocolKey === 'totonou' && <WeeklyTargetRow currentTarget={goal.sessionCount} />}
      <ListRow icon={CalendarClock} title="Start date" value={formatFullDate(startDate)} onPress={() => router.push('/settings/start-date')} />
    </ListSection>
  )
}
