import { getReportSoFar } from '@/domain/comparison/report'
import { PEER_NORMS } from '@/domain/peers/peer-norms'
import { calculatePeerRank, compareWithPeers, getPeerPercentile } from '@/domain/peers/peer-position'
import { formatPeerGroup, formatPeerRank } from '@/domain/peers/peer-text'
import { createReportInput, createTargetWeek } from '../factories/report-input'

const WEEK_AT_41 = [41, 41, 41, 41, 41, 41, 41]
const INPUT = { measure: 'rmssd', values: WEEK_AT_41, profile: { birthYear: 1991, sex: 'female' }, date: '2026-10-04' } as const

describe('peer rank', () => {
  it.each([[28.9, 'below_25th'], [29, 25], [35, 38], [41, 50], [58.5, 73], [60, 75], [60.1, 'above_75th']])('of %f between quartiles 29, 41 and 60 is %s', (value, rank) => {
    expect(calculatePeerRank(value, { ageMin: 33, ageMax: 37, p25: 29, p50: 41, p75: 60 })).toBe(rank)
  })

  it('is not moved past a quartile by rounding error', () => {
    expect(calculatePeerRank(0.1 + 0.2, { ageMin: 0, ageMax: 1, p25: 0.1, p50: 0.2, p75: 0.3 })).toBe(75)
  })
})

describe('peer comparison', () => {
  it('uses the row of the sex and age band', () => {
    expect(compareWithPeers(INPUT)).toMatchObject({ norm: { ageMin: 33, ageMax: 37 }, rank: 50 })
  })

  it('uses the norm of the HRV method', () => {
    expect(compareWithPeers({ ...INPUT, measure: 'sdnn' })).toMatchObject({ norm: { ageMin: 35, ageMax: 44, p50: 41.4 } })
  })

  it.each([null, { birthYear: null, sex: 'male' }, { birthYear: 1991, sex: null }] as const)('is omitted for the profile %j', (profile) => {
    expect(compareWithPeers({ ...INPUT, profile })).toEqual({ status: 'incomplete_profile' })
  })

  it('is omitted for an age with no row', () => {
    expect(compareWithPeers({ ...INPUT, profile: { birthYear: 1963, sex: 'female' } })).toEqual({ status: 'no_norm' })
  })

  it('is omitted with 6 values', () => {
    expect(compareWithPeers({ ...INPUT, values: WEEK_AT_41.slice(1) })).toEqual({ status: 'too_few_values', valueCount: 6 })
  })

  it('has no percentile outside the quartiles', () => {
    expect(getPeerPercentile(compareWithPeers({ ...INPUT, values: WEEK_AT_41.map(value => value * 2) }))).toBeNull()
  })

  it('averages all of the report’s last 28 days and no earlier one', () => {
    const input = createReportInput([createTargetWeek({ hrv: 200 }), ...[30, 40, 40, 50].map(hrv => ({ sessionDays: [], hrv }))])
    expect(getReportSoFar({ ...input, today: '2026-10-11' }).metrics[0]!.peer).toMatchObject({ mean: 40, valueCount: 28 })
  })
})

describe('bundled norms', () => {
  const tables = Object.values(PEER_NORMS).flatMap(tablesBySex => Object.values(tablesBySex))

  it('have rising quartiles', () => {
    expect(tables.flat().filter(({ p25, p50, p75 }) => !(p25 < p50 && p50 < p75))).toEqual([])
  })

  it('have age bands without gaps or overlaps', () => {
    for (const rows of tables)
      expect(rows.slice(1).map(({ ageMin }) => ageMin)).toEqual(rows.slice(0, -1).map(({ ageMax }) => ageMax + 1))
  })
})

describe('peer text', () => {
  it.each([[31, '31st'], [42, '42nd'], [73, '73rd'], [50, '50th'], [66, '66th'], ['below_25th', 'Below the 25th'], ['above_75th', 'Above the 75th']] as const)('words the rank %s', (rank, expected) => {
    expect(formatPeerRank(rank)).toBe(`${expected} percentile`)
  })

  it('words an age band without an upper limit', () => {
    expect(formatPeerGroup({ sex: 'male', norm: PEER_NORMS.sleep.male.at(-1)! })).toBe('men aged 65 and over')
  })
})
