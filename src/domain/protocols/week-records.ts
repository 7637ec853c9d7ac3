import type { Enrollment, Session } from '@contracts/records'
import type { WeeklyGoal } from './weekly-goal'
import type { DateKey } from '@/domain/dates'
import { DAYS_PER_WEEK, getWeekEnd, getWeekNumber, getWeekStart, listDates, toWeekStart } from '@/domain/dates'
import { selectSessionsBetween } from '@/domain/logbook/sessions'
import { calculateSum } from '@/domain/math'
import { findWeeklyGoal, getCurrentGoal, sortEnrollments } from './weekly-goal'

export interface WeekRecord {
  weekStart: DateKey
  goal: WeeklyGoal
  /** Oldest first. */
  sessions: Session[]
  /** The sessions that are long enough, or have enough sets, to count toward the goal. */
  qualifyingCount: number
  hotMinutes: number
  coldMinutes: number
  /** Whether the latest session ended on cold. */
  endsOnCold: boolean
  onTarget: boolean
}

export type WeekStatus = 'on_target' | 'off_target' | 'off_target_so_far' | 'no_sessions'

/** `sessions` is sorted by `compareSessions`. A `Logbook` satisfies this type. */
export interface SessionHistory {
  enrollments: readonly Enrollment[]
  sessions: readonly Session[]
}

export function isQualifyingSession(session: Pick<Session, 'hotMinutes' | 'sets'>, goal: WeeklyGoal): boolean {
  switch (goal.protocolKey) {
    case 'soberg':
      return true
    case 'totonou':
      return session.sets >= goal.sets
    case 'laukkanen':
    case 'ramp':
      return session.hotMinutes >= goal.sessionMinutes
  }
}

function createWeekRecord(weekStart: DateKey, goal: WeeklyGoal, sessions: Session[]): WeekRecord {
  const qualifyingCount = sessions.filter(session => isQualifyingSession(session, goal)).length
  const hotMinutes = calculateSum(sessions.map(session => session.hotMinutes))
  const coldMinutes = calculateSum(sessions.map(session => session.coldMinutes))
  const endsOnCold = sessions.at(-1)?.endsOnCold ?? false
  const onTarget = goal.protocolKey === 'soberg'
    ? hotMinutes >= goal.hotMinutes && coldMinutes >= goal.coldMinutes && endsOnCold
    : qualifyingCount >= goal.sessionCount
  return { weekStart, goal, sessions, qualifyingCount, hotMinutes, coldMinutes, endsOnCold, onTarget }
}

/** Groups sessions by the Monday of their week, keeping their order. */
export function groupSessionsByWeek(sessions: readonly Session[]): Map<DateKey, Session[]> {
  const sessionsByWeek = new Map<number, Session[]>()
  for (const session of sessions) {
    const weekNumber = getWeekNumber(Date.parse(session.startedAt), session.utcOffsetMinutes)
    const weekSessions = sessionsByWeek.get(weekNumber)
    if (weekSessions)
      weekSessions.push(session)
    else
      sessionsByWeek.set(weekNumber, [session])
  }
  return new Map(Array.from(sessionsByWeek, ([weekNumber, weekSessions]) => [toWeekStart(weekNumber), weekSessions]))
}

/** Lists every week from the first enrollment's through the week of `today`, oldest first. */
export function listWeekRecords({ enrollments, sessions }: SessionHistory, today: DateKey): WeekRecord[] {
  const sortedEnrollments = sortEnrollments(enrollments)
  const first = sortedEnrollments[0]
  if (!first)
    return []
  const sessionsByWeek = groupSessionsByWeek(sessions)
  return listDates(getWeekStart(first.startDate), today, DAYS_PER_WEEK).flatMap((weekStart) => {
    const goal = findWeeklyGoal(sortedEnrollments, weekStart)
    return goal ? [createWeekRecord(weekStart, goal, sessionsByWeek.get(weekStart) ?? [])] : []
  })
}

/** Returns the week of `today`, at a cost that does not grow with the number of sessions. */
export function getCurrentWeekRecord({ enrollments, sessions }: SessionHistory, today: DateKey): WeekRecord {
  const weekStart = getWeekStart(today)
  return createWeekRecord(weekStart, getCurrentGoal(enrollments, today), selectSessionsBetween(sessions, weekStart, getWeekEnd(weekStart)))
}

export function isWeekFinished(week: Pick<WeekRecord, 'weekStart'>, today: DateKey): boolean {
  return getWeekEnd(week.weekStart) < today
}

export function getWeekStatus(week: WeekRecord, today: DateKey): WeekStatus {
  if (week.onTarget)
    return 'on_target'
  if (!isWeekFinished(week, today))
    return 'off_target_so_far'
  return week.sessions.length === 0 ? 'no_sessions' : 'off_target'
}
