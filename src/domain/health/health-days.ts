import type { DateKey } from '@/domain/dates'

export const HEALTH_ORIGINS = ['health', 'ring'] as const

/** Where samples were read: the platform's health store, or a ring maker's service. */
export type HealthOrigin = typeof HEALTH_ORIGINS[number]

/** One source's main sleep period of a date, from first to last sleep. */
export interface Night {
  /** At least 1. */
  sleepMinutes: number
  awakeMinutes: number
  /** `deepMinutes` and `remMinutes` are both null when the source recorded no stages. */
  deepMinutes: number | null
  remMinutes: number | null
  awakenings: number
  onsetMs: number
  /** The wall clock at `onsetMs` in minutes after midnight, 0 to 1439. */
  onsetClockMinute: number
}

/** One source's values on one date. A missing value is null, never 0. */
export interface SourceDay {
  origin: HealthOrigin
  sourceId: string
  sourceName: string
  night: Night | null
  sdnnMs: number | null
  rmssdMs: number | null
  /** `endMs` is the end of the sample, which decides between sources. */
  rhr: { bpm: number, endMs: number } | null
}

/** Every source's values by date. A date without values has no key, and keys are in no order. */
export type HealthDays = Record<DateKey, SourceDay[]>

export function hasValues({ night, sdnnMs, rmssdMs, rhr }: SourceDay): boolean {
  return night !== null || sdnnMs !== null || rmssdMs !== null || rhr !== null
}

export function isSameSource(left: Pick<SourceDay, 'origin' | 'sourceId'>, right: Pick<SourceDay, 'origin' | 'sourceId'>): boolean {
  return left.sourceId === right.sourceId && left.origin === right.origin
}
