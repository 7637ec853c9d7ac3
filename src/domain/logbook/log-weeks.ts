import type { Session } from '@contracts/records'
import type { DateKey } from '@/domain/dates'
import type { SessionHistory, WeekRecord } from '@/domain/protocols/week-records'
import { groupSessionsByWeek, listWeekRecords } from '@/domain/protocols/week-records'

export interface LogWeek {
  weekStart: DateKey
  /** Oldest first. */
  sessions: Session[]
  /** Null for a week that no enrollment judges. */
  record: WeekRecord | null
}

/** Lists the judged weeks and every other week that has a session, newest first. */
export function listLogWeeks(history: SessionHistory, today: DateKey): LogWeek[] {
  if (history.sessions.length === 0)
    return []
  const records = listWeekRecords(history, today)
  const judgedIds = new Set(records.flatMap(record => record.sessions.map(session => session.id)))
  const unjudgedWeeks = groupSessionsByWeek(history.sessions.filter(session => !judgedIds.has(session.id)))
  return [
    ...records.map(record => ({ weekStart: record.weekStart, sessions: record.sessions, record })),
    ...Array.from(unjudgedWeeks, ([weekStart, sessions]) => ({ weekStart, sessions, record: null })),
  ].sort((left, right) => left.weekStart < right.weekStart ? 1 : -1)
}
