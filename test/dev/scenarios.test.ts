import { getReportSoFar } from '@/domain/comparison/report'
import { MS_PER_DAY, toDateKey } from '@/domain/dates'
import { aggregateSamples } from '@/domain/health/aggregate-samples'
import { isOnboarded, logbookSchema } from '@/domain/logbook/logbook'
import { getSessionWindow } from '@/domain/logbook/sessions'
import { listWeekRecords } from '@/domain/protocols/week-records'
import { getReadiness } from '@/domain/readiness/readiness'
import { generateSamples } from '../../dev/fakes/generate-samples'
import { SCENARIOS } from '../../dev/scenarios'
import { generateHistory, THREE_MONTHS } from '../../dev/scenarios/generate-history'
import { createMemoryStorage } from '../fakes/memory-storage'

/** One time on each weekday, from midnight to the last minute, with two daylight saving changes. */
const TIMES = ['2027-01-11T00:00', '2027-02-16T00:40', '2027-05-05T03:15', '2027-07-15T06:30', '2027-09-24T12:00', '2027-11-06T23:59', '2028-03-12T09:00']
const NOW_MS = Date.parse('2027-01-14T09:00')

function readAllSamples(source, nowMs) {
  return source.readSamples({ startMs: 0, endMs: nowMs + MS_PER_DAY })
}

async function loadScenario(key, nowMs) {
  const logbook = SCENARIOS[key].createLogbook(nowMs)
  const samples = await readAllSamples(SCENARIOS[key].createHealthSource(nowMs), nowMs)
  const days = aggregateSamples({ samples, sessions: logbook.sessions, origin: 'health' })
  const today = toDateKey(nowMs)
  return { logbook, samples, days, today, readiness: getReadiness(days, logbook, today), weeks: listWeekRecords(logbook, today) }
}

describe.each(TIMES)('at %s', (time) => {
  const nowMs = Date.parse(time)

  it.each([['effect', 'go_hot'], ['gentle', 'go_gentle'], ['skip', 'skip']])('%s gives the call %s', async (key, expected) => {
    expect((await loadScenario(key, nowMs)).readiness.call).toBe(expected)
  })

  it('effect has an HRV gain that holds week by week', async () => {
    const [hrv] = getReportSoFar(await loadScenario('effect', nowMs)).metrics
    expect(hrv).toMatchObject({ label: 'probable', weekCheck: 'holds', effect: expect.closeTo(7, -1) })
  })

  it('effect has nothing in the future', async () => {
    const { logbook, samples } = await loadScenario('effect', nowMs)
    const endTimes = [...logbook.sessions.map(session => getSessionWindow(session).endMs), ...samples.map(sample => Date.parse(sample.endAt))]
    expect(Math.max(...endTimes)).toBeLessThanOrEqual(nowMs)
  })

  it('thin has one finished target week and one finished off week', async () => {
    expect((await loadScenario('thin', nowMs)).weeks.slice(0, -1).map(week => week.onTarget).sort()).toEqual([false, true])
  })

  it('no-hrv gives a call without HRV', async () => {
    expect((await loadScenario('no-hrv', nowMs)).readiness).toMatchObject({ call: 'go_hot', inputs: { hrv: null } })
  })

  it('no-stages has no restorative score', async () => {
    expect((await loadScenario('no-stages', nowMs)).readiness.lastNight.score.restorative).toBeNull()
  })

  it('no-morning has no value dated today', async () => {
    expect((await loadScenario('no-morning', nowMs)).readiness.hasMorningData).toBe(false)
  })

  it('first-night has no baseline', async () => {
    expect((await loadScenario('first-night', nowMs)).readiness.inputs.hrv.baselineDayCount).toBe(0)
  })

  it('ramp is in its second week', async () => {
    expect((await loadScenario('ramp', nowMs)).weeks.at(-1).goal.rampWeek).toBe(2)
  })
})

describe('records', () => {
  it.each(Object.keys(SCENARIOS))('of %s are valid', (key) => {
    expect(logbookSchema.safeParse(SCENARIOS[key].createLogbook(NOW_MS)).error).toBeUndefined()
  })

  it.each([['effect', 'laukkanen'], ['soberg', 'soberg'], ['totonou', 'totonou']])('of %s meet %s in 9 of 16 finished weeks', async (key, protocolKey) => {
    const finishedWeeks = (await loadScenario(key, NOW_MS)).weeks.slice(0, -1)
    expect([finishedWeeks.filter(week => week.onTarget && week.goal.protocolKey === protocolKey).length, finishedWeeks.length]).toEqual([9, 16])
  })

  it('of ten-years span 3,650 days and 2,500 distinct sessions', async () => {
    const { days, logbook } = await loadScenario('ten-years', NOW_MS)
    expect([Object.keys(days).length, new Set(logbook.sessions.map(session => session.id)).size]).toEqual([3650, 2500])
  })

  it('are onboarded in every scenario but fresh', () => {
    expect(Object.keys(SCENARIOS).filter(key => !isOnboarded(SCENARIOS[key].createLogbook(NOW_MS)))).toEqual(['fresh'])
  })
})

describe('permission', () => {
  it('leaves fresh without samples before it is requested', async () => {
    expect(await readAllSamples(SCENARIOS.fresh.createHealthSource(NOW_MS), NOW_MS)).toEqual([])
  })

  it('gives fresh a history once granted', async () => {
    const source = SCENARIOS.fresh.createHealthSource(NOW_MS)
    await source.requestPermission()
    expect((await readAllSamples(source, NOW_MS)).length).toBeGreaterThan(1000)
  })

  it('stays granted in a source that is created again on the same storage', async () => {
    const storage = createMemoryStorage()
    await SCENARIOS.fresh.createHealthSource(NOW_MS, storage).requestPermission()
    expect(await SCENARIOS.fresh.createHealthSource(NOW_MS, storage).getPermission()).toBe('granted')
  })

  it('stays denied after a request', async () => {
    expect(await SCENARIOS.denied.createHealthSource(NOW_MS).requestPermission()).toBe('denied')
  })
})

describe('generator', () => {
  const range = { startMs: Date.parse('2027-01-02T12:00'), endMs: Date.parse('2027-01-05T12:00') }

  function generateRange(seed, nowMs) {
    return generateSamples(generateHistory({ ...THREE_MONTHS, seed, nowMs }).sampleHistory, range)
  }

  it('gives a date the same samples on a later day', () => {
    expect(generateRange(1, NOW_MS + 3 * MS_PER_DAY)).toEqual(generateRange(1, NOW_MS))
  })

  it('gives other samples for another seed', () => {
    expect(generateRange(2, NOW_MS)).not.toEqual(generateRange(1, NOW_MS))
  })

  it('refuses more sessions than dates', () => {
    expect(() => generateHistory({ seed: 1, nowMs: NOW_MS, dayCount: 10, sessionCount: 10 })).toThrow('sessionCount=10')
  })
})
