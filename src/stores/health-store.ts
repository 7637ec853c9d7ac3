import type { StoreApi } from 'zustand/vanilla'
import type { ReadScope, ReadStatus } from './health/source-reader'
import type { LogbookStore } from './logbook-store'
import type { HealthDays } from '@/domain/health/health-days'
import type { Logbook } from '@/domain/logbook/logbook'
import type { HealthSource } from '@/services/health/health-source'
import type { KeyValueStorage } from '@/services/storage/key-value-storage'
import { createStore } from 'zustand/vanilla'
import { mergeImportedDays, removeOrigin } from '@/domain/health/merge-days'
import { createReadPlan } from '@/domain/health/read-plan'
import { createHealthCache } from './health/health-cache'
import { createOffsetTracker } from './health/offset-tracker'
import { createSessionTracker } from './health/session-tracker'
import { createSourceReader, getLogbookHistoryRange, INITIAL_READ_STATUS } from './health/source-reader'

/** The inherited status fields describe the platform's health store. */
export interface HealthState extends ReadStatus {
  /** Every cached value. It keeps its identity until a value changes. */
  days: HealthDays
  /** Null while no ring is connected. */
  ring: ReadStatus | null
  /** Reads the recent days and whatever is pending. It reports a failure in the state and never rejects. */
  refresh: () => Promise<void>
  /** Like `refresh`, for all history. */
  rereadHistory: () => Promise<void>
  /** Resolves once the user has answered, while the read continues. It never rejects. */
  requestPermission: () => Promise<void>
  /** Resolves with whether the user allowed it, while the read continues. Rejects when it fails. */
  connectRing: () => Promise<boolean>
  /** Removes the ring's values. Throws, and changes nothing, when the write fails. */
  disconnectRing: () => void
  /** Adds the absent entries of `days`, which passed `healthDaysSchema`. Throws, and changes nothing, when the write fails. */
  importDays: (days: HealthDays) => void
  reset: () => void
}

export type HealthStore = StoreApi<HealthState>

interface HealthStoreOptions {
  storage: KeyValueStorage
  healthSource: HealthSource
  ringSource: HealthSource | null
  logbookStore: LogbookStore
}

function affectsHealthDays(logbook: Logbook, previous: Logbook): boolean {
  return logbook.sessions !== previous.sessions || logbook.enrollments !== previous.enrollments
}

export function createHealthStore({ storage, healthSource, ringSource, logbookStore }: HealthStoreOptions): HealthStore {
  const cache = createHealthCache(storage)
  const sessionTracker = createSessionTracker(storage, cache)
  const offsetTracker = createOffsetTracker(storage)
  const getLogbook = (): Logbook => logbookStore.getState().logbook

  return createStore<HealthState>((set, get) => {
    const shared = { cache, sessionTracker, offsetTracker, getLogbook }
    const healthReader = createSourceReader({ ...shared, origin: 'health', source: healthSource, onStatusChange: status => set({ ...status, days: cache.getDays() }) })
    const ringReader = ringSource && createSourceReader({
      ...shared,
      origin: 'ring',
      source: ringSource,
      onStatusChange: status => set(({ ring }) => ({ ring: ring && { ...ring, ...status }, days: cache.getDays() })),
    })
    let resetCount = 0

    async function readSources(scope: ReadScope): Promise<void> {
      await Promise.all([healthReader.read(scope), get().ring && ringReader?.read(scope)])
    }

    async function requestPermission(): Promise<void> {
      try {
        set({ permission: await healthSource.requestPermission() })
        void healthReader.read('history')
      }
      catch {
        set({ failure: 'unknown' })
      }
    }

    async function connectRing(): Promise<boolean> {
      const resetCountAtStart = resetCount
      const permission = await ringSource?.requestPermission()
      if (resetCount !== resetCountAtStart || (permission !== 'granted' && permission !== 'partial'))
        return false
      cache.saveChanges({}, { ...cache.getPlans(), ring: createReadPlan(getLogbookHistoryRange(getLogbook())) })
      set({ ring: { ...INITIAL_READ_STATUS, permission } })
      void ringReader?.read('pending')
      return true
    }

    logbookStore.subscribe(({ logbook }, previous) => {
      if (affectsHealthDays(logbook, previous.logbook))
        void readSources('pending')
    })

    return {
      ...INITIAL_READ_STATUS,
      days: cache.getDays(),
      ring: ringSource && cache.getPlans().ring && INITIAL_READ_STATUS,
      refresh: () => readSources('recent'),
      rereadHistory: () => readSources('history'),
      requestPermission,
      connectRing,
      disconnectRing: () => {
        cache.saveSnapshot(removeOrigin(cache.getDays(), 'ring'), { ...cache.getPlans(), ring: null })
        ringReader?.cancel()
        set({ ring: null, days: cache.getDays() })
      },
      importDays: (importedDays) => {
        const days = mergeImportedDays(cache.getDays(), importedDays)
        if (days !== cache.getDays())
          cache.saveSnapshot(days, cache.getPlans())
        set({ days })
      },
      reset: () => {
        resetCount += 1
        healthReader.cancel()
        ringReader?.cancel()
        cache.clear()
        sessionTracker.clear()
        offsetTracker.clear()
        set({ ...INITIAL_READ_STATUS, ring: null, days: cache.getDays() })
      },
    }
  })
}
