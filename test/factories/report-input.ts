import type { Profile } from '@contracts/records'
import type { HealthDays, SourceDay } from '@/domain/health/health-days'
import { addDays } from '@/domain/dates'
import { createEnrollment, createLogbook, createProfile, createSession } from './records'
import { createMorningSamples, createNight, createSourceDay } from './samples'

export const FIRST_MONDAY = '2026-09-07'

/** One value for the whole week, or one per day from Monday. Null is a day without a value. */
type WeekValues = number | (number | null)[]

export interface WeekFixture {
  /** The days with a 20-minute session, 0 for Monday. */
  sessionDays: number[]
  hrv?: WeekValues
  rhr?: WeekValues
  sleep?: WeekValues
  source?: Partial<SourceDay>
}

/** Returns a Laukkanen week with sessions from Monday to Thursday, so that 6 days are compared. */
export function createTargetWeek(values: Partial<WeekFixture> = {}): WeekFixture {
  return { sessionDays: [0, 1, 2, 3], ...values }
}

/** Returns a week with one session on Monday, so that 6 days are compared. */
export function createOffWeek(values: Partial<WeekFixture> = {}): WeekFixture {
  return { sessionDays: [0], ...values }
}

/** Returns a target week, then an off week, for each pair of values of `metric`. */
export function createAlternatingWeeks(metric: 'hrv' | 'rhr' | 'sleep', targetValues: WeekValues[], offValues: WeekValues[]): WeekFixture[] {
  return targetValues.flatMap((value, index) => [createTargetWeek({ [metric]: value }), createOffWeek({ [metric]: offValues[index] })])
}

export function getDate(weekIndex: number, dayIndex = 0) {
  return addDays(FIRST_MONDAY, weekIndex * 7 + dayIndex)
}

function getDayValue(values: WeekValues | undefined, dayIndex: number) {
  return (Array.isArray(values) ? values[dayIndex] : values) ?? null
}

/** Adds one source's values to the week at `weekIndex`. */
export function addWeekValues(days: HealthDays, weekIndex: number, week: Omit<WeekFixture, 'sessionDays'>) {
  for (let dayIndex = 0; dayIndex < 7; dayIndex++) {
    const bpm = getDayValue(week.rhr, dayIndex)
    const sleepMinutes = getDayValue(week.sleep, dayIndex)
    const date = getDate(weekIndex, dayIndex)
    days[date] = [...days[date] ?? [], createSourceDay({
      rmssdMs: getDayValue(week.hrv, dayIndex),
      rhr: bpm === null ? null : { bpm, endMs: 0 },
      night: sleepMinutes === null ? null : createNight({ sleepMinutes }),
      ...week.source,
    })]
  }
}

/** Returns the input of a user who enrolled on `FIRST_MONDAY`, as of the Monday after `weeks`. */
export function createReportInput(weeks: WeekFixture[], profile: Partial<Profile> = {}) {
  const days: HealthDays = {}
  weeks.forEach((week, weekIndex) => addWeekValues(days, weekIndex, week))
  const logbook = createLogbook({
    profile: createProfile(profile),
    enrollments: [createEnrollment({ startDate: FIRST_MONDAY })],
    sessions: weeks.flatMap((week, weekIndex) => week.sessionDays.map(dayIndex => createSession(`${getDate(weekIndex, dayIndex)}T18:00`))),
  })
  return { logbook, days, today: getDate(weeks.length) }
}

/** Returns the samples from which the app aggregates the values of `weeks`. */
export function createReportSamples(weeks: WeekFixture[]) {
  return weeks.flatMap((week, weekIndex) => [0, 1, 2, 3, 4, 5, 6].flatMap(dayIndex => createMorningSamples(getDate(weekIndex, dayIndex), {
    hrvMs: getDayValue(week.hrv, dayIndex),
    rhrBpm: getDayValue(week.rhr, dayIndex),
    sleepMinutes: getDayValue(week.sleep, dayIndex),
  })))
}
