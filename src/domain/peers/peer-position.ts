import type { Profile, Sex } from '@contracts/records'
import type { PeerMeasure, PeerNorm } from './peer-norms'
import type { DateKey } from '@/domain/dates'
import { calculateMean, removeFloatError } from '@/domain/math'
import { PEER_NORMS } from './peer-norms'

export const MIN_PEER_VALUE_COUNT = 7

export type PeerProfile = Pick<Profile, 'birthYear' | 'sex'>

/** The norms hold three quartiles, so a value outside them gets a side and no number. */
export type PeerRank = number | 'below_25th' | 'above_75th'

export interface PeerPosition {
  status: 'ranked'
  measure: PeerMeasure
  sex: Sex
  norm: PeerNorm
  mean: number
  valueCount: number
  rank: PeerRank
}

export type PeerComparison
  = | PeerPosition
    | { status: 'incomplete_profile' }
    | { status: 'no_norm' }
    | { status: 'too_few_values', valueCount: number }

interface PeerInput {
  measure: PeerMeasure
  /** The daily values of the 28 days that end on `date`. */
  values: readonly number[]
  profile: PeerProfile | null
  date: DateKey
}

export function calculatePeerRank(value: number, { p25, p50, p75 }: PeerNorm): PeerRank {
  // A mean of values that all equal a quartile can miss it by rounding error.
  const rounded = removeFloatError(value)
  if (rounded < p25)
    return 'below_25th'
  if (rounded > p75)
    return 'above_75th'
  const quartileWidth = rounded < p50 ? p50 - p25 : p75 - p50
  return Math.round(50 + 25 * (rounded - p50) / quartileWidth)
}

export function compareWithPeers({ measure, values, profile, date }: PeerInput): PeerComparison {
  if (!profile || profile.birthYear === null || profile.sex === null)
    return { status: 'incomplete_profile' }
  // The profile has no birthday, so this is the age reached in the year of `date`.
  const age = Number(date.slice(0, 4)) - profile.birthYear
  const norm = PEER_NORMS[measure][profile.sex].find(({ ageMin, ageMax }) => age >= ageMin && age <= ageMax)
  if (!norm)
    return { status: 'no_norm' }
  const mean = calculateMean(values)
  if (mean === null || values.length < MIN_PEER_VALUE_COUNT)
    return { status: 'too_few_values', valueCount: values.length }
  return { status: 'ranked', measure, sex: profile.sex, norm, mean, valueCount: values.length, rank: calculatePeerRank(mean, norm) }
}

/** Returns the percentile from 25 to 75, or null when there is no rank or it is outside the quartiles. */
export function getPeerPercentile(peer: PeerComparison | null): number | null {
  return peer?.status === 'ranked' && typeof peer.rank === 'number' ? peer.rank : null
}
