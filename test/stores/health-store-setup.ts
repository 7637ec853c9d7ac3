import type { Logbook } from '@/domain/logbook/logbook'
import { randomUUID } from 'node:crypto'
import { addDays, listDates } from '@/domain/dates'
import { getDailyMetrics } from '@/domain/health/daily-metrics'
import { createHealthStore } from '@/stores/health-store'
import { createLogbookStore } from '@/stores/logbook-store'
import { createLogbook } from '../factories/records'
import { createMorningSamples } from '../factories/samples'
import { createFakeHealthSource } from '../fakes/fake-health-source'
import { createMemoryStorage } from '../fakes/memory-storage'

export const TODAY = '2027-01-11'

export function setToday(date: string) {
  jest.useFakeTimers({ now: Date.parse(`${date}T09:00`), doNotFake: ['setImmediate'] })
}

/** Returns the samples of the `dayCount` mornings that end on `lastDate`. */
export function createHistory(dayCount: number, values = {}, lastDate = TODAY) {
  return listDates(addDays(lastDate, 1 - dayCount), lastDate).flatMap(date => createMorningSamples(date, values))
}

/** Resolves when every read that is not held by `holdRead` has ended. */
export function flushReads() {
  return new Promise(resolve => setImmediate(resolve))
}

/** Keeps the read with `readIndex`, counted from now, in flight until the returned function is called. */
export function holdRead(source, readIndex = 0) {
  const { readSamples } = source
  let releaseRead
  const released = new Promise(resolve => releaseRead = resolve)
  let readCount = 0
  source.readSamples = async (range) => {
    const samples = await readSamples(range)
    if (readCount++ === readIndex)
      await released
    return samples
  }
  return async () => {
    releaseRead()
    await flushReads()
  }
}

export function setUpHealthStore({ samples = [], ringSamples = [], logbook = createLogbook() as Logbook } = {}) {
  const storage = createMemoryStorage()
  const logbookStorage = createMemoryStorage()
  const healthSource = createFakeHealthSource({ samples })
  const ringSource = createFakeHealthSource({ samples: ringSamples, permission: 'undetermined' })

  function startApp() {
    const logbookStore = createLogbookStore({ storage: logbookStorage, createId: randomUUID })
    const store = createHealthStore({ storage, healthSource, ringSource, logbookStore })
    return { getLogbookState: logbookStore.getState, getState: store.getState, getMetrics: (date = TODAY) => getDailyMetrics(store.getState().days, date) }
  }

  createLogbookStore({ storage: logbookStorage, createId: randomUUID }).getState().updateLogbook(() => logbook)
  return { ...startApp(), storage, healthSource, ringSource, restartApp: startApp }
}
