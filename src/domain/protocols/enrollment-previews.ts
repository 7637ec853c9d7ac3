import type { ProtocolKey } from '@contracts/records'
import type { WeekRecord } from './week-records'
import type { DateKey } from '@/domain/dates'
import type { ProtocolChoice } from '@/domain/logbook/edits'
import type { Logbook } from '@/domain/logbook/logbook'
import { addDays, countDaysBetween, DAYS_PER_WEEK, getWeekStart, toLocalMidnight } from '@/domain/dates'
import { findFirstEnrollment, moveFirstStartDate, startEnrollment } from '@/domain/logbook/edits'
import { getCurrentWeekRecord } from './week-records'
import { RAMP_WEEK_COUNT } from './weekly-goal'

export interface StartDatePreview {
  /** The protocol of the first enrollment, which judges the added weeks. */
  protocolKey: ProtocolKey
  addedWeekCount: number
  /** The dates that the ramp would span; null unless the first enrollment is a ramp and its weeks move. */
  movedRamp: { from: DateKey, to: DateKey } | null
  currentWeek: WeekRecord
}

/** Returns the current week as it would be judged after a change to `choice`. */
export function previewProtocolChange(logbook: Logbook, choice: ProtocolChoice, today: DateKey): WeekRecord {
  const changed = startEnrollment(logbook, choice, { nowMs: toLocalMidnight(today).getTime(), createId: () => 'preview' })
  return getCurrentWeekRecord(changed, today)
}

/** Returns the effect of moving the first enrollment's start back to `startDate`. */
export function previewStartDate(logbook: Logbook, startDate: DateKey, today: DateKey): StartDatePreview {
  const moved = moveFirstStartDate(logbook, startDate, toLocalMidnight(today).getTime())
  // moveFirstStartDate throws when there is no enrollment.
  const first = findFirstEnrollment(logbook.enrollments)!
  const weekStart = getWeekStart(startDate)
  const addedWeekCount = countDaysBetween(weekStart, getWeekStart(first.startDate)) / DAYS_PER_WEEK
  const movesRamp = first.protocolKey === 'ramp' && addedWeekCount > 0
  return {
    protocolKey: first.protocolKey,
    addedWeekCount,
    movedRamp: movesRamp ? { from: weekStart, to: addDays(weekStart, RAMP_WEEK_COUNT * DAYS_PER_WEEK - 1) } : null,
    currentWeek: getCurrentWeekRecord(moved, today),
  }
}
