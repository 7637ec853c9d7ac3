import type { WeeklyGoal } from '@/domain/protocols/weekly-goal'
import { formatCount } from '@/domain/plural'
import { RAMP_WEEK_COUNT } from '@/domain/protocols/weekly-goal'

/** Returns what a week requires, for example "4 sessions of 20 min a week". */
export function formatGoal(goal: WeeklyGoal): string {
  switch (goal.protocolKey) {
    case 'laukkanen':
      return `${goal.sessionCount} sessions of ${goal.sessionMinutes} min a week`
    case 'ramp':
      return `Week ${goal.rampWeek} of ${RAMP_WEEK_COUNT} · ${goal.sessionCount} sessions of ${goal.sessionMinutes} min`
    case 'totonou':
      return `${formatCount(goal.sessionCount, 'session')} of ${goal.sets} sets a week`
    case 'soberg':
      return `${goal.hotMinutes} min hot + ${goal.coldMinutes} min cold a week`
  }
}
