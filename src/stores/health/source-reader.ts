import type { HealthCache } from './health-cache'
import type { OffsetTracker } from './offset-tracker'
import type { SessionTracker } from './session-tracker'
import type { HealthOrigin } from '@/domain/health/health-days'
import type { HealthSample } from '@/domain/health/health-sample'
import type { DayRange, ReadPlan } from '@/domain/health/read-plan'
import type { Logbook } from '@/domain/logbook/logbook'
import type { HealthReadErrorReason } from '@/services/health/health-read-error'
import type { HealthPermission, HealthSource } from '@/services/health/health-source'
import { addDays, toDateKey } from '@/domain/dates'
import { completeSlice, coversRecentDays, createReadPlan, getHistoryRange, getNextSlice, getReadProgress, getSampleSpan, movePlan, planRecentDays, RECENT_DAY_COUNT } from '@/domain/health/read-plan'
import { reconcileSlice } from '@/domain/health/reconcile-slice'
import { dayNumberToDate } from '@/domain/health/wall-clock'
import { findFirstEnrollment } from '@/domain/logbook/edits'
import { isOnboarded } from '@/domain/logbook/logbook'
import { selectSessionsBetween } from '@/domain/logbook/sessions'
import { HealthReadError } from '@/services/health/health-read-error'

/** A read with more pending days than this reports its progress. */
const LONG_READ_DAY_COUNT = 3 * RECENT_DAY_COUNT
/** Sessions dated this close to a slice can exclude one of its samples. */
const SESSION_MARGIN_DAY_COUNT = 3

export interface ReadStatus {
  /** Null until the source has been asked. */
  permission: HealthPermission | null
  isReading: boolean
  /** From 0 to 1 during a read of history; null during a short read. */
  progress: number | null
  /** Why the latest read stopped early. */
  failure: HealthReadErrorReason | 'unknown' | null
  /** Whether the latest read of the recent days found no sample at all. */
  isEmpty: boolean
}

export const INITIAL_READ_STATUS: ReadStatus = { permission: null, isReading: false, progress: null, failure: null, isEmpty: false }

/** What a read covers besides the pending days: nothing, the recent days, or all history. */
export type ReadScope = 'pending' | 'recent' | 'history'

export interface SourceReader {
  /** Joins the read in flight, if any. Resolves when no day is pending or the read has failed; never rejects. */
  read: (scope: ReadScope) => Promise<void>
  /** The read in flight writes and reports nothing after this call. */
  cancel: () => void
}

interface ReaderOptions {
  origin: HealthOrigin
  source: HealthSource
  cache: HealthCache
  sessionTracker: SessionTracker
  offsetTracker: OffsetTracker
  getLogbook: () => Logbook
  /** Also called after every change to the cache. */
  onStatusChange: (status: Partial<ReadStatus>) => void
}

interface ReadRun {
  /** Scopes that callers have asked for and the plan does not include yet. */
  requestedScopes: Set<ReadScope>
  isLong: boolean
  isCancelled: boolean
}

export function getLogbookHistoryRange({ enrollments }: Logbook): DayRange {
  return getHistoryRange(toDateKey(Date.now()), findFirstEnrollment(enrollments)?.startDate)
}

/** Brings the origin's plan up to date with the date, the logbook and `scopes`, and stores it. */
function updatePlan({ origin, cache, sessionTracker, getLogbook }: ReaderOptions, scopes: ReadonlySet<ReadScope>): ReadPlan {
  sessionTracker.queueAffectedDays(getLogbook().sessions)
  const range = getLogbookHistoryRange(getLogbook())
  const storedPlan = cache.getPlans()[origin]
  const movedPlan = storedPlan && !scopes.has('history') ? movePlan(storedPlan, range) : createReadPlan(range)
  const plan = scopes.has('recent') ? planRecentDays(movedPlan, range.lastDay) : movedPlan
  if (plan !== storedPlan)
    cache.saveChanges({}, { ...cache.getPlans(), [origin]: plan })
  return plan
}

function saveSlice(options: ReaderOptions, slice: DayRange, samples: HealthSample[]): void {
  const { origin, cache, offsetTracker, getLogbook, onStatusChange } = options
  // Sessions can change during the read, and the tracker must account for those that the slice is computed with.
  const plan = updatePlan(options, new Set())
  const sessions = selectSessionsBetween(
    getLogbook().sessions,
    addDays(dayNumberToDate(slice.firstDay), -SESSION_MARGIN_DAY_COUNT),
    addDays(dayNumberToDate(slice.lastDay), SESSION_MARGIN_DAY_COUNT),
  )
  const { changes, deliveredKeys } = reconcileSlice(cache.getDays(), slice, { samples, sessions, origin, getPhoneOffset: offsetTracker.recordOffsets() })
  cache.saveChanges(changes, { ...cache.getPlans(), [origin]: completeSlice(plan, slice, deliveredKeys) })
  onStatusChange(coversRecentDays(plan, slice) ? { failure: null, isEmpty: deliveredKeys.length === 0 } : { failure: null })
}

/** Does one step of `run`: it checks the permission after a new request, or else reads one slice. Returns whether to go on. */
async function runStep(options: ReaderOptions, run: ReadRun): Promise<boolean> {
  const { source, getLogbook, onStatusChange } = options
  const scopes = run.requestedScopes
  run.requestedScopes = new Set()
  if (scopes.size > 0) {
    const permission = await source.getPermission()
    if (run.isCancelled)
      return false
    onStatusChange({ permission })
    // Nothing is cached before onboarding ends, so deleting all data leaves the cache empty.
    if ((permission !== 'granted' && permission !== 'partial') || !isOnboarded(getLogbook()))
      return false
  }
  const plan = updatePlan(options, scopes)
  const slice = getNextSlice(plan)
  if (!slice)
    return false
  run.isLong ||= plan.pendingDays.length > LONG_READ_DAY_COUNT
  onStatusChange({ progress: run.isLong ? getReadProgress(plan) : null })
  const samples = await source.readSamples(getSampleSpan(slice))
  if (run.isCancelled)
    return false
  saveSlice(options, slice, samples)
  return true
}

/** Reads one source into the cache, newest first, one slice between each two awaited calls. */
export function createSourceReader(options: ReaderOptions): SourceReader {
  let active: { run: ReadRun, completion: Promise<void> } | null = null

  async function completeRun(run: ReadRun): Promise<void> {
    let failure: ReadStatus['failure']
    let hasMoreWork: boolean
    do {
      try {
        hasMoreWork = await runStep(options, run)
        failure = null
      }
      catch (error) {
        hasMoreWork = false
        failure = error instanceof HealthReadError ? error.reason : 'unknown'
      }
    } while (!run.isCancelled && (hasMoreWork || run.requestedScopes.size > 0))
    if (run.isCancelled)
      return
    active = null
    options.onStatusChange({ isReading: false, progress: null, failure })
  }

  return {
    read: (scope) => {
      if (active) {
        active.run.requestedScopes.add(scope)
        return active.completion
      }
      const run: ReadRun = { requestedScopes: new Set([scope]), isLong: false, isCancelled: false }
      const completion = completeRun(run)
      active = { run, completion }
      options.onStatusChange({ isReading: true })
      return completion
    },
    cancel: () => {
      if (active)
        active.run.isCancelled = true
      active = null
    },
  }
}
