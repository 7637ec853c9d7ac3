import type { ProtocolKey } from '@contracts/records'
import type { StoreApi } from 'zustand/vanilla'
import type { AlarmStatus, DesiredAlarm } from './alarm-scheduler'
import type { DocumentDefinition } from './document-storage'
import type { LogbookStore } from './logbook-store'
import type { Logbook } from '@/domain/logbook/logbook'
import type { SessionDraft } from '@/domain/logbook/sessions'
import type { ClockReading } from '@/domain/timer/clock-change'
import type { Timer, TimerEvent } from '@/domain/timer/timer'
import type { TimerPlan } from '@/domain/timer/timer-plan'
import type { Notifier } from '@/services/notifier/notifier'
import type { KeyValueStorage } from '@/services/storage/key-value-storage'
import { z } from 'zod'
import { createStore } from 'zustand/vanilla'
import { MS_PER_SECOND } from '@/domain/dates'
import { DEFAULT_TEMP_F } from '@/domain/temperature'
import { getAlarmText } from '@/domain/timer/block-text'
import { correctForClockChange } from '@/domain/timer/clock-change'
import { applyTimerEvent, createTimer, getAlarmAtMs, getRemainingMs, timerSchema } from '@/domain/timer/timer'
import { timerPlanSchema } from '@/domain/timer/timer-plan'
import { createAlarmScheduler } from './alarm-scheduler'
import { loadDocument, saveDocument } from './document-storage'

const timerDocumentSchema = z.object({ timer: timerSchema.nullable(), lastTempF: timerPlanSchema.shape.tempF })
type TimerDocument = z.infer<typeof timerDocumentSchema>

const TIMER_DOCUMENT: DocumentDefinition<TimerDocument> = { key: 'timer', schema: timerDocumentSchema, migrations: [] }
const EMPTY_DOCUMENT: TimerDocument = { timer: null, lastTempF: DEFAULT_TEMP_F }

/** Every action throws, and changes nothing, when its write fails, except where its comment says otherwise. */
export interface TimerState extends TimerDocument, AlarmStatus {
  /** The time left in the current block at the last action or `tick`, rounded up. */
  remainingSeconds: number
  /** Starts the first block and asks for the notifier's permission. Ignored while a timer exists. */
  startTimer: (protocolKey: ProtocolKey, plan: TimerPlan) => void
  /** `dismiss` takes effect even when its write fails, so that the alarm can always be stopped. */
  sendEvent: (event: TimerEvent) => void
  /** Reads the clock. Never throws. */
  tick: () => void
  /** Reads the permission again and brings the scheduled alarm in line with the timer. */
  syncAlarm: () => Promise<void>
  /** Keeps unsaved changes for the next visit to the review. Never throws. */
  editReview: (changes: Partial<SessionDraft>) => void
  saveReview: (draft: SessionDraft) => void
  discardTimer: () => void
  reset: () => void
}

export type TimerStore = StoreApi<TimerState>

interface TimerStoreOptions {
  storage: KeyValueStorage
  notifier: Notifier
  logbookStore: LogbookStore
  createId: () => string
}

export function selectIsRinging({ timer, remainingSeconds }: TimerState): boolean {
  return timer?.status === 'running' && remainingSeconds === 0
}

function readClock(): ClockReading {
  return { wallMs: Date.now(), monotonicMs: performance.now() }
}

function getRemainingSeconds(timer: Timer | null): number {
  return timer ? Math.ceil(getRemainingMs(timer, Date.now()) / MS_PER_SECOND) : 0
}

function getDesiredAlarm(timer: Timer | null, { profile }: Logbook): DesiredAlarm | null {
  if (timer?.status !== 'running' || !profile)
    return null
  return { atMs: getAlarmAtMs(timer), sound: profile.alarmSound, vibrate: profile.vibrate, ...getAlarmText(timer) }
}

/** Drops a timer whose session is in the logbook: the process ended between the two writes of `saveReview`. */
function loadTimerDocument(storage: KeyValueStorage, { sessions, sessionTombstones }: Logbook): TimerDocument {
  const document = loadDocument(storage, TIMER_DOCUMENT) ?? EMPTY_DOCUMENT
  const { timer } = document
  const isSaved = timer !== null && [...sessions, ...sessionTombstones].some(row => row.id === timer.id)
  return isSaved ? { ...document, timer: null } : document
}

export function createTimerStore({ storage, notifier, logbookStore, createId }: TimerStoreOptions): TimerStore {
  return createStore<TimerState>((set, get) => {
    const initialDocument = loadTimerDocument(storage, logbookStore.getState().logbook)
    let lastReading = readClock()
    const syncAlarm = createAlarmScheduler({
      notifier,
      getDesiredAlarm: () => getDesiredAlarm(get().timer, logbookStore.getState().logbook),
      onStatus: set,
    })

    function setDocument(document: TimerDocument): void {
      set({ ...document, remainingSeconds: getRemainingSeconds(document.timer) })
      void syncAlarm()
    }

    function commitTimer(timer: Timer | null, lastTempF: number = get().lastTempF): void {
      saveDocument(storage, TIMER_DOCUMENT, { timer, lastTempF })
      setDocument({ timer, lastTempF })
    }

    /** For a change that the next start repeats or tolerates when the write is lost. */
    function commitTimerBestEffort(timer: Timer | null, lastTempF: number = get().lastTempF): void {
      try {
        commitTimer(timer, lastTempF)
      }
      catch {
        setDocument({ timer, lastTempF })
      }
    }

    function tick(): void {
      const { timer } = get()
      const previousReading = lastReading
      lastReading = readClock()
      const corrected = timer && correctForClockChange(timer, previousReading, lastReading)
      if (corrected === timer)
        set({ remainingSeconds: getRemainingSeconds(timer) })
      else
        commitTimerBestEffort(corrected)
    }

    return {
      ...initialDocument,
      remainingSeconds: getRemainingSeconds(initialDocument.timer),
      permission: null,
      delivery: null,
      tick,
      syncAlarm,
      startTimer: (protocolKey, plan) => {
        if (get().timer)
          return
        lastReading = readClock()
        commitTimer(timerSchema.parse(createTimer({ id: createId(), protocolKey, plan }, lastReading.wallMs)), plan.tempF)
        notifier.requestPermission().then(syncAlarm, syncAlarm)
      },
      sendEvent: (event) => {
        tick()
        const { timer } = get()
        const next = timer && applyTimerEvent(timer, event, Date.now())
        const commit = event === 'dismiss' ? commitTimerBestEffort : commitTimer
        if (next !== timer)
          commit(next)
      },
      editReview: (changes) => {
        const { timer } = get()
        if (timer?.status === 'review')
          commitTimerBestEffort({ ...timer, reviewEdits: { ...timer.reviewEdits, ...changes } })
      },
      saveReview: (draft) => {
        const { timer, lastTempF } = get()
        if (timer?.status !== 'review')
          return
        logbookStore.getState().saveSession(timer.id, draft)
        commitTimerBestEffort(null, draft.tempF ?? lastTempF)
      },
      discardTimer: () => commitTimer(null),
      reset: () => {
        storage.remove(TIMER_DOCUMENT.key)
        setDocument(EMPTY_DOCUMENT)
      },
    }
  })
}
