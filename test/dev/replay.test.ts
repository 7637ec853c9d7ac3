import { Buffer } from 'node:buffer'
import { spawnSync } from 'node:child_process'
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs'
import { tmpdir } from 'node:os'
import path from 'node:path'
import { listDates } from '@/domain/dates'
import { parseScenarios } from '../../dev/replay/parse-scenarios'
import { replayScenario } from '../../dev/replay/replay-scenario'

const SESSION = { startedAt: '2027-01-05T18:00:00+10:00', hotMinutes: 20, coldMinutes: 2, sets: 1, endsOnCold: true }

function createHrvSample(date, value) {
  return { sourceId: 'watch', kind: 'hrv', method: 'rmssd', value, startAt: `${date}T03:00:00+10:00`, endAt: `${date}T03:00:00+10:00` }
}

function createSleepSample(startAt, endAt) {
  return { sourceId: 'watch', kind: 'sleep', stage: 'asleep', startAt, endAt }
}

const SCENARIO = {
  now: '2027-01-11T07:00:00+10:00',
  profile: { birthYear: 1992, sex: 'female' },
  enrollments: [{ protocolKey: 'laukkanen', startDate: '2027-01-04' }],
  sessions: [SESSION],
  samples: [
    ...listDates('2027-01-04', '2027-01-10').map(date => createHrvSample(date, 50)),
    createHrvSample('2027-01-11', 40),
    createSleepSample('2027-01-10T22:30:00+10:00', '2027-01-11T06:30:00+10:00'),
  ],
}

function replayWith(overrides = {}) {
  return parseScenarios([{ ...SCENARIO, ...overrides }]).map(replayScenario)[0]
}

describe('result', () => {
  it('lists daily metrics', () => {
    expect(replayWith().dailyMetrics.at(-1)).toMatchObject({ date: '2027-01-11', hrvMs: 40, rhrBpm: null, sleepMinutes: 480, source: 'health' })
  })

  it('lists sleep scores', () => {
    expect(replayWith().sleepScores).toEqual([{ date: '2027-01-11', total: 100, performance: 20, efficiency: 20, restorative: null, bedtime: 20, interruptions: 20 }])
  })

  it('gives the readiness call', () => {
    expect(replayWith().readiness).toEqual({ date: '2027-01-11', call: 'skip', hrvDelta: -20, sleepScore: 100, rhrDelta: null, bankedMinutes7d: 20 })
  })

  it('has null readiness when no call is given', () => {
    expect(replayWith({ now: '2027-01-12T07:00:00+10:00' }).readiness).toBeNull()
  })

  it('lists every week through the current one', () => {
    expect(replayWith().weeks).toEqual([
      { weekStart: '2027-01-04', sessions: 1, hotMinutes: 20, coldMinutes: 2, onTarget: false, protocolKey: 'laukkanen' },
      { weekStart: '2027-01-11', sessions: 0, hotMinutes: 0, coldMinutes: 0, onTarget: false, protocolKey: 'laukkanen' },
    ])
  })

  it('reports each metric', () => {
    expect(replayWith().report).toEqual([
      { weekStart: '2027-01-11', metric: 'hrv', targetMean: null, offMean: 50, targetN: 0, offN: 5, effect: null, label: 'needs_data', peerPercentile: expect.any(Number), weekCheck: null },
      expect.objectContaining({ metric: 'rhr' }),
      expect.objectContaining({ metric: 'sleep' }),
    ])
  })

  it('is empty for an empty scenario', () => {
    expect(replayWith({ profile: {}, enrollments: [], sessions: [], samples: [] })).toMatchObject({ dailyMetrics: [], readiness: null, weeks: [] })
  })

  it('ignores what starts after now', () => {
    expect(replayWith({ now: '2027-01-04T12:00:00+10:00' })).toMatchObject({ dailyMetrics: [{ date: '2027-01-04' }], weeks: [{ sessions: 0 }] })
  })

  it('lets the later of two enrollments with one start date win', () => {
    const enrollments = ['soberg', 'totonou'].map(protocolKey => ({ protocolKey, startDate: '2027-01-04' }))
    expect(replayWith({ enrollments }).weeks[0].protocolKey).toBe('totonou')
  })
})

describe('dates', () => {
  it('follow the offset of a session', () => {
    const sessions = [{ ...SESSION, startedAt: '2027-01-10T23:50-03:30' }]
    expect(replayWith({ now: '2027-01-12T07:00+10:00', sessions }).weeks.map(week => week.sessions)).toEqual([1, 0])
  })

  it('follow the offset of now for an instant in Z', () => {
    expect(replayWith({ samples: [createSleepSample('2027-01-10T12:30:00Z', '2027-01-10T20:30:00Z')] }).dailyMetrics[0].date).toBe('2027-01-11')
  })

  it.each(['+10', '+1000', ':00.123456+10:00'])('follow an instant that ends in %s', (ending) => {
    expect(replayWith({ now: `2027-01-11T07:00${ending}` })).toEqual(replayWith())
  })

  it('follow a change of offset during a night', () => {
    const samples = [createSleepSample('2026-03-28T23:00:00+01:00', '2026-03-29T07:00:00+02:00')]
    expect(replayWith({ samples }).dailyMetrics[0]).toMatchObject({ date: '2026-03-29', sleepMinutes: 420 })
  })
})

describe('a malformed file', () => {
  it.each([
    ['now', { now: '2027-01-11T07:00:00' }],
    ['now', { now: '2027-02-30T07:00:00Z' }],
    ['profile.sex', { profile: { sex: 'f' } }],
    ['enrollments[0].protocolKey', { enrollments: [{ protocolKey: 'finnish', startDate: '2027-01-04' }] }],
    ['sessions[1].hotMinutes', { sessions: [SESSION, { ...SESSION, hotMinutes: '20' }] }],
    ['sessions[0].coldMinutes', { sessions: [{ ...SESSION, coldMinutes: -1 }] }],
    ['samples', { samples: undefined }],
    ['samples[0].kind', { samples: [{ ...createHrvSample('2027-01-04', 50), kind: 'steps' }] }],
    ['samples[0].value', { samples: [createHrvSample('2027-01-04', null)] }],
    ['samples[0].endAt', { samples: [createSleepSample('2027-01-10T23:00:00Z', '2027-01-10T07:00:00Z')] }],
  ])('gets an error that names %s', (field, overrides) => {
    expect(() => parseScenarios([SCENARIO, { ...SCENARIO, ...overrides }])).toThrow(`scenarios[1].${field}: `)
  })

  it('gets an error when it is not an array', () => {
    expect(() => parseScenarios(SCENARIO)).toThrow(/^scenarios: .*expected array/)
  })

  it('gets at most ten errors', () => {
    expect(() => parseScenarios(Array.from({ length: 25 }).fill(null))).toThrow(/scenarios\[9\]: .*\nand 15 more$/)
  })
})

describe('command', () => {
  const text = JSON.stringify([SCENARIO], null, 2)
  let directory

  function runReplay(content, timeZone = 'UTC') {
    const filePath = path.join(directory, 'scenarios.json')
    writeFileSync(filePath, content)
    return spawnSync('npm', ['run', '--silent', 'replay', '--', filePath], { encoding: 'utf8', env: { ...process.env, TZ: timeZone } })
  }

  beforeAll(() => {
    directory = mkdtempSync(path.join(tmpdir(), 'replay-'))
  })

  afterAll(() => rmSync(directory, { recursive: true }))

  it('prints the same results in another time zone', () => {
    expect(JSON.parse(runReplay(text, 'America/St_Johns').stdout)).toEqual([replayWith()])
  })

  it.each(['utf8', 'utf16le'])('reads %s with a byte order mark and CRLF', (encoding) => {
    expect(JSON.parse(runReplay(Buffer.from(`\uFEFF${text.replaceAll('\n', '\r\n')}`, encoding)).stdout)).toEqual([replayWith()])
  })

  it('prints an error and no result for invalid JSON', () => {
    expect(runReplay('[{')).toMatchObject({ status: 1, stdout: '', stderr: expect.stringMatching(/^Cannot replay .*scenarios\.json:\n.*JSON/) })
  })
})
