import type { WeekRecord, WeekStatus } from './week-records'
import { formatCount } from '@/domain/plural'

export const WEEK_STATUS_LABELS: Record<WeekStatus, string> = {
  on_target: 'On target',
  off_target: 'Off target',
  off_target_so_far: 'Off target so far',
  no_sessions: 'No sessions',
}

/** Returns, for example, "2 of 4 sessions, 40 of 80 minutes". */
export function formatWeekProgress({ goal, qualifyingCount, hotMinutes, coldMinutes }: WeekRecord): string {
  if (goal.protocolKey === 'soberg')
    return `${hotMinutes} of ${goal.hotMinutes} hot, ${coldMinutes} of ${goal.coldMinutes} cold minutes`
  return `${qualifyingCount} of ${formatCount(goal.sessionCount, 'session')}, ${hotMinutes} of ${goal.hotMinutes} minutes`
}

/** Returns the short form of `formatWeekProgress` for list rows, for example "2 of 4 sessions · 40 min". */
export function formatWeekSummary({ goal, qualifyingCount, hotMinutes, coldMinutes }: WeekRecord): string {
  if (goal.protocolKey === 'soberg')
    return `${hotMinutes} of ${goal.hotMinutes} min hot · ${coldMinutes} of ${goal.coldMinutes} cold`
  return `${qualifyingCount} of ${formatCount(goal.sessionCount, 'session')} · ${hotMinutes} min`
}
