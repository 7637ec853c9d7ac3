import type { DateKey } from '@/domain/dates'
import type { SessionHistory, WeekRecord, WeekStatus } from '@/domain/protocols/week-records'
import { DAYS_PER_WEEK, getWeekdayIndex } from '@/domain/dates'
import { getSessionDate } from '@/domain/logbook/sessions'
import { getWeekStatus, isWeekFinished, listWeekRecords } from '@/domain/protocols/week-records'

/** A finished week. Its compared days are the last `comparedDayCount` days, 0 to 6. */
export interface ComparedWeek {
  weekStart: DateKey
  status: WeekStatus
  onTarget: boolean
  comparedDayCount: number
}

export interface WeekCounts {
  finished: number
  onTarget: number
  /** Weeks with at least one session that missed the target. */
  offTarget: number
  withoutSessions: number
  /** Target or off weeks whose only sessions were on Sunday, so that no day follows them. */
  sundayOnly: number
}

/** Counts the days from the day after the week's first session through Sunday. */
function countComparedDays({ sessions }: WeekRecord): number {
  // Start order is date order only within one UTC offset, so the first session after each change is a candidate.
  const candidates = sessions.filter((session, index) => session.utcOffsetMinutes !== sessions[index - 1]?.utcOffsetMinutes)
  const firstDate = candidates.map(getSessionDate).sort()[0]
  return firstDate ? DAYS_PER_WEEK - 1 - getWeekdayIndex(firstDate) : 0
}

/** Lists the finished weeks from the first enrollment's, oldest first and without gaps. */
export function listComparedWeeks(history: SessionHistory, today: DateKey): ComparedWeek[] {
  return listWeekRecords(history, today)
    .filter(week => isWeekFinished(week, today))
    .map(week => ({ weekStart: week.weekStart, status: getWeekStatus(week, today), onTarget: week.onTarget, comparedDayCount: countComparedDays(week) }))
}

export function countWeeks(weeks: readonly ComparedWeek[]): WeekCounts {
  const countStatus = (status: WeekStatus): number => weeks.filter(week => week.status === status).length
  return {
    finished: weeks.length,
    onTarget: countStatus('on_target'),
    offTarget: countStatus('off_target'),
    withoutSessions: countStatus('no_sessions'),
    sundayOnly: weeks.filter(week => week.status !== 'no_sessions' && week.comparedDayCount === 0).length,
  }
}
