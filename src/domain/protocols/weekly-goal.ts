import type { Enrollment, ProtocolKey } from '@contracts/records'
import type { DateKey } from '@/domain/dates'
import { countDaysBetween, DAYS_PER_WEEK, getWeekEnd, getWeekStart } from '@/domain/dates'

/** What one week must contain. `hotMinutes` is the weekly minute target. */
export type WeeklyGoal
  = | { protocolKey: 'laukkanen', sessionCount: number, sessionMinutes: number, hotMinutes: number }
    | { protocolKey: 'ramp', rampWeek: number, sessionCount: number, sessionMinutes: number, hotMinutes: number }
    | { protocolKey: 'totonou', sessionCount: number, sets: number, hotMinutes: number }
    | { protocolKey: 'soberg', hotMinutes: number, coldMinutes: number }

export const DEFAULT_TOTONOU_TARGET = 2
export const TOTONOU_SET = { hotMinutes: 10, coldMinutes: 1, restMinutes: 8 } as const
const TOTONOU_SET_COUNT = 3

const LAUKKANEN_GOAL: WeeklyGoal = { protocolKey: 'laukkanen', sessionCount: 4, sessionMinutes: 20, hotMinutes: 80 }
const SOBERG_GOAL: WeeklyGoal = { protocolKey: 'soberg', hotMinutes: 57, coldMinutes: 11 }
const RAMP_GOALS: WeeklyGoal[] = [
  { protocolKey: 'ramp', rampWeek: 1, sessionCount: 2, sessionMinutes: 10, hotMinutes: 20 },
  { protocolKey: 'ramp', rampWeek: 2, sessionCount: 3, sessionMinutes: 15, hotMinutes: 45 },
  { protocolKey: 'ramp', rampWeek: 3, sessionCount: 4, sessionMinutes: 20, hotMinutes: 80 },
]
export const RAMP_WEEK_COUNT = RAMP_GOALS.length

export const PROTOCOL_NAMES: Record<ProtocolKey, string> = {
  laukkanen: 'Laukkanen',
  soberg: 'Søberg contrast',
  totonou: 'Japanese totonou',
  ramp: 'Beginner ramp',
}

function getSortKey(enrollment: Enrollment): string {
  return `${enrollment.startDate} ${enrollment.updatedAt} ${enrollment.id}`
}

/** Returns a copy ordered by start date, then by `updatedAt`. */
export function sortEnrollments(enrollments: readonly Enrollment[]): Enrollment[] {
  return [...enrollments].sort((left, right) => getSortKey(left) < getSortKey(right) ? -1 : 1)
}

/** Returns what `enrollment` requires in the week of `weekStart`. */
export function getEnrollmentGoal(
  enrollment: Pick<Enrollment, 'protocolKey' | 'startDate' | 'weeklySessionTarget'>,
  weekStart: DateKey,
): WeeklyGoal {
  switch (enrollment.protocolKey) {
    case 'laukkanen':
      return LAUKKANEN_GOAL
    case 'soberg':
      return SOBERG_GOAL
    case 'totonou': {
      const sessionCount = enrollment.weeklySessionTarget ?? DEFAULT_TOTONOU_TARGET
      return { protocolKey: 'totonou', sessionCount, sets: TOTONOU_SET_COUNT, hotMinutes: sessionCount * TOTONOU_SET_COUNT * TOTONOU_SET.hotMinutes }
    }
    case 'ramp': {
      const weekIndex = countDaysBetween(getWeekStart(enrollment.startDate), weekStart) / DAYS_PER_WEEK
      return RAMP_GOALS[weekIndex] ?? LAUKKANEN_GOAL
    }
  }
}

/** Returns the goal of the latest enrollment that started by the week's Sunday, or null before the first one. */
export function findWeeklyGoal(sortedEnrollments: readonly Enrollment[], weekStart: DateKey): WeeklyGoal | null {
  const weekEnd = getWeekEnd(weekStart)
  const enrollment = sortedEnrollments.filter(({ startDate }) => startDate <= weekEnd).at(-1)
  return enrollment ? getEnrollmentGoal(enrollment, weekStart) : null
}

/**
 * Returns the goal in force on `today`. When travel west puts `today` in the week before the first
 * enrollment, that enrollment's first goal applies.
 */
export function getCurrentGoal(enrollments: readonly Enrollment[], today: DateKey): WeeklyGoal {
  const sorted = sortEnrollments(enrollments)
  const first = sorted[0]
  if (!first)
    throw new Error('getCurrentGoal requires at least one enrollment')
  return findWeeklyGoal(sorted, getWeekStart(today)) ?? getEnrollmentGoal(first, getWeekStart(first.startDate))
}
