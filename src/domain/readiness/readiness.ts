import type { ReadinessInputs } from './readiness-inputs'
import type { DateKey } from '@/domain/dates'
import type { HealthDays } from '@/domain/health/health-days'
import type { Metric } from '@/domain/health/series'
import type { SessionHistory } from '@/domain/protocols/week-records'
import type { ScoredNight } from '@/domain/sleep/sleep-score'
import { addDays } from '@/domain/dates'
import { selectSessionsBetween } from '@/domain/logbook/sessions'
import { calculateSum } from '@/domain/math'
import { getCurrentGoal } from '@/domain/protocols/weekly-goal'
import { getScoredNight } from '@/domain/sleep/sleep-score'
import { getReadinessInputs } from './readiness-inputs'

export const READINESS_LIMITS = {
  hrvDropPercent: { gentle: 5, skip: 15 },
  sleepScore: { gentle: 70, skip: 50 },
  rhrRiseBpm: { skip: 7 },
} as const

const BANKED_DAYS = 7

export type ReadinessCall = 'go_hot' | 'go_gentle' | 'skip'
export type ReadinessFactor = Metric | 'banked'

export interface Readiness {
  date: DateKey
  /** Null when no health input is usable. */
  call: ReadinessCall | null
  /** The factors that by themselves give `call`. */
  decidingFactors: ReadinessFactor[]
  hasMorningData: boolean
  inputs: ReadinessInputs
  lastNight: ScoredNight | null
  /** Hot minutes of `date` and the 6 days before it. */
  bankedMinutes7d: number
  /** Null before the first enrollment. */
  targetMinutes: number | null
}

const CALLS_BY_PRECEDENCE: readonly ReadinessCall[] = ['skip', 'go_gentle', 'go_hot']
const FACTORS: readonly ReadinessFactor[] = ['hrv', 'sleep', 'rhr', 'banked']

function judgeHrv(deltaPercent: number): ReadinessCall {
  if (-deltaPercent > READINESS_LIMITS.hrvDropPercent.skip)
    return 'skip'
  return -deltaPercent >= READINESS_LIMITS.hrvDropPercent.gentle ? 'go_gentle' : 'go_hot'
}

function judgeSleep(score: number): ReadinessCall {
  if (score < READINESS_LIMITS.sleepScore.skip)
    return 'skip'
  return score < READINESS_LIMITS.sleepScore.gentle ? 'go_gentle' : 'go_hot'
}

function judgeRhr(deltaBpm: number): ReadinessCall {
  return deltaBpm > READINESS_LIMITS.rhrRiseBpm.skip ? 'skip' : 'go_hot'
}

/** A heart input is usable once it has a baseline. The sleep score needs none. */
function judgeInputs({ hrv, sleep, rhr }: ReadinessInputs): Record<Metric, ReadinessCall | null> {
  return {
    hrv: hrv && hrv.delta !== null ? judgeHrv(hrv.delta) : null,
    sleep: sleep && judgeSleep(sleep.value),
    rhr: rhr && rhr.delta !== null ? judgeRhr(rhr.delta) : null,
  }
}

/** Returns the most cautious of the factors' calls. Banked minutes can lower a call but cannot give one alone. */
function decideCall(inputs: ReadinessInputs, isTargetBanked: boolean): Pick<Readiness, 'call' | 'decidingFactors'> {
  const inputCalls = judgeInputs(inputs)
  const hasUsableInput = Object.values(inputCalls).some(call => call !== null)
  const factorCalls = { ...inputCalls, banked: hasUsableInput && isTargetBanked ? 'go_gentle' : null }
  const call = CALLS_BY_PRECEDENCE.find(candidate => Object.values(factorCalls).includes(candidate)) ?? null
  return { call, decidingFactors: call ? FACTORS.filter(factor => factorCalls[factor] === call) : [] }
}

/** Reads only the last 22 dates of `days` and the last week of sessions, so the cost does not grow with history. */
export function getReadiness(days: HealthDays, { enrollments, sessions }: SessionHistory, today: DateKey): Readiness {
  const inputs = getReadinessInputs(days, today)
  const bankedSessions = selectSessionsBetween(sessions, addDays(today, 1 - BANKED_DAYS), today)
  const bankedMinutes7d = calculateSum(bankedSessions.map(session => session.hotMinutes))
  const targetMinutes = enrollments.length > 0 ? getCurrentGoal(enrollments, today).hotMinutes : null
  return {
    date: today,
    ...decideCall(inputs, targetMinutes !== null && bankedMinutes7d >= targetMinutes),
    hasMorningData: Object.values(inputs).some(input => input !== null),
    inputs,
    lastNight: getScoredNight(days, today),
    bankedMinutes7d,
    targetMinutes,
  }
}
