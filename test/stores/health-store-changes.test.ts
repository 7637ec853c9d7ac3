import { putRows } from '@/domain/logbook/put-rows'
import { listUnreadableDocuments } from '@/stores/document-storage'
import { createLogbook, createSession } from '../factories/records'
import { createHrvSample, createSourceDay, RING } from '../factories/samples'
import { createHistory, flushReads, holdRead, setToday, setUpHealthStore, TODAY } from './health-store-setup'

beforeEach(() => setToday(TODAY))

// The session is on the evening before OLD_DATE, long before the recent days, and contains an HRV sample of that night.
const OLD_DATE = '2026-12-01'
const SESSION = createSession('2026-11-30T23:05')
const HRV_WITH_SESSION = 60
const HRV_WITHOUT_SESSION = 40

async function setUpAfterFirstRead(sessions = []) {
  const app = setUpHealthStore({
    samples: [...createHistory(60), createHrvSample(20, '2026-11-30T23:10')],
    ringSamples: createHistory(60, { source: RING, hrvMs: 50 }),
    logbook: createLogbook({ sessions }),
  })
  await app.getState().refresh()
  app.healthSource.readRanges = []
  return app
}

describe('a session', () => {
  it('recomputes the following night when it is added', async () => {
    const app = await setUpAfterFirstRead()
    app.getLogbookState().saveSession(SESSION.id, SESSION)
    await flushReads()
    expect(app.getMetrics(OLD_DATE).hrvMs).toBe(HRV_WITH_SESSION)
  })

  it('recomputes its former dates when it is moved', async () => {
    const app = await setUpAfterFirstRead([SESSION])
    app.getLogbookState().saveSession(SESSION.id, createSession('2027-01-05T18:00'))
    await flushReads()
    expect(app.getMetrics(OLD_DATE).hrvMs).toBe(HRV_WITHOUT_SESSION)
  })

  it('recomputes its dates when it is deleted', async () => {
    const app = await setUpAfterFirstRead([SESSION])
    app.getLogbookState().deleteSession(SESSION)
    await flushReads()
    expect(app.getMetrics(OLD_DATE).hrvMs).toBe(HRV_WITHOUT_SESSION)
  })

  it('recomputes its dates when a sync delivers it', async () => {
    const app = await setUpAfterFirstRead()
    app.getLogbookState().updateLogbook(logbook => putRows(logbook, { sessions: [SESSION] }))
    await flushReads()
    expect(app.getMetrics(OLD_DATE).hrvMs).toBe(HRV_WITH_SESSION)
  })

  it('removes a value whose only sample it contains', async () => {
    const app = setUpHealthStore({ samples: [createHrvSample(20, `${TODAY}T05:10`)] })
    await app.getState().refresh()
    app.getLogbookState().saveSession(SESSION.id, createSession(`${TODAY}T05:00`))
    await flushReads()
    expect(app.getState().days).toEqual({})
  })

  it('causes no read when only its note changes', async () => {
    const app = await setUpAfterFirstRead([SESSION])
    app.getLogbookState().saveSession(SESSION.id, { ...SESSION, note: 'Birch whisk' })
    await flushReads()
    expect(app.healthSource.readRanges).toEqual([])
  })

  it('is applied when it is added during a read of its dates', async () => {
    const app = await setUpAfterFirstRead()
    const releaseRead = holdRead(app.healthSource, 2)
    void app.getState().rereadHistory()
    await flushReads()
    app.getLogbookState().saveSession(SESSION.id, SESSION)
    await releaseRead()
    expect(app.getMetrics(OLD_DATE).hrvMs).toBe(HRV_WITH_SESSION)
  })

  it('is applied by the next refresh when the read fails', async () => {
    const app = await setUpAfterFirstRead()
    app.healthSource.readError = new Error('Query failed')
    app.getLogbookState().saveSession(SESSION.id, SESSION)
    await flushReads()
    app.healthSource.readError = null
    await app.getState().refresh()
    expect(app.getMetrics(OLD_DATE).hrvMs).toBe(HRV_WITH_SESSION)
  })

  it.each([0, 1, 2])('is applied after a kill that follows %i health writes', async (writeCount) => {
    const app = await setUpAfterFirstRead()
    app.storage.remainingWriteCount = writeCount
    app.getLogbookState().saveSession(SESSION.id, SESSION)
    await flushReads()
    app.storage.remainingWriteCount = Infinity
    const restarted = app.restartApp()
    await restarted.getState().refresh()
    expect(restarted.getMetrics(OLD_DATE).hrvMs).toBe(HRV_WITH_SESSION)
  })
})

describe('the ring', () => {
  async function setUpWithRing() {
    const app = await setUpAfterFirstRead()
    await app.getState().connectRing()
    await flushReads()
    return app
  }

  it('is not read until it is connected', async () => {
    expect((await setUpAfterFirstRead()).ringSource.readRanges).toEqual([])
  })

  it('wins for HRV once connected', async () => {
    expect((await setUpWithRing()).getMetrics(OLD_DATE)).toMatchObject({ hrvMs: 50, source: 'ring' })
  })

  it('is still refreshed after a restart', async () => {
    const app = await setUpWithRing()
    app.ringSource.samples = createHistory(60, { source: RING, hrvMs: 52 })
    const restarted = app.restartApp()
    await restarted.getState().refresh()
    expect(restarted.getMetrics().hrvMs).toBe(52)
  })

  it('stays disconnected when the user refuses', async () => {
    const app = await setUpAfterFirstRead()
    app.ringSource.requestResult = 'denied'
    expect([await app.getState().connectRing(), app.getState().ring]).toEqual([false, null])
  })

  it('leaves no value once disconnected, even with a read in flight', async () => {
    const app = await setUpAfterFirstRead()
    const { days } = app.getState()
    const releaseRead = holdRead(app.ringSource, 1)
    await app.getState().connectRing()
    await flushReads()
    app.getState().disconnectRing()
    await releaseRead()
    expect(app.restartApp().getState()).toEqual(expect.objectContaining({ days, ring: null }))
  })
})

describe('importDays', () => {
  const IMPORTED_DAYS = { '2026-06-01': [createSourceDay({ sdnnMs: 33 })], [TODAY]: [createSourceDay({ sdnnMs: 33 })] }

  it('fills only what is absent', async () => {
    const app = await setUpAfterFirstRead()
    app.getState().importDays(IMPORTED_DAYS)
    expect([app.getMetrics('2026-06-01').hrvMs, app.getMetrics().hrvMs]).toEqual([33, 60])
  })

  it('writes nothing when repeated', () => {
    const app = setUpHealthStore()
    app.getState().importDays(IMPORTED_DAYS)
    app.storage.remainingWriteCount = 0
    expect(() => app.getState().importDays(IMPORTED_DAYS)).not.toThrow()
  })

  it('survives empty reads and a restart', async () => {
    const app = setUpHealthStore()
    app.getState().importDays(IMPORTED_DAYS)
    await app.getState().refresh()
    expect(app.restartApp().getState().days).toEqual(IMPORTED_DAYS)
  })

  it('throws and changes nothing when the write fails', () => {
    const app = setUpHealthStore()
    app.storage.remainingWriteCount = 0
    expect(() => app.getState().importDays(IMPORTED_DAYS)).toThrow('Storage write failed')
    expect(app.getState().days).toEqual({})
  })
})

describe('reset', () => {
  it('leaves nothing behind, even with a read in flight', async () => {
    const app = await setUpAfterFirstRead([SESSION])
    const releaseRead = holdRead(app.healthSource)
    void app.getState().refresh()
    await flushReads()
    app.getState().reset()
    app.getLogbookState().reset()
    await releaseRead()
    expect([app.storage.getAllKeys(), app.getState().days]).toEqual([[], {}])
  })

  it('cancels a ring connection that awaits the answer', async () => {
    const app = await setUpAfterFirstRead()
    const connection = app.getState().connectRing()
    app.getState().reset()
    expect([await connection, app.storage.getAllKeys()]).toEqual([false, []])
  })
})

describe('storage', () => {
  it('does not rewrite history in an ordinary refresh', async () => {
    const app = setUpHealthStore({ samples: createHistory(300) })
    await app.getState().refresh()
    const setSpy = jest.spyOn(app.storage, 'set')
    app.healthSource.samples = createHistory(300, { hrvMs: 70 })
    await app.getState().refresh()
    expect(new Set(setSpy.mock.calls.map(([key]) => key))).toEqual(new Set(['health/journal']))
  })

  it('completes the first read after a kill at any write', async () => {
    const samples = createHistory(140)
    const uninterrupted = setUpHealthStore({ samples })
    const setSpy = jest.spyOn(uninterrupted.storage, 'set')
    await uninterrupted.getState().refresh()
    for (let writeCount = 0; writeCount < setSpy.mock.calls.length; writeCount += 1) {
      const app = setUpHealthStore({ samples })
      app.storage.remainingWriteCount = writeCount
      await app.getState().refresh()
      app.storage.remainingWriteCount = Infinity
      const restarted = app.restartApp()
      await restarted.getState().refresh()
      expect(restarted.getState().days).toEqual(uninterrupted.getState().days)
    }
  })

  it('reports a failed write and shows no unsaved value', async () => {
    const app = setUpHealthStore({ samples: createHistory(3) })
    app.storage.remainingWriteCount = 1
    await app.getState().refresh()
    expect([app.getState().failure, app.getState().days]).toEqual(['unknown', {}])
  })

  it.each(['health/snapshot', 'health/journal'])('sets a corrupt %s aside and reads its days again', async (key) => {
    const app = setUpHealthStore({ samples: createHistory(200) })
    await app.getState().refresh()
    const corruptText = app.storage.getString(key).replace(',60,', ',"60",')
    app.storage.set(key, corruptText)
    const restarted = app.restartApp()
    await restarted.getState().refresh()
    expect(listUnreadableDocuments(app.storage).map(({ text }) => text)).toEqual([corruptText])
    expect(app.restartApp().getState().days).toEqual(app.getState().days)
  })
})
