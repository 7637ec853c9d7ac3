import { addDays } from '@/domain/dates'
import { EMPTY_LOGBOOK } from '@/domain/logbook/logbook'
import { HealthReadError } from '@/services/health/health-read-error'
import { createEnrollment, createLogbook } from '../factories/records'
import { createMorningSamples, STRAP } from '../factories/samples'
import { createHistory, flushReads, holdRead, setToday, setUpHealthStore, TODAY } from './health-store-setup'

beforeEach(() => setToday(TODAY))

function listCachedDates(app) {
  return Object.keys(app.getState().days).sort()
}

async function setUpAfterFirstRead(samples) {
  const app = setUpHealthStore({ samples })
  await app.getState().refresh()
  app.healthSource.readRanges = []
  return app
}

describe('the first read', () => {
  it('takes a year of history', async () => {
    expect(listCachedDates(await setUpAfterFirstRead(createHistory(400)))).toHaveLength(365)
  })

  it('reaches the week of an enrollment that started earlier', async () => {
    const app = setUpHealthStore({ samples: createHistory(500), logbook: createLogbook({ enrollments: [createEnrollment({ startDate: '2025-11-06' })] }) })
    await app.getState().refresh()
    expect(listCachedDates(app)[0]).toBe('2025-11-03')
  })

  it('delivers today while older days are still being read', async () => {
    const app = setUpHealthStore({ samples: createHistory(60) })
    holdRead(app.healthSource, 1)
    void app.getState().refresh()
    await flushReads()
    expect(app.getMetrics().hrvMs).toBe(60)
    expect(app.getState()).toMatchObject({ isReading: true, progress: expect.closeTo(14 / 365) })
  })

  it('clears its progress when it ends', async () => {
    const app = await setUpAfterFirstRead(createHistory(3))
    expect(app.getState()).toMatchObject({ permission: 'granted', isReading: false, progress: null, failure: null, isEmpty: false })
  })

  it('resumes after a kill without repeating finished history', async () => {
    const app = setUpHealthStore({ samples: createHistory(365) })
    holdRead(app.healthSource, 20)
    void app.getState().refresh()
    await flushReads()
    app.healthSource.readRanges = []
    const restarted = app.restartApp()
    await restarted.getState().refresh()
    expect(listCachedDates(restarted)).toHaveLength(365)
    // The recent days, then the 85 days that were left.
    expect(app.healthSource.readRanges).toHaveLength(1 + 7)
  })

  it('waits for onboarding to end', async () => {
    const app = setUpHealthStore({ samples: createHistory(3), logbook: EMPTY_LOGBOOK })
    await app.getState().refresh()
    expect(app.storage.getAllKeys()).toEqual([])
    app.getLogbookState().updateLogbook(() => createLogbook())
    await flushReads()
    expect(listCachedDates(app)).toHaveLength(3)
  })
})

describe('a refresh', () => {
  it('takes revised values of the last 14 days only', async () => {
    const app = await setUpAfterFirstRead(createHistory(30))
    app.healthSource.samples = createHistory(30, { hrvMs: 70 })
    await app.getState().refresh()
    expect([app.getMetrics(addDays(TODAY, -13)).hrvMs, app.getMetrics(addDays(TODAY, -14)).hrvMs]).toEqual([70, 60])
  })

  it('makes one read', async () => {
    const app = await setUpAfterFirstRead(createHistory(30))
    await app.getState().refresh()
    expect(app.healthSource.readRanges).toHaveLength(1)
  })

  it('keeps the identity of days when nothing changed', async () => {
    const app = await setUpAfterFirstRead(createHistory(30))
    const restarted = app.restartApp()
    const { days } = restarted.getState()
    await restarted.getState().refresh()
    expect(restarted.getState().days).toBe(days)
  })

  it('reads everything since the previous refresh, and the 14 days before it', async () => {
    const app = await setUpAfterFirstRead(createHistory(30))
    setToday('2027-03-12')
    app.healthSource.samples = createHistory(90, { hrvMs: 70 }, '2027-03-12')
    await app.getState().refresh()
    expect(listCachedDates(app).filter(date => app.getMetrics(date).hrvMs === 70)).toHaveLength(60 + 14)
  })

  it('reads again when it is called during a read', async () => {
    const app = await setUpAfterFirstRead(createHistory(30))
    const releaseRead = holdRead(app.healthSource)
    void app.getState().refresh()
    await flushReads()
    app.healthSource.samples = createHistory(30, { hrvMs: 70 })
    void app.getState().refresh()
    await releaseRead()
    expect(app.getMetrics().hrvMs).toBe(70)
  })

  it('drops a night that was deleted from the health store', async () => {
    const app = await setUpAfterFirstRead(createHistory(5))
    app.healthSource.samples = [...createHistory(4, {}, addDays(TODAY, -1)), ...createMorningSamples(TODAY, { sleepMinutes: null })]
    await app.getState().refresh()
    expect(app.getMetrics().sleepMinutes).toBeNull()
  })

  it('reads all history again when a new wearable appears', async () => {
    const app = await setUpAfterFirstRead(createHistory(60))
    app.healthSource.samples.push(...createHistory(60, { source: STRAP }))
    await app.getState().refresh()
    expect(app.getState().days[addDays(TODAY, -59)]).toHaveLength(2)
  })

  it('reads all history when a hidden denial is lifted', async () => {
    const app = await setUpAfterFirstRead([])
    app.healthSource.samples = createHistory(60)
    await app.getState().refresh()
    expect(listCachedDates(app)).toHaveLength(60)
  })

  it('recovers from a clock that was set a year ahead', async () => {
    const app = await setUpAfterFirstRead(createHistory(5, {}, addDays(TODAY, -1)))
    setToday('2028-01-11')
    await app.getState().refresh()
    setToday(TODAY)
    app.healthSource.samples = createHistory(6)
    await app.getState().refresh()
    expect(app.getMetrics().hrvMs).toBe(60)
  })
})

it('reads back to a start date that is moved earlier', async () => {
  const app = await setUpAfterFirstRead(createHistory(500))
  app.getLogbookState().moveFirstStartDate('2025-11-03')
  await flushReads()
  expect(listCachedDates(app)[0]).toBe('2025-11-03')
})

describe('cached values', () => {
  it.each([
    ['a failed read', source => source.readError = new Error('Query failed')],
    ['a denied permission', source => source.permission = 'denied'],
    ['the empty read of a hidden denial', source => source.samples = []],
    ['a permission revoked for one metric', source => source.samples = source.samples.filter(({ kind }) => kind !== 'hrv')],
    ['a 30-day history limit', source => source.samples = createHistory(30)],
  ])('survive %s', async (_description, changeSource) => {
    const app = await setUpAfterFirstRead(createHistory(60))
    const { days } = app.getState()
    changeSource(app.healthSource)
    await app.getState().rereadHistory()
    expect(app.restartApp().getState().days).toEqual(days)
  })
})

describe('status', () => {
  it.each([[new HealthReadError('locked'), 'locked'], [new Error('Query failed'), 'unknown']])('reports "%s" as failure %s, not as empty', async (error, failure) => {
    const app = setUpHealthStore()
    app.healthSource.readError = error
    await app.getState().refresh()
    expect(app.getState()).toMatchObject({ failure, isEmpty: false, isReading: false, permission: 'granted' })
  })

  it('clears a failure after a successful read', async () => {
    const app = setUpHealthStore()
    app.healthSource.readError = new Error('Query failed')
    await app.getState().refresh()
    app.healthSource.readError = null
    await app.getState().refresh()
    expect(app.getState().failure).toBeNull()
  })

  it('is empty when the recent days have no sample', async () => {
    expect((await setUpAfterFirstRead([])).getState().isEmpty).toBe(true)
  })

  it.each(['denied', 'undetermined', 'unavailable', 'update_required'] as const)('makes no read while the permission is %s', async (permission) => {
    const app = setUpHealthStore()
    app.healthSource.permission = permission
    await app.getState().refresh()
    expect([app.getState().permission, app.healthSource.readRanges]).toEqual([permission, []])
  })
})

describe('requestPermission', () => {
  it('resolves with the answer before the read that it starts has ended', async () => {
    const app = setUpHealthStore({ samples: createHistory(3) })
    app.healthSource.permission = 'undetermined'
    holdRead(app.healthSource)
    await app.getState().requestPermission()
    expect(app.getState()).toMatchObject({ permission: 'granted', isReading: true })
  })

  it('reports a failed request', async () => {
    const app = setUpHealthStore()
    app.healthSource.requestPermission = () => Promise.reject(new Error('Request failed'))
    await app.getState().requestPermission()
    expect(app.getState().failure).toBe('unknown')
  })
})
