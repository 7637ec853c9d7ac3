import type { WeekRecord } from './week-records'
import { formatCount } from '@/domain/plural'

function describeSobergRemainder(hotMinutes: number, coldMinutes: number): string {
  const amounts = [...(hotMinutes > 0 ? [`${hotMinutes} min hot`] : []), ...(coldMinutes > 0 ? [`${coldMinutes} min cold`] : [])]
  return amounts.length > 0 ? `${amounts.join(' and ')} to go` : 'End your last session on cold'
}

/** Returns what `week` still needs to be on target. */
export function describeRemainder({ goal, qualifyingCount, hotMinutes, coldMinutes, onTarget }: WeekRecord): string {
  if (onTarget)
    return goal.protocolKey === 'soberg' ? 'End any further session on cold' : 'Anything more is optional'
  if (goal.protocolKey === 'soberg')
    return describeSobergRemainder(goal.hotMinutes - hotMinutes, goal.coldMinutes - coldMinutes)
  const sessionSize = goal.protocolKey === 'totonou' ? `${goal.sets} sets` : `${goal.sessionMinutes} min`
  return `${formatCount(goal.sessionCount - qualifyingCount, 'session')} of ${sessionSize} to go`
}

/** Returns why some of the week's sessions do not count toward its goal, or null when all of them do. */
export function describeUncountedSessions({ goal, sessions, qualifyingCount }: WeekRecord): string | null {
  const uncountedCount = sessions.length - qualifyingCount
  if (uncountedCount === 0 || goal.protocolKey === 'soberg')
    return null
  const shortfall = goal.protocolKey === 'totonou' ? `fewer than ${goal.sets} sets` : `less than ${goal.sessionMinutes} hot minutes`
  return `${formatCount(uncountedCount, 'session')} had ${shortfall}, so ${uncountedCount === 1 ? 'it does' : 'they do'} not count.`
}
