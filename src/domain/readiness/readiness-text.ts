import type { Readiness, ReadinessCall, ReadinessFactor } from './readiness'
import { formatList } from '@/domain/comparison/metric-text'
import { getInputTrend } from './input-trend'
import { READINESS_LIMITS } from './readiness'

export const CALL_LABELS: Record<ReadinessCall, string> = { go_hot: 'Go hot', go_gentle: 'Go gentle', skip: 'Skip' }

export const CALL_ADVICE: Record<ReadinessCall, string> = {
  go_hot: 'A full session suits today.',
  go_gentle: 'Keep it shorter or cooler today.',
  skip: 'Rest is the better session today.',
}

const SHORT_NIGHT_MINUTES = 6 * 60
const GOOD_SLEEP_SCORE = 80

function isShortNight({ lastNight }: Readiness): boolean {
  return lastNight !== null && lastNight.night.sleepMinutes < SHORT_NIGHT_MINUTES
}

// A deciding factor always has its input, and a deciding heart input always has its delta.

const CAUTION_CLAUSES: Record<ReadinessFactor, (readiness: Readiness) => string> = {
  hrv: ({ inputs }) => `your HRV is ${getInputTrend('hrv', inputs.hrv!.delta!).amount}% below your usual week`,
  sleep: ({ inputs }) => `your sleep score is low at ${inputs.sleep!.value}`,
  rhr: ({ inputs }) => `your resting heart rate is ${getInputTrend('rhr', inputs.rhr!.delta!).amount} bpm above your usual week`,
  banked: ({ bankedMinutes7d }) => `you have already banked ${bankedMinutes7d} hot minutes in the last 7 days`,
}

function describeAcceptableRhr(deltaBpm: number): string {
  const isRaised = getInputTrend('rhr', deltaBpm).direction === 'above'
  return `your resting heart rate is ${isRaised ? `within ${READINESS_LIMITS.rhrRiseBpm.skip} bpm of your usual week` : 'not raised'}`
}

/** Resting heart rate is named only in the absence of HRV, which keeps the sentence short. */
function listGoHotClauses(readiness: Readiness): string[] {
  const { decidingFactors, inputs } = readiness
  const clauses: string[] = []
  if (decidingFactors.includes('hrv'))
    clauses.push(`your HRV is ${getInputTrend('hrv', inputs.hrv!.delta!).direction === 'above' ? 'above' : 'close to'} your usual week`)
  else if (decidingFactors.includes('rhr'))
    clauses.push(describeAcceptableRhr(inputs.rhr!.delta!))
  if (inputs.sleep)
    clauses.push(inputs.sleep.value >= GOOD_SLEEP_SCORE && !isShortNight(readiness) ? 'you slept well' : `your sleep score is ${inputs.sleep.value}`)
  return clauses
}

function describeFactors(readiness: Readiness): string {
  const shortNightClauses = isShortNight(readiness) ? ['last night was short'] : []
  if (readiness.call === 'go_hot')
    return [formatList(listGoHotClauses(readiness)), ...shortNightClauses].join(', but ')
  return formatList([...readiness.decidingFactors.map(factor => CAUTION_CLAUSES[factor](readiness)), ...shortNightClauses])
}

/** Returns one sentence that names what decided the call, or null when no call is given. */
export function describeCall(readiness: Readiness): string | null {
  return readiness.call && `${describeFactors(readiness).replace(/^y/, 'Y')}.`
}
