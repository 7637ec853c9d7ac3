import type { Session } from '@contracts/records'
import type { SessionDraft } from './sessions'
import type { SessionHistory } from '@/domain/protocols/week-records'
import type { WeeklyGoal } from '@/domain/protocols/weekly-goal'
import { getUtcOffsetMinutes, MS_PER_MINUTE, toDateKey, toInstant } from '@/domain/dates'
import { isQualifyingSession } from '@/domain/protocols/week-records'
import { getCurrentGoal } from '@/domain/protocols/weekly-goal'
import { DEFAULT_TEMP_F } from '@/domain/temperature'
import { createDefaultPlan } from '@/domain/timer/timer-plan'

type SessionTotals = Pick<SessionDraft, 'sets' | 'hotMinutes' | 'coldMinutes' | 'restMinutes' | 'endsOnCold' | 'tempF'>

function findLastManualSession(sessions: readonly Session[]): Session | undefined {
  let last: Session | undefined
  for (const session of sessions) {
    if (session.source === 'manual' && (!last || session.updatedAt > last.updatedAt))
      last = session
  }
  return last
}

function getDefaultTotals(goal: WeeklyGoal, tempF: number): SessionTotals {
  const { sets, hotMinutes, coldMinutes, restMinutes } = createDefaultPlan(goal, tempF)
  return { sets, hotMinutes: hotMinutes * sets, coldMinutes: coldMinutes * sets, restMinutes: restMinutes * sets, endsOnCold: coldMinutes > 0 && restMinutes === 0, tempF }
}

/**
 * Returns the starting values of "Add past session": a session that has just ended, like the last one
 * entered by hand. The protocol's default applies when that one would not count toward the current goal.
 */
export function createPastSessionDraft({ enrollments, sessions }: SessionHistory, nowMs: number): SessionDraft {
  const goal = getCurrentGoal(enrollments, toDateKey(nowMs))
  const last = findLastManualSession(sessions)
  const { sets, hotMinutes, coldMinutes, restMinutes, endsOnCold, tempF } = last && isQualifyingSession(last, goal)
    ? last
    : getDefaultTotals(goal, sessions.at(-1)?.tempF ?? DEFAULT_TEMP_F)
  const startMs = nowMs - nowMs % MS_PER_MINUTE - (hotMinutes + coldMinutes + restMinutes) * MS_PER_MINUTE
  return { sets, hotMinutes, coldMinutes, restMinutes, endsOnCold, tempF, startedAt: toInstant(startMs), utcOffsetMinutes: getUtcOffsetMinutes(startMs), source: 'manual', note: null }
}
