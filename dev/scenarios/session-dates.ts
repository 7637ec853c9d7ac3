import type { WeekPattern } from '../fakes/week-pattern'
import type { DateKey } from '@/domain/dates'
import { addDays, getWeekdayIndex, getWeekStart, listDates } from '@/domain/dates'
import { createRandom } from '../fakes/seeded-random'
import { isTargetWeek } from '../fakes/week-pattern'

/** Weekday indexes, with 0 for Monday. */
export interface WeekdayPlan {
  targetWeek: number[]
  offWeek: number[]
  currentWeek: number[]
}

interface DateSpan {
  weekPattern: WeekPattern
  startDate: DateKey
  /** It gets no session, so that none is in the future. */
  today: DateKey
}

/** The days of an off week rank this many positions after those of a target week. */
const OFF_WEEK_RANK_OFFSET = 4

export function listPlannedDates({ weekPattern, startDate, today }: DateSpan, plan: WeekdayPlan): DateKey[] {
  return listDates(startDate, addDays(today, -1)).filter((date) => {
    const finishedWeek = isTargetWeek(weekPattern, date) ? plan.targetWeek : plan.offWeek
    return (date >= getWeekStart(today) ? plan.currentWeek : finishedWeek).includes(getWeekdayIndex(date))
  })
}

/** Picks exactly `sessionCount` dates, with about four more in each target week than in each off week. */
export function pickSessionDates({ weekPattern, startDate, today }: DateSpan, sessionCount: number, seed: number): DateKey[] {
  const dates = listDates(startDate, addDays(today, -1))
  if (sessionCount > dates.length)
    throw new RangeError(`sessionCount=${sessionCount} exceeds the ${dates.length} dates from startDate=${startDate} to today=${today}`)
  return dates
    .map((date) => {
      // A stride of 2 orders the weekdays Monday, Friday, Tuesday, Saturday and so on, which spreads a week's sessions.
      const weekdayRank = getWeekdayIndex(date) * 2 % 7
      return { date, rank: weekdayRank + (isTargetWeek(weekPattern, date) ? 0 : OFF_WEEK_RANK_OFFSET) + createRandom(seed, 'rank', date).getFraction() }
    })
    .sort((left, right) => left.rank - right.rank)
    .slice(0, sessionCount)
    .map(({ date }) => date)
}
