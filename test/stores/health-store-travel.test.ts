import { addDays, listDates } from '@/domain/dates'
import { getWinningNight } from '@/domain/health/series'
import { createHrvSample, createRhrSample, createSleepSample } from '../factories/samples'
import { setUpHealthStore } from './health-store-setup'

const LAST_HOME_DATE = '2027-01-11'

function setPhoneClock(now: string, utcOffsetHours: number) {
  jest.useFakeTimers({ now: Date.parse(now), doNotFake: ['setImmediate'] })
  jest.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValue(-60 * utcOffsetHours)
}

/** Returns a morning in UTC whose samples state no offset, as HealthKit's do not. */
function createHomeMorning(date: string, index: number) {
  return [
    createSleepSample('asleep', `${addDays(date, -1)}T23:00Z`, `${date}T06:00Z`),
    createHrvSample(40 + index, `${date}T02:00Z`),
    createRhrSample(50 + index, `${date}T00:05Z`, `${date}T07:00Z`),
  ]
}

async function setUpAtHome() {
  setPhoneClock(`${LAST_HOME_DATE}T09:00Z`, 0)
  const app = setUpHealthStore({ samples: listDates('2026-12-20', LAST_HOME_DATE).flatMap(createHomeMorning) })
  await app.getState().refresh()
  return app
}

afterEach(() => jest.restoreAllMocks())

describe('after travel', () => {
  it.each([-1, -8, 9])('earlier days keep their dates and values at offset %i', async (utcOffsetHours) => {
    const app = await setUpAtHome()
    const { days } = app.getState()
    setPhoneClock('2027-01-12T12:00Z', utcOffsetHours)
    const restarted = app.restartApp()
    await restarted.getState().rereadHistory()
    expect(restarted.getState().days).toEqual(days)
  })

  it('a late upload is dated where it was recorded', async () => {
    const app = await setUpAtHome()
    app.healthSource.samples.push(createRhrSample(99, `${LAST_HOME_DATE}T00:05Z`, `${LAST_HOME_DATE}T08:00Z`))
    setPhoneClock('2027-01-12T12:00Z', -8)
    await app.getState().refresh()
    expect(app.getMetrics(LAST_HOME_DATE).rhrBpm).toBe(99)
  })

  it('a night abroad keeps its local bedtime after the return', async () => {
    const app = await setUpAtHome()
    app.healthSource.samples.push(createSleepSample('asleep', '2027-01-12T06:30Z', '2027-01-12T14:00Z'))
    setPhoneClock('2027-01-12T16:00Z', -8)
    await app.getState().refresh()
    setPhoneClock('2027-01-14T09:00Z', 0)
    await app.getState().refresh()
    expect(getWinningNight(app.getState().days, '2027-01-12').onsetClockMinute).toBe(22 * 60 + 30)
  })
})
