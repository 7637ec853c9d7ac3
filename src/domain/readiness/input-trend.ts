import type { Metric } from '@/domain/health/series'
import { READINESS_LIMITS } from './readiness'

export interface InputTrend {
  direction: 'above' | 'below' | 'level'
  /** Lower is better for resting heart rate, higher for the others. */
  effect: 'better' | 'worse' | 'neutral'
  /** The size of the delta, rounded for display. */
  amount: number
}

/** The deltas at which a metric changes the call. */
const LIMIT_DELTAS: Record<Metric, readonly number[]> = {
  hrv: [-READINESS_LIMITS.hrvDropPercent.gentle, -READINESS_LIMITS.hrvDropPercent.skip],
  rhr: [READINESS_LIMITS.rhrRiseBpm.skip],
  sleep: [],
}

/** Rounds to a whole number unless that is a limit: a drop of 4.7% does not read as the 5% that gives Go gentle. */
function roundDeltaSize(metric: Metric, delta: number): number {
  const size = Math.abs(delta)
  const rounded = Math.round(size)
  if (!LIMIT_DELTAS[metric].includes(Math.sign(delta) * rounded))
    return rounded
  return (size < rounded ? Math.floor(10 * size) : Math.ceil(10 * size)) / 10
}

export function getInputTrend(metric: Metric, delta: number): InputTrend {
  const amount = roundDeltaSize(metric, delta)
  if (amount === 0)
    return { direction: 'level', effect: 'neutral', amount }
  const isBetter = metric === 'rhr' ? delta < 0 : delta > 0
  return { direction: delta > 0 ? 'above' : 'below', effect: isBetter ? 'better' : 'worse', amount }
}
